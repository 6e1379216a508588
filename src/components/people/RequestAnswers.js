import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFriendship } from '../../hooks/people/useFriendship';
import { PillButton } from '../common/PillButton';

const ANSWERS = [
    { step: 'accept', label: 'Accept', variant: 'filled' },
    { step: 'decline', label: 'Decline', variant: 'outlined' },
];

/** Accept and Decline, for a person who has asked to be friends. */
export function RequestAnswers({ person, small }) {
    const { take, underWay } = useFriendship(person);
    return (
        <View style={styles.row}>
            {ANSWERS.map(({ step, label, variant }) => (
                <PillButton
                    key={step}
                    grow
                    small={small}
                    label={label}
                    spokenLabel={`${label}: ${person.displayName}`}
                    variant={variant}
                    loading={underWay === step}
                    disabled={underWay !== null && underWay !== step}
                    onPress={() => take(step)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
});
