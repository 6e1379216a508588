import { StyleSheet } from 'react-native';
import { radius } from '../../constants/theme';
import { useOpenPlace } from '../../hooks/activities/useOpenPlace';
import { AppText } from '../common/AppText';
import { SectionCard } from '../common/SectionCard';
import { ActivityMap } from './ActivityMap';

const LONGEST_LABEL_IN_A_TILE = 24;

/** What the summary has no room for: a long label, why there is none, or the map below photos. */
export function PlaceSection({ activity }) {
    const openPlace = useOpenPlace(activity);
    const { approximate, placeLabel } = activity;
    const showsMap = activity.photoUrls.length > 0;
    if (!showsMap && !approximate && placeLabel.length <= LONGEST_LABEL_IN_A_TILE) return null;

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
                <AppText selectable>{placeLabel}</AppText>
            )}
            {showsMap && <ActivityMap activity={activity} style={styles.map} />}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    map: { borderRadius: radius.field },
});
