import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSpotActivities } from '../../hooks/map/useSpotActivities';
import { ActivityCard } from '../activities/ActivityCard';
import { InlineNotice } from '../common/InlineNotice';
import { Skeleton } from '../common/Skeleton';
import { LoadNotice } from './LoadNotice';

/** The card of a pressed pin, over the foot of the map. `onCover` gets how much it hides. */
export function SpotCard({ spot, onCover }) {
    const list = useSpotActivities(spot);
    const activity = list.items.find(({ id }) => id === spot.id);

    function measure({ nativeEvent }) {
        const { y, height } = nativeEvent.layout;
        // A browser gives a covered screen no size.
        if (height > 0) onCover({ height, share: height / (y + height) });
    }

    return (
        <ScrollView
            alwaysBounceVertical={false}
            onLayout={measure}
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
