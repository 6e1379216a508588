import { isModerator } from '@turnout/rules/groups.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useGroupWrite } from '../../hooks/groups/useGroupWrite';
import { unshareActivity } from '../../services/groups';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';

/** Marks an activity that a member shared, and lets a moderator take it off the page. */
export function SharedLabel({ group, activity }) {
    const unshare = useGroupWrite({
        question: {
            title: "Take this off the group's page?",
            message: 'The activity goes on, and people who joined keep their seats.',
            confirmLabel: 'Take it off',
        },
        mutationFn: () => unshareActivity(activity.id, group.id),
    });
    return (
        <View style={styles.line}>
            <Icon name="arrow-redo-outline" size={16} tone="quiet" />
            <AppText variant="small" tone="quiet" style={styles.words}>
                Shared by a member
            </AppText>
            {isModerator(group) && (
                <PillButton
                    small
                    variant="text"
                    label="Remove"
                    spokenLabel={`Remove ${activity.title} from the group`}
                    loading={unshare.isPending}
                    onPress={() => unshare.run()}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    words: { flex: 1, paddingVertical: spacing.xs },
});
