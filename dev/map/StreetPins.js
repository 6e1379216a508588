import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Supercluster from 'supercluster';
import { AppText } from '../../src/components/common/AppText';
import { Icon } from '../../src/components/common/Icon';
import { Tappable } from '../../src/components/common/Tappable';
import { CLUSTER_RADIUS, PIN, ZOOM } from '../../src/constants/map';
import { SPORTS } from '../../src/constants/sports';
import { radius, TOUCH_TARGET } from '../../src/constants/theme';
import { useAppTheme } from '../../src/hooks/useAppTheme';
import { toFeature } from '../../src/utils/mapGeometry';
import { Anchored } from './Anchored';
import { visibleBox } from './projection';

const CLUSTERING = {
    radius: CLUSTER_RADIUS,
    maxZoom: ZOOM.closest,
    map: ({ count }) => ({ count }),
    reduce: (sum, { count }) => {
        sum.count += count;
    },
};

export function StreetPins({ pins, frame, disabled, onPinsPress, onZoomIn }) {
    const { colors } = useAppTheme();
    const index = useMemo(() => new Supercluster(CLUSTERING).load(pins.map(toFeature)), [pins]);

    function openCluster(id, center) {
        const zoom = index.getClusterExpansionZoom(id);
        if (zoom <= ZOOM.closest) onZoomIn({ center, zoom });
        else onPinsPress(index.getLeaves(id, Infinity).map((leaf) => leaf.properties));
    }

    const box = visibleBox({
        ...frame,
        width: frame.width + TOUCH_TARGET,
        height: frame.height + TOUCH_TARGET,
    });

    return index.getClusters(box, Math.floor(frame.zoom)).map(({ geometry, properties }) => {
        const { id, sport, count, cluster, cluster_id: clusterId } = properties;
        const [lng, lat] = geometry.coordinates;
        const isOne = count === 1;
        const paint = isOne
            ? { backgroundColor: SPORTS[sport].color, borderColor: colors.onGradient }
            : { backgroundColor: colors.card, borderColor: colors.brand };
        return (
            <Anchored key={id ?? clusterId} point={{ lat, lng }} frame={frame}>
                <Tappable
                    label={isOne ? `${SPORTS[sport].label} pin` : `${count} activities here`}
                    onPress={() => {
                        if (disabled) return;
                        if (cluster) openCluster(clusterId, { lat, lng });
                        else onPinsPress([properties]);
                    }}
                    style={styles.target}
                >
                    <View style={[styles.disc, paint]}>
                        {isOne ? (
                            <Icon name={SPORTS[sport].icon} size={PIN.iconSize} tone="onGradient" />
                        ) : (
                            <AppText
                                variant={count < 1000 ? 'label' : 'tag'}
                                tone="onTint"
                                allowFontScaling={false}
                            >
                                {count}
                            </AppText>
                        )}
                    </View>
                </Tappable>
            </Anchored>
        );
    });
}

const styles = StyleSheet.create({
    target: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        padding: TOUCH_TARGET / 2 - PIN.radius - PIN.ring,
    },
    disc: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: PIN.ring,
        boxShadow: '0px 1px 4px rgba(0, 0, 0, 0.3)',
    },
});
