import { haversineKm } from '@turnout/rules/geo.js';
import { useCallback, useEffect, useMemo, useReducer } from 'react';
import { AppState } from 'react-native';
import { OriginContext } from '../../hooks/map/useOrigin';
import { useReloadOnMove } from '../../hooks/map/useReloadOnMove';
import { useMe } from '../../hooks/useMe';
import { useParts } from '../../hooks/useParts';

const SMALL_MOVE_KM = 0.2;

/** GPS drifts, and each new origin reloads the feed. */
function ignoreSmallMoves(known, answer) {
    const stayed =
        known.point && answer.point && haversineKm(known.point, answer.point) < SMALL_MOVE_KM;
    return stayed ? known : answer;
}

/** Starts from the home area, so that nothing waits on GPS, and never prompts by itself. */
export function OriginProvider({ children }) {
    const { locator } = useParts();
    const { homeLat, homeLng } = useMe();
    const [fix, record] = useReducer(ignoreSmallMoves, { status: 'locating' });

    useEffect(() => {
        const refresh = () => locator.locate({ ask: false }).then(record);
        refresh();
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') refresh();
        });
        return () => subscription.remove();
    }, [locator]);

    const ask = useCallback(async () => {
        const answer = await locator.locate({ ask: true });
        record(answer);
        return answer;
    }, [locator]);

    const home = useMemo(() => ({ lat: homeLat, lng: homeLng }), [homeLat, homeLng]);
    const origin = useMemo(
        () => ({
            point: fix.point ?? home,
            source: fix.point ? 'device' : 'home',
            status: fix.status,
            ask,
        }),
        [fix, home, ask],
    );
    useReloadOnMove(origin.point);

    return <OriginContext value={origin}>{children}</OriginContext>;
}
