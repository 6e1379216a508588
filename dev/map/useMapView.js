import { useCallback, useEffect, useState } from 'react';
import { Easing } from 'react-native';
import { CAMERA_MOVE_MS, ZOOM } from '../../src/constants/map';
import { toView, viewBetween } from './projection';

const SETTLE_MS = 120;
const slowDown = Easing.out(Easing.cubic);

/** The view as it moves, and as it last came to rest. It glides to each new `camera`. */
export function useMapView(camera) {
    const [{ view, glide }, setMotion] = useState(() => ({
        view: toView({ zoom: ZOOM.city, ...camera }),
    }));
    const [settled, setSettled] = useState(view);
    const [followed, setFollowed] = useState(camera);

    const move = (change) => setMotion((now) => ({ view: change(now.view) }));
    const glideTo = useCallback(
        (to) => setMotion((now) => ({ ...now, glide: { from: now.view, to } })),
        [],
    );

    if (camera !== followed) {
        setFollowed(camera);
        glideTo(toView({ zoom: view.zoom, ...camera }));
    }

    useEffect(() => {
        if (!glide) return undefined;
        const startedAt = performance.now();
        let request = requestAnimationFrame(function step() {
            const share = (performance.now() - startedAt) / CAMERA_MOVE_MS;
            const reached =
                share < 1 ? viewBetween(glide.from, glide.to, slowDown(share)) : glide.to;
            setMotion((now) => ({ ...now, view: reached }));
            if (share < 1) request = requestAnimationFrame(step);
        });
        return () => cancelAnimationFrame(request);
    }, [glide]);

    useEffect(() => {
        const timer = setTimeout(() => setSettled(view), SETTLE_MS);
        return () => clearTimeout(timer);
    }, [view]);

    return { view, settled, move, glideTo };
}
