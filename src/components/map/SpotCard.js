import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSpotActivities } from '../../hooks/map/useSpotActivities';
import { ActivityCard } from '../activities/ActivityCard';
import { InlineNotice } from '../common/InlineNotice';
import { Skeleton } from '../common/Skeleton';
import { LoadNotice } from './LoadNotice';

/** The card of a pressed pin, over the foot of the map. */
export function SpotCard({ spot, onHeight }) {
    const list = useSpotActivities(spot);
    const activity = list.items.find(({ id }) => id === spot.id);
    return (
        <ScrollView
            alwaysBounceVertical={false}
            onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
            style={styles.tray}
            contentContainerStyle={styles.content}
        >
            <LoadNotice query={list} subject="this activity" loading={<Skeleton count={1} />} />
            {activity && <ActivityCard activity={activity} />}
            {list.data && !activity && <InlineNotice message="This activity is no longer here." />}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    tray: { position: 'absolute', right: 0, bottom: 0, left: 0, maxHeight: '60%' },
    content: { padding: spacing.md, paddingTop: spacing.xs },
});
