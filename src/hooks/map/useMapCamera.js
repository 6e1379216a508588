import { haversineKm } from '@turnout/rules/geo.js';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ZOOM } from '../../constants/map';
import { TOUCH_TARGET } from '../../constants/theme';
import { middleOfBox, zoomToFit } from '../../utils/mapGeometry';
import { useOrigin } from './useOrigin';

// As a share of the map's height.
const CARD_CLEARANCE = 0.08;

/** The Map tab's camera. It starts on the origin, and returns there when the origin moves. */
export function useMapCamera() {
    const { point: center } = useOrigin();
    const { width, height } = useWindowDimensions();
    const [camera, setCamera] = useState({ center, zoom: ZOOM.city });
    const [followed, setFollowed] = useState(center);

    const recentre = () => setCamera({ center, zoom: ZOOM.city });
    if (followed !== center) {
        setFollowed(center);
        recentre();
    }

    function showAll(pins) {
        const reachKm = Math.max(...pins.map((pin) => haversineKm(center, pin)));
        const room = Math.min(width, height / 2) - TOUCH_TARGET;
        setCamera({ center, zoom: zoomToFit(center, reachKm, room) });
    }

    /** Slides the view in `box` to lift a point clear of a card over that share of its height. */
    function uncover(point, box, coveredShare) {
        const [, south, , north] = box;
        const lowestClear = south + (coveredShare + CARD_CLEARANCE) * (north - south);
        if (point.lat >= lowestClear) return;
        const { lat, lng } = middleOfBox(box);
        setCamera({ center: { lat: lat - (lowestClear - point.lat), lng } });
    }

    return { camera, recentre, showAll, uncover };
}
