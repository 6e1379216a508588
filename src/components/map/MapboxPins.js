import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { CircleLayer, Images, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, useState } from 'react';
import { CLUSTER_RADIUS, PIN, ZOOM } from '../../constants/map';
import { SPORTS } from '../../constants/sports';
import { fontSize } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { toFeature } from '../../utils/mapGeometry';

const COUNT = ['get', 'count'];
const SUMMED_COUNTS = { count: [['+', ['accumulated'], COUNT], COUNT] };
const IS_ONE = ['==', COUNT, 1];
const IS_SEVERAL = ['>', COUNT, 1];
// The map's own style has images called "tennis" and the like.
const ICON_PREFIX = 'sport-';

const SPORT_COLOR = [
    'match',
    ['get', 'sport'],
    ...Object.entries(SPORTS).flatMap(([sport, { color }]) => [sport, color]),
    SPORTS.other.color,
];

function layerStyles(colors) {
    const disc = { circleRadius: PIN.radius, circleStrokeWidth: PIN.ring };
    return {
        pin: { ...disc, circleColor: SPORT_COLOR, circleStrokeColor: colors.onGradient },
        icon: { iconImage: ['concat', ICON_PREFIX, ['get', 'sport']], iconAllowOverlap: true },
        cluster: { ...disc, circleColor: colors.card, circleStrokeColor: colors.brand },
        count: {
            textField: ['to-string', COUNT],
            textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
            textSize: fontSize.small,
            textColor: colors.onTint,
            textAllowOverlap: true,
        },
    };
}

/** A sport whose icon cannot be drawn is left with its coloured disc. */
async function drawSportIcons(color) {
    const images = {};
    await Promise.allSettled(
        Object.entries(SPORTS).map(async ([sport, { icon }]) => {
            images[ICON_PREFIX + sport] = await MaterialCommunityIcons.getImageSource(
                icon,
                PIN.iconSize,
                color,
            );
        }),
    );
    return images;
}

/** Pins as layers of the map itself, which stay smooth at thousands where views would not. */
export function MapboxPins({ pins, onPinsPress, onZoomIn }) {
    const { colors } = useAppTheme();
    const sourceRef = useRef(null);
    const [icons, setIcons] = useState({});
    const shape = useMemo(
        () => ({ type: 'FeatureCollection', features: pins.map(toFeature) }),
        [pins],
    );
    const layers = layerStyles(colors);

    useEffect(() => {
        drawSportIcons(colors.onGradient).then(setIcons);
    }, [colors.onGradient]);

    async function openCluster(cluster) {
        const source = sourceRef.current;
        const zoom = await source.getClusterExpansionZoom(cluster);
        if (zoom <= ZOOM.closest) {
            const [lng, lat] = cluster.geometry.coordinates;
            onZoomIn({ center: { lat, lng }, zoom });
            return;
        }
        const leaves = await source.getClusterLeaves(cluster, cluster.properties.point_count, 0);
        onPinsPress(leaves.features.map((leaf) => leaf.properties));
    }

    function press({ features: [feature] }) {
        if (!feature.properties.cluster) {
            onPinsPress([feature.properties]);
            return;
        }
        // It fails only if new pins replaced the cluster meanwhile, and then nothing should open.
        openCluster(feature).catch(() => {});
    }

    return (
        <>
            <Images images={icons} />
            <ShapeSource
                ref={sourceRef}
                id="pins"
                shape={shape}
                cluster
                clusterRadius={CLUSTER_RADIUS}
                clusterMaxZoomLevel={ZOOM.closest}
                clusterProperties={SUMMED_COUNTS}
                onPress={press}
            >
                <CircleLayer id="pin-discs" filter={IS_ONE} style={layers.pin} />
                <SymbolLayer id="pin-icons" filter={IS_ONE} style={layers.icon} />
                <CircleLayer id="cluster-discs" filter={IS_SEVERAL} style={layers.cluster} />
                <SymbolLayer id="cluster-counts" filter={IS_SEVERAL} style={layers.count} />
            </ShapeSource>
        </>
    );
}
