import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useOnline } from '../../hooks/useOnline';
import { useParts } from '../../hooks/useParts';
import { CoordinatesCard } from './CoordinatesCard';

/**
 * What the `MapCanvas` part takes. It fills its parent, and draws the view and pins only.
 * @typedef {{ lat: number, lng: number }} Point
 * @typedef {Point & { id: string, sport: string, count: number }} Pin Stands for `count` activities.
 * @typedef {object} MapCanvasProps
 * @property {{ center: Point, zoom?: number }} camera The view moves whenever this is a new object,
 * and keeps its zoom unless given one.
 * @property {Pin[]} [pins] Clustered, with their counts summed. Pressing a cluster zooms into it.
 * @property {Point & { sport?: string }} [marker] The one place that stands out.
 * @property {Point & { radiusKm: number }} [area] A place that is only roughly known.
 * @property {Point} [origin] The dot that distances are measured from.
 * @property {boolean} [still] No panning or zooming, so that a page can scroll over the map.
 * @property {number} [bottomInset] Points covered from below. The map's credits stay above them.
 * @property {(point: Point) => void} [onPress] A press that hit no pin.
 * @property {(pins: Pin[]) => void} [onPinsPress] One pin, or several that no zoom can part.
 * @property {(box: number[]) => void} [onSettle] The view came to rest on west, south, east, north.
 * @property {() => void} onFail The map never loaded.
 */

/**
 * Every map in the app: the `MapCanvas` part, or plain coordinates if it cannot load. One that
 * failed for want of a connection tries again when that returns.
 * @param {MapCanvasProps & { label: string, style?: object }} props
 */
export function MapSurface({ label, style, ...canvas }) {
    const { MapCanvas } = useParts();
    const { colors } = useAppTheme();
    const online = useOnline();
    const [failure, setFailure] = useState(null);
    if (online && failure?.wasOffline) setFailure(null);

    return (
        <View
            role="group"
            aria-label={label}
            style={[styles.surface, { backgroundColor: colors.field }, style]}
        >
            {failure ? (
                <CoordinatesCard
                    point={canvas.marker ?? canvas.area ?? canvas.origin}
                    approximate={Boolean(canvas.area)}
                    onRetry={() => setFailure(null)}
                />
            ) : (
                <MapCanvas {...canvas} onFail={() => setFailure({ wasOffline: !online })} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    surface: { overflow: 'hidden' },
});
