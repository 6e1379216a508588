import { useRef } from 'react';
import { Composer } from '../../components/comments/Composer';
import { Thread } from '../../components/comments/Thread';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useActivity } from '../../hooks/activities/useActivity';
import { useAppTheme } from '../../hooks/useAppTheme';

export function CommentsScreen({ navigation, route }) {
    const { activityId, commentId, from = commentId, compose, replyTo } = route.params;
    const { colors } = useAppTheme();
    const query = useActivity(activityId);
    const activity = query.data;
    const list = useRef(null);
    const composer = useRef(null);

    function moveTo(next) {
        navigation.setParams({ from: next ?? '' });
        list.current?.scrollToOffset({ offset: 0 });
    }

    const footer = activity && !activity.approximate && (
        <Composer
            ref={composer}
            activity={activity}
            compose={compose}
            replyTo={replyTo}
            onSent={() => moveTo(null)}
        />
    );
    return (
        <Screen title="Comments" footer={footer} contentStyle={{ backgroundColor: colors.card }}>
            {activity ? (
                <Thread
                    ref={list}
                    activity={activity}
                    from={from || null}
                    highlightedId={commentId}
                    onMove={moveTo}
                    onReply={(handle) => composer.current?.replyTo(handle)}
                />
            ) : (
                <QueryView
                    query={query}
                    skeleton="row"
                    goneTitle="This activity is no longer available"
                />
            )}
        </Screen>
    );
}
