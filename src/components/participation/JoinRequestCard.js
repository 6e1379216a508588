import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAnswerJoinRequest } from '../../hooks/participation/useAnswerJoinRequest';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatTimeAgo } from '../../utils/times';
import { AppText } from '../common/AppText';
import { PersonRow } from '../common/PersonRow';
import { PillButton } from '../common/PillButton';
import { PillRow } from '../common/PillRow';
import { StandingLine } from '../people/StandingLine';

const VERDICTS = [
    { verdict: 'approve', label: 'Approve', variant: 'filled' },
    { verdict: 'decline', label: 'Decline', variant: 'outlined' },
];

export function JoinRequestCard({ activity, person }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    const answer = useAnswerJoinRequest(activity, person);
    return (
        <PersonRow
            card
            person={person}
            subtitle={`@${person.handle} · ${formatTimeAgo(person.joinedAt)}`}
            onPress={() => navigation.navigate('Person', { userId: person.id })}
        >
            <View style={styles.body}>
                <StandingLine standing={person.standing} />
                {person.message && (
                    <AppText
                        variant="small"
                        style={[styles.message, { backgroundColor: colors.field }]}
                    >
                        {person.message}
                    </AppText>
                )}
                <PillRow>
                    {VERDICTS.map(({ verdict, label, variant }) => (
                        <PillButton
                            key={verdict}
                            small
                            grow
                            variant={variant}
                            label={label}
                            spokenLabel={`${label} ${person.displayName}`}
                            loading={answer.isPending && answer.variables === verdict}
                            disabled={answer.isPending && answer.variables !== verdict}
                            onPress={() => answer.mutate(verdict)}
                        />
                    ))}
                </PillRow>
            </View>
        </PersonRow>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1, gap: spacing.sm },
    message: { padding: spacing.md, borderRadius: radius.card, overflow: 'hidden' },
});
