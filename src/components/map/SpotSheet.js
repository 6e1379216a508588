import { StyleSheet, View } from 'react-native';
import { useSpotActivities } from '../../hooks/map/useSpotActivities';
import { useAppTheme } from '../../hooks/useAppTheme';
import { plural } from '../../utils/words';
import { ActivityCard } from '../activities/ActivityCard';
import { PagedList } from '../common/PagedList';
import { Sheet } from '../common/Sheet';

const NOTHING_LEFT = {
    icon: 'location-outline',
    title: 'Nothing here now',
    message: 'These activities have started or moved. Try another pin.',
};

/** The list for a pin that stands for several activities. */
export function SpotSheet({ spot, onClose }) {
    const { colors } = useAppTheme();
    const list = useSpotActivities(spot);
    const title = `${plural(spot.count, 'activity', 'activities')} here`;
    return (
        <Sheet visible scroll={false} title={title} onClose={onClose}>
            <View style={[styles.list, { backgroundColor: colors.ground }]}>
                <PagedList
                    list={list}
                    empty={NOTHING_LEFT}
                    renderItem={({ item }) => <ActivityCard activity={item} onOpen={onClose} />}
                />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    list: { height: 500, flexShrink: 1 },
});
