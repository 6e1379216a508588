import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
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

/** The announcements and the last few comments, with the ways into the thread. */
export function LatestComments({ activity }) {
    const navigation = useNavigation();
    const online = useOnline();
    const thread = useThread(activity.id);
    const shown = thread.items.slice(0, thread.pinned.length + LATEST);
    const open = (params) =>
        navigation.navigate('Comments', { activityId: activity.id, ...params });

    function content() {
        if (thread.isLoading) return <Skeleton shape="row" count={1} />;
        if (!hasShowableData(thread)) return <QueryPlaceholder query={thread} skeleton="row" />;
        if (shown.length === 0) return <AppText tone="quiet">No comments yet.</AppText>;
        return shown.map((comment) => (
            <CommentRow
                key={comment.id}
                activity={activity}
                comment={comment}
                onReply={(replyTo) => open({ compose: 'comment', replyTo })}
            />
        ));
    }

    return (
        <SectionCard
            title="Comments"
            icon="chatbubbles-outline"
            action={
                shown.length > 0 && {
                    label: 'See all',
                    spokenLabel: 'See all comments',
                    onPress: () => open(),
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
                    onPress={() => open({ compose: 'comment' })}
                />
                {activity.myRole && (
                    <PillButton
                        small
                        variant="tinted"
                        icon="megaphone-outline"
                        label="Announce"
                        disabled={!online}
                        onPress={() => open({ compose: 'announcement' })}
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
