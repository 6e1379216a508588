import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { plural } from '../../utils/words';
import { InlineNotice } from '../common/InlineNotice';
import { PillButton } from '../common/PillButton';
import { RoundIconButton } from '../common/RoundIconButton';
import { StaleNotice } from '../common/StaleNotice';
import { LoadNotice } from './LoadNotice';
import { LocationHint } from './LocationHint';

/** What lies over the top of the Map tab: the state of its `pins` query, and its buttons. */
export function MapOverlay({ pins, onShowAll, onRecentre, onCreate }) {
    const total = pins.data?.total;
    return (
        <View style={styles.overlay}>
            <LocationHint />
            <LoadNotice query={pins} subject="what's on" />
            <StaleNotice query={pins} />
            {total === 0 && (
                <InlineNotice
                    icon="run-fast"
                    message="Nothing on the map yet. Widen your filters, or post something."
                    action={{ label: 'Create', onPress: onCreate }}
                />
            )}
            <View style={styles.buttons}>
                {pins.isLoading && (
                    <PillButton small loading variant="tinted" label="Finding activities" />
                )}
                {total > 0 && (
                    <PillButton
                        small
                        icon="scan"
                        label={plural(total, 'activity', 'activities')}
                        accessibilityHint="Zooms to show them all"
                        onPress={onShowAll}
                    />
                )}
                <RoundIconButton
                    variant="raised"
                    icon="locate"
                    label="Recentre"
                    onPress={onRecentre}
                    style={styles.recentre}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: {
        position: 'absolute',
        top: 0,
        right: 0,
        left: 0,
        gap: spacing.sm,
        padding: spacing.md,
        pointerEvents: 'box-none',
    },
    buttons: { flexDirection: 'row', pointerEvents: 'box-none' },
    recentre: { marginLeft: 'auto' },
});
