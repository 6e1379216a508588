import { ScrollView, StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { useFriends } from '../../hooks/people/usePeopleLists';
import { useDebounced } from '../../hooks/useDebounced';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Tappable } from '../common/Tappable';

function whyEmpty({ isPending, isError }, typed) {
    if (isPending) return 'Finding friends…';
    if (isError) return "Your friends didn't load. You can still type a handle.";
    return typed
        ? 'No friend matches. You can mention only friends.'
        : 'Add friends to mention them.';
}

/** The friends whose name or handle holds what was typed after an @. */
export function MentionSuggestions({ typed, onChoose }) {
    const friends = useFriends(useDebounced(typed, 150));
    if (friends.items.length === 0) {
        return (
            <AppText variant="small" tone="quiet" aria-live="polite" style={styles.note}>
                {whyEmpty(friends, typed)}
            </AppText>
        );
    }
    return (
        <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
            {friends.items.map((friend) => (
                <Tappable
                    key={friend.id}
                    label={`Mention ${friend.displayName}, @${friend.handle}`}
                    onPress={() => onChoose(friend.handle)}
                    style={styles.row}
                >
                    <Avatar person={friend} size={32} />
                    <AppText variant="label" numberOfLines={1} style={styles.name}>
                        {friend.displayName}
                    </AppText>
                    <AppText variant="small" tone="quiet" numberOfLines={1} style={styles.handle}>
                        {`@${friend.handle}`}
                    </AppText>
                </Tappable>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // Half a row shows that there are more.
    list: { maxHeight: TOUCH_TARGET * 3.5 },
    row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { flexShrink: 1 },
    handle: { maxWidth: '50%' },
    note: { paddingVertical: spacing.md },
});
