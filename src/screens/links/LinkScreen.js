import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { EmptyNotice } from '../../components/common/EmptyNotice';
import { QueryPlaceholder } from '../../components/common/QueryPlaceholder';
import { Screen } from '../../components/common/Screen';
import { useLinkTarget } from '../../hooks/links/useLinkTarget';

/** Where a shared link arrives. It gives way to the activity or group, so Back skips it. */
export function LinkScreen({ navigation, route }) {
    const { query, target } = useLinkTarget(route.params.token);
    const focused = useIsFocused();

    useEffect(() => {
        if (!target || !focused) return;
        const { activityId, groupId } = target;
        if (activityId) navigation.replace('Activity', { activityId });
        else navigation.replace('Group', { groupId });
    }, [navigation, target, focused]);

    return (
        <Screen scroll title="Shared link">
            {query.error?.status === 404 ? (
                <EmptyNotice
                    icon="unlink-outline"
                    title="This link doesn't open"
                    message="It may have been turned off, or it leads to something that isn't shared with you. Ask whoever sent it."
                    action={{
                        label: "See what's nearby",
                        onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
                    }}
                />
            ) : (
                <QueryPlaceholder query={query} />
            )}
        </Screen>
    );
}
