import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ZOOM } from '../../constants/map';
import { zoomToFit } from '../../utils/mapGeometry';
import { MapSurface } from './MapSurface';

// Rounding to two decimals moves a point by at most 0.79 km.
const AREA_RADIUS_KM = 0.8;
const AREA_SIZE = 140;

/** A still map of one place: its pin, or a circle around it when it is `approximate`. */
export function PlaceMap({ point: { lat, lng }, sport, approximate = false, label, style }) {
    const drawing = useMemo(() => {
        const center = { lat, lng };
        if (!approximate) {
            return { camera: { center, zoom: ZOOM.street }, marker: { ...center, sport } };
        }
        return {
            camera: { center, zoom: zoomToFit(center, AREA_RADIUS_KM, AREA_SIZE) },
            area: { ...center, radiusKm: AREA_RADIUS_KM },
        };
    }, [lat, lng, sport, approximate]);

    const subject = approximate ? 'the approximate area' : label || 'the meeting point';
    return (
        <MapSurface still label={`Map of ${subject}`} style={[styles.map, style]} {...drawing} />
    );
}

const styles = StyleSheet.create({
    map: { height: 200 },
});
