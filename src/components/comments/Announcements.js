import { StyleSheet } from 'react-native';
import { useOpenThread } from '../../hooks/comments/useOpenThread';
import { useThread } from '../../hooks/comments/useThread';
import { Card } from '../common/Card';
import { CommentRow } from './CommentRow';

/** What the hosts have pinned, for the top of an activity, where nobody can miss it. */
export function Announcements({ activity }) {
    const { pinned } = useThread(activity.id);
    const { reply } = useOpenThread(activity.id);
    if (pinned.length === 0) return null;
    return (
        <Card style={styles.card}>
            {pinned.map((comment) => (
                <CommentRow
                    key={comment.id}
                    activity={activity}
                    comment={comment}
                    onReply={reply}
                />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: 0 },
});
