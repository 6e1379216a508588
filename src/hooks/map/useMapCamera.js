import { haversineKm } from '@turnout/rules/geo.js';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ZOOM } from '../../constants/map';
import { TOUCH_TARGET } from '../../constants/theme';
import { zoomToFit } from '../../utils/mapGeometry';
import { useOrigin } from './useOrigin';

/** The Map tab's camera. It starts on the origin, and returns there when the origin moves. */
export function useMapCamera() {
    const { point: center } = useOrigin();
    const { width, height } = useWindowDimensions();
    const [camera, setCamera] = useState({ center, zoom: ZOOM.city });

    const recentre = () => setCamera({ center, zoom: ZOOM.city });
    if (camera.center !== center) recentre();

    function showAll(pins) {
        const reachKm = Math.max(...pins.map((pin) => haversineKm(center, pin)));
        const room = Math.min(width, height / 2) - TOUCH_TARGET;
        setCamera({ center, zoom: zoomToFit(center, reachKm, room) });
    }

    return { camera, recentre, showAll };
}
