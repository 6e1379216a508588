import { useCallback, useMemo } from 'react';
import Supercluster from 'supercluster';
import { CLUSTER_RADIUS, ZOOM } from '../../src/constants/map';
import { TOUCH_TARGET } from '../../src/constants/theme';
import { toFeature } from '../../src/utils/mapGeometry';
import { Anchored } from './Anchored';
import { PinButton } from './PinButton';
import { toScreen, toView, toWorld } from './projection';

const CLUSTERING = {
    radius: CLUSTER_RADIUS,
    maxZoom: ZOOM.closest,
    map: ({ count }) => ({ count }),
    reduce: (sum, { count }) => {
        sum.count += count;
    },
};
const WHOLE_WORLD = [-180, -90, 180, 90];

function pointOf({ geometry }) {
    const [lng, lat] = geometry.coordinates;
    return { lat, lng };
}

function isInSight(point, frame) {
    const { x, y } = toScreen(toWorld(point), frame);
    return Math.min(x, y, frame.width - x, frame.height - y) > -TOUCH_TARGET / 2;
}

export function StreetPins({ pins, frame, disabled, onPinsPress, onZoomIn }) {
    const index = useMemo(() => new Supercluster(CLUSTERING).load(pins.map(toFeature)), [pins]);
    const level = Math.floor(frame.zoom);
    const features = useMemo(() => index.getClusters(WHOLE_WORLD, level), [index, level]);

    const press = useCallback(
        (feature) => {
            if (disabled) return;
            const { cluster, cluster_id: id } = feature.properties;
            if (!cluster) {
                onPinsPress([feature.properties]);
                return;
            }
            const zoom = index.getClusterExpansionZoom(id);
            if (zoom <= ZOOM.closest) onZoomIn(toView({ center: pointOf(feature), zoom }));
            else onPinsPress(index.getLeaves(id, Infinity).map((leaf) => leaf.properties));
        },
        [index, disabled, onPinsPress, onZoomIn],
    );

    return features
        .filter((feature) => isInSight(pointOf(feature), frame))
        .map((feature) => (
            <Anchored
                key={feature.properties.id ?? feature.id}
                point={pointOf(feature)}
                frame={frame}
            >
                <PinButton feature={feature} onPress={press} />
            </Anchored>
        ));
}
