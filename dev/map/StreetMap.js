import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { PlaceMarker } from '../../src/components/map/PlaceMarker';
import { AREA, ORIGIN_DOT } from '../../src/constants/map';
import { useAppTheme } from '../../src/hooks/useAppTheme';
import { formatCoordinates, kmPerPoint } from '../../src/utils/mapGeometry';
import { Anchored } from './Anchored';
import { PALETTES } from './cartography';
import { Disc } from './Disc';
import { Ground } from './Ground';
import { MapMargins } from './MapMargins';
import { fromScreen, panBy, toPoint, visibleBox, zoomBy } from './projection';
import { StreetPins } from './StreetPins';
import { useMapView } from './useMapView';

const SPARE_GROUND = 240;
const TAP_SLOP = 6;
const COAST_SECONDS = 0.12;
const WHEEL_PER_LEVEL = 250;

/** @param {import('../../src/components/map/MapSurface').MapCanvasProps & { tiles, size }} props */
export function StreetMap({ tiles, size, onPress, onPinsPress, onSettle, ...drawing }) {
    const { camera, pins, marker, area, origin, still = false, bottomInset = 0 } = drawing;
    const { colors, dark } = useAppTheme();
    const { view, settled, move, glideTo } = useMapView(camera);
    const [dragging, setDragging] = useState(false);
    const palette = dark ? PALETTES.dark : PALETTES.light;
    const frame = { ...view, ...size };

    const reportBox = useEffectEvent((box) => onSettle?.(box));
    useEffect(() => {
        reportBox(visibleBox({ ...settled, ...size }));
    }, [settled, size]);

    const zoomAround = (levels, focus) => move((now) => zoomBy({ ...now, ...size }, levels, focus));

    function turnWheel({ currentTarget, clientX, clientY, deltaY }) {
        const { left, top } = currentTarget.getBoundingClientRect();
        zoomAround(-deltaY / WHEEL_PER_LEVEL, { x: clientX - left, y: clientY - top });
    }

    const pan = Gesture.Pan()
        .runOnJS(true)
        .enabled(!still)
        .minDistance(TAP_SLOP)
        .onStart(() => setDragging(true))
        .onChange(({ changeX, changeY }) => move((now) => panBy(now, changeX, changeY)))
        .onEnd(({ velocityX, velocityY }) => {
            glideTo(panBy(view, velocityX * COAST_SECONDS, velocityY * COAST_SECONDS));
            // A browser follows a drag that began on a pin with a click on it.
            setTimeout(() => setDragging(false));
        });
    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .enabled(!still)
        .onChange(({ scaleChange, focalX, focalY }) =>
            zoomAround(Math.log2(scaleChange), { x: focalX, y: focalY }),
        );
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(TAP_SLOP)
        .onStart((touch) => onPress?.(toPoint(fromScreen(touch, frame))));
    const touchAction = still ? 'manipulation' : 'none';

    return (
        <>
            <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)} touchAction={touchAction}>
                <View
                    style={[styles.layer, { backgroundColor: palette.land }]}
                    onWheel={still ? undefined : turnWheel}
                >
                    <GestureDetector gesture={tap} touchAction={touchAction}>
                        <View style={styles.layer}>
                            <Ground
                                frame={frame}
                                settled={settled}
                                spare={still ? 0 : SPARE_GROUND}
                                tiles={tiles}
                                palette={palette}
                            />
                        </View>
                    </GestureDetector>
                    {area && (
                        <Anchored point={area} frame={frame}>
                            <Disc
                                {...AREA}
                                label="Approximate area"
                                radius={area.radiusKm / kmPerPoint(area.lat, view.zoom)}
                                color={colors.brand}
                            />
                        </Anchored>
                    )}
                    {origin && (
                        <Anchored point={origin} frame={frame}>
                            <Disc
                                {...ORIGIN_DOT}
                                label={`You, at ${formatCoordinates(origin, 2)}`}
                                ringColor={colors.onGradient}
                            />
                        </Anchored>
                    )}
                    {pins && (
                        <StreetPins
                            pins={pins}
                            frame={frame}
                            disabled={dragging}
                            onPinsPress={onPinsPress}
                            onZoomIn={glideTo}
                        />
                    )}
                    {marker && (
                        <Anchored standing point={marker} frame={frame}>
                            <PlaceMarker sport={marker.sport} />
                        </Anchored>
                    )}
                </View>
            </GestureDetector>
            <MapMargins
                view={view}
                palette={palette}
                bottom={bottomInset}
                onZoom={
                    still || bottomInset > 0
                        ? undefined
                        : (levels) => glideTo(zoomBy(frame, levels))
                }
            />
        </>
    );
}

const styles = StyleSheet.create({
    layer: { flex: 1, overflow: 'hidden' },
});
