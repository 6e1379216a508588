import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityMenu } from '../../components/activityDetail/ActivityMenu';
import { ActivitySections } from '../../components/activityDetail/ActivitySections';
import { ActivitySummary } from '../../components/activityDetail/ActivitySummary';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useActivityAtOnce } from '../../hooks/activities/useActivityAtOnce';

export function ActivityScreen({ route }) {
    const { activityId } = route.params;
    const query = useActivityAtOnce(activityId);
    const [menuOpen, setMenuOpen] = useState(false);
    // The sections lie below the fold, so the screen opens without waiting for them.
    const hasOpened = useDeferredValue(true, false);
    const more = {
        icon: 'ellipsis-horizontal',
        label: 'More actions',
        onPress: () => setMenuOpen(true),
    };
    return (
        <Screen title="Activity" actions={[query.data && more]}>
            <QueryView
                key={activityId}
                scroll
                query={query}
                goneTitle="This activity is no longer available"
                contentStyle={styles.edgeToEdge}
            >
                {(activity) => (
                    <>
                        <ActivitySummary activity={activity} isWhole={query.isWhole} />
                        {hasOpened && (
                            <ActivitySections activity={activity} isWhole={query.isWhole} />
                        )}
                    </>
                )}
            </QueryView>
            {query.data && (
                <ActivityMenu
                    activity={query.data}
                    visible={menuOpen}
                    onClose={() => setMenuOpen(false)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    edgeToEdge: { gap: 0, padding: 0 },
});
