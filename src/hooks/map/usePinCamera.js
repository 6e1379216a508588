import { useEffect, useMemo, useState } from 'react';
import { ZOOM } from '../../constants/map';
import { wrapLongitude } from '../../utils/mapGeometry';
import { useParts } from '../useParts';

const ZOOM_STEP = 3;

/**
 * With nothing else to go on, the clock tells roughly which side of the world this is. The latitude
 * fits both Oslo and Melbourne into the small map.
 */
function worldView() {
    return { lat: 18, lng: wrapLongitude(-new Date().getTimezoneOffset() / 4), zoom: ZOOM.world };
}

/**
 * The view of a small map that picks a point. It holds still under a tap, unless it is too far out
 * to aim, and follows a pin that was set any other way.
 * @returns {{ camera: object, noteTap: Function }}
 */
export function usePinCamera(pin, near) {
    const { locator } = useParts();
    const [devicePoint, setDevicePoint] = useState();
    const [lastTap, setLastTap] = useState();

    const isLost = !pin && !near;
    useEffect(() => {
        if (isLost) locator.locate({ ask: false }).then(({ point }) => setDevicePoint(point));
    }, [isLost, locator]);

    function chooseView() {
        if (pin && pin.lat === lastTap?.lat && pin.lng === lastTap.lng) return lastTap.view;
        const subject = pin ?? near ?? devicePoint;
        return subject ? { ...subject, zoom: ZOOM.district } : worldView();
    }

    const view = chooseView();
    const { lat, lng, zoom } = view;
    const camera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);

    function noteTap(point) {
        const closer = { ...point, zoom: Math.min(zoom + ZOOM_STEP, ZOOM.district) };
        setLastTap({ ...point, view: zoom < ZOOM.district ? closer : view });
    }

    return { camera, noteTap };
}
