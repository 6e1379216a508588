import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useThread } from '../../hooks/comments/useThread';
import { InlineNotice } from '../common/InlineNotice';
import { PagedList } from '../common/PagedList';
import { PillButton } from '../common/PillButton';
import { BlockedCommentsNotice } from './BlockedCommentsNotice';
import { CommentRow } from './CommentRow';
import { ThreadSubject } from './ThreadSubject';

const EMPTY = {
    icon: 'chatbubbles-outline',
    title: 'No comments yet',
    message: 'Ask a question, or type @ to bring in a friend.',
};

/**
 * The whole thread, from the newest comment or from the comment `from`.
 * @param {(from: ?string) => void} props.onMove Asks for another `from`.
 */
export function Thread({ activity, from, highlightedId, onMove, onReply, ref }) {
    const thread = useThread(activity.id, from);
    const { items, pinned, blockedCount, hasNewer, newerFrom } = thread;
    const isGone = from && from === highlightedId && thread.isSuccess && items[0]?.id !== from;
    const hasMoreAbove = hasNewer || (from && pinned.some(({ id }) => id !== from));

    const header = (
        <View style={styles.header}>
            <ThreadSubject activity={activity} style={styles.subject} />
            {isGone && <InlineNotice message="That comment is no longer here." />}
            {blockedCount > 0 && (
                <BlockedCommentsNotice activityId={activity.id} count={blockedCount} />
            )}
            {hasMoreAbove && (
                <PillButton
                    small
                    variant="tinted"
                    icon="arrow-up"
                    label={hasNewer ? 'Show newer comments' : 'Show announcements'}
                    onPress={() => onMove(newerFrom)}
                    style={styles.above}
                />
            )}
        </View>
    );

    return (
        <PagedList
            flush
            ref={ref}
            list={thread}
            header={header}
            empty={EMPTY}
            skeleton="row"
            contentContainerStyle={styles.content}
            renderItem={({ item }) => (
                <CommentRow
                    activity={activity}
                    comment={item}
                    highlighted={item.id === highlightedId}
                    onReply={onReply}
                />
            )}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg },
    header: { gap: spacing.sm, marginBottom: spacing.md },
    subject: { marginHorizontal: -spacing.lg },
    above: { alignSelf: 'center' },
});
