import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAnswerJoinRequest } from '../../hooks/participation/useAnswerJoinRequest';
import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatAge } from '../../utils/times';
import { AppText } from '../common/AppText';
import { PersonRow } from '../common/PersonRow';
import { VerdictPills } from '../common/VerdictPills';
import { StandingLine } from '../people/StandingLine';

export function JoinRequestCard({ activity, person }) {
    const openProfile = useOpenProfile();
    const { colors } = useAppTheme();
    const answer = useAnswerJoinRequest(activity, person);
    return (
        <PersonRow
            card
            person={person}
            subtitle={`@${person.handle} · ${formatAge(person.joinedAt)}`}
            onPress={() => openProfile(person)}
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
                <VerdictPills
                    labels={{ approve: 'Approve', decline: 'Decline' }}
                    subject={person.displayName}
                    write={answer}
                />
            </View>
        </PersonRow>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1, gap: spacing.sm },
    message: { padding: spacing.md, borderRadius: radius.card, overflow: 'hidden' },
});
