import { useEffect, useState } from 'react';
import { Easing } from 'react-native';
import { CAMERA_MOVE_MS } from '../../src/constants/map';
import { toView, viewBetween } from './projection';

const SETTLE_MS = 120;
const slowDown = Easing.out(Easing.cubic);

/** The view as it moves, and as it last came to rest. It glides to each new `camera`. */
export function useMapView(camera) {
    const [view, setView] = useState(() => toView(camera));
    const [settled, setSettled] = useState(view);
    const [glide, setGlide] = useState(null);
    const [followed, setFollowed] = useState(camera);

    const glideTo = (to) => setGlide({ from: view, to });

    function move(change) {
        setGlide(null);
        setView(change);
    }

    if (camera !== followed) {
        setFollowed(camera);
        glideTo(toView(camera));
    }

    useEffect(() => {
        if (!glide) return undefined;
        const startedAt = performance.now();
        let request = requestAnimationFrame(function step() {
            const share = (performance.now() - startedAt) / CAMERA_MOVE_MS;
            setView(share < 1 ? viewBetween(glide.from, glide.to, slowDown(share)) : glide.to);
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
