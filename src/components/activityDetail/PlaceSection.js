import { StyleSheet } from 'react-native';
import { radius } from '../../constants/theme';
import { useOpenPlace } from '../../hooks/activities/useOpenPlace';
import { AppText } from '../common/AppText';
import { SectionCard } from '../common/SectionCard';
import { ActivityMap } from './ActivityMap';

/** The place in full, with the map where photos have taken the top of the screen. */
export function PlaceSection({ activity }) {
    const openPlace = useOpenPlace(activity);
    const { approximate } = activity;
    return (
        <SectionCard
            title="Meeting point"
            icon="location-outline"
            action={!approximate && { label: 'Open in Maps', onPress: openPlace }}
        >
            {approximate ? (
                <AppText tone="quiet">
                    The map shows only the area. You will see the exact place once a host approves
                    you.
                </AppText>
            ) : (
                <AppText selectable>{activity.placeLabel}</AppText>
            )}
            {activity.photoUrls.length > 0 && (
                <ActivityMap activity={activity} style={styles.map} />
            )}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    map: { borderRadius: radius.field },
});
