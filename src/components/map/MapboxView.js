import { Camera, CircleLayer, MapView, MarkerView, ShapeSource, StyleURL } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AREA, CAMERA_MOVE_MS, ORIGIN_DOT, ZOOM } from '../../constants/map';
import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import {
    boxOnGlobe,
    kmPerPoint,
    toFeature,
    toPosition,
    wrapLongitude,
} from '../../utils/mapGeometry';
import { MapboxPins } from './MapboxPins';
import { PlaceMarker } from './PlaceMarker';

const TIP = { x: 0.5, y: 1 };

const toStop = ({ center, zoom }) => ({ centerCoordinate: toPosition(center), zoomLevel: zoom });

function glide(cameraRef, camera) {
    cameraRef.current?.setCamera({
        ...toStop(camera),
        animationMode: 'easeTo',
        animationDuration: CAMERA_MOVE_MS,
    });
}

function areaStyle({ lat, radiusKm }, colors) {
    const stops = [0, ZOOM.closest].flatMap((zoom) => [zoom, radiusKm / kmPerPoint(lat, zoom)]);
    return {
        // A circle's radius is in points, so it doubles with each zoom to cover the same ground.
        circleRadius: ['interpolate', ['exponential', 2], ['zoom'], ...stops],
        circleColor: colors.brand,
        circleOpacity: AREA.opacity,
        circleStrokeColor: colors.brand,
        circleStrokeWidth: AREA.ring,
    };
}

function originStyle(colors) {
    return {
        circleRadius: ORIGIN_DOT.radius,
        circleColor: ORIGIN_DOT.color,
        circleStrokeColor: colors.onGradient,
        circleStrokeWidth: ORIGIN_DOT.ring,
    };
}

/** @param {import('./MapSurface').MapCanvasProps} props */
export function MapboxView({
    camera,
    pins,
    marker,
    area,
    origin,
    still = false,
    bottomInset = 0,
    onPress,
    onPinsPress,
    onSettle,
    onFail,
}) {
    const { colors, dark } = useAppTheme();
    const cameraRef = useRef(null);
    const hasLoaded = useRef(false);
    const [firstCamera] = useState(camera);

    useEffect(() => glide(cameraRef, camera), [camera]);

    function press({ geometry }) {
        const [lng, lat] = geometry.coordinates;
        onPress?.({ lat, lng: wrapLongitude(lng) });
    }

    function settle({ properties: { bounds } }) {
        onSettle?.(boxOnGlobe([...bounds.sw, ...bounds.ne]));
    }

    function noteLoaded() {
        hasLoaded.current = true;
    }

    // One missing tile is a loading error too, on a map that works.
    function failUnlessLoaded() {
        if (!hasLoaded.current) onFail();
    }

    const bottom = bottomInset + spacing.sm;
    return (
        <MapView
            style={styles.map}
            styleURL={dark ? StyleURL.Dark : StyleURL.Outdoors}
            projection="mercator"
            // Android cannot clip a SurfaceView to rounded corners or slide it with a screen.
            surfaceView={false}
            scrollEnabled={!still}
            zoomEnabled={!still}
            rotateEnabled={false}
            pitchEnabled={false}
            scaleBarEnabled={false}
            logoPosition={{ bottom, left: spacing.sm }}
            attributionPosition={{ bottom, right: spacing.sm }}
            onPress={press}
            onMapIdle={settle}
            onDidFinishLoadingStyle={noteLoaded}
            onMapLoadingError={failUnlessLoaded}
        >
            <Camera
                ref={cameraRef}
                defaultSettings={toStop(firstCamera)}
                minZoomLevel={ZOOM.world}
                maxZoomLevel={ZOOM.closest}
            />
            {area && (
                <ShapeSource id="area" shape={toFeature(area)}>
                    <CircleLayer id="area-circle" style={areaStyle(area, colors)} />
                </ShapeSource>
            )}
            {origin && (
                <ShapeSource id="origin" shape={toFeature(origin)}>
                    <CircleLayer id="origin-dot" style={originStyle(colors)} />
                </ShapeSource>
            )}
            {pins && (
                <MapboxPins
                    pins={pins}
                    onPinsPress={onPinsPress}
                    onZoomIn={(closer) => glide(cameraRef, closer)}
                />
            )}
            {marker && (
                <MarkerView
                    allowOverlap
                    pointerEvents="none"
                    anchor={TIP}
                    coordinate={toPosition(marker)}
                >
                    <PlaceMarker sport={marker.sport} />
                </MarkerView>
            )}
        </MapView>
    );
}

const styles = StyleSheet.create({
    map: { flex: 1 },
});
