import { hasSignedUp, isOpen } from '@turnout/rules/seats.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { usePaceGroupChoice } from '../../hooks/participation/usePaceGroupChoice';
import { AppText } from '../common/AppText';
import { PaceGroupRow } from './PaceGroupRow';

/** An activity's pace groups, to choose from for anyone who has signed up. */
export function PaceGroupList({ activity, onPicked }) {
    const { chosenId, pick } = usePaceGroupChoice(activity, { onPicked });
    const mayPick = hasSignedUp(activity) && isOpen(activity, new Date());
    return (
        <View role={mayPick ? 'radiogroup' : 'list'} aria-label="Pace groups" style={styles.list}>
            {mayPick && (
                <AppText variant="small" tone="quiet">
                    Pick one. You can switch until the start.
                </AppText>
            )}
            {activity.paceGroups.map((group) => (
                <PaceGroupRow
                    key={group.id}
                    group={group}
                    chosen={group.id === chosenId}
                    onPress={mayPick ? () => pick(group.id) : undefined}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
});
