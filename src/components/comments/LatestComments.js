import { View } from 'react-native';
import { useOpenThread } from '../../hooks/comments/useOpenThread';
import { useThread } from '../../hooks/comments/useThread';
import { useOnline } from '../../hooks/useOnline';
import { hasShowableData } from '../../utils/queries';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { PillRow } from '../common/PillRow';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { SectionCard } from '../common/SectionCard';
import { Skeleton } from '../common/Skeleton';
import { CommentRow } from './CommentRow';

const LATEST = 3;

/** The last few comments that are not pinned, with the ways into the thread. */
export function LatestComments({ activity }) {
    const online = useOnline();
    const thread = useThread(activity.id);
    const { items, pinned } = thread;
    const shown = items.slice(pinned.length, pinned.length + LATEST);
    const { read, compose, reply } = useOpenThread(activity.id);

    function content() {
        if (thread.isLoading) return <Skeleton shape="row" count={1} />;
        if (!hasShowableData(thread)) return <QueryPlaceholder query={thread} skeleton="row" />;
        if (shown.length === 0) return <AppText tone="quiet">No comments yet.</AppText>;
        return shown.map((comment) => (
            <CommentRow key={comment.id} activity={activity} comment={comment} onReply={reply} />
        ));
    }

    return (
        <SectionCard
            title="Comments"
            icon="chatbubbles-outline"
            action={
                items.length > 0 && {
                    label: 'See all',
                    spokenLabel: 'See all comments',
                    onPress: read,
                }
            }
        >
            <View>{content()}</View>
            <PillRow>
                <PillButton
                    small
                    variant="tinted"
                    icon="chatbubble-outline"
                    label="Add a comment"
                    disabled={!online}
                    onPress={() => compose('comment')}
                />
                {activity.myRole && (
                    <PillButton
                        small
                        variant="tinted"
                        icon="megaphone-outline"
                        label="Announce"
                        disabled={!online}
                        onPress={() => compose('announcement')}
                    />
                )}
                {!online && (
                    <AppText variant="small" tone="quiet">
                        {"You're offline"}
                    </AppText>
                )}
            </PillRow>
        </SectionCard>
    );
}
