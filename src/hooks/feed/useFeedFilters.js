import { createContext, useContext, useMemo } from 'react';
import { deviceTimeZone } from '../../utils/times';
import { useOrigin } from '../map/useOrigin';

export const FeedFiltersContext = createContext(null);

/**
 * The filters that the Feed and the Map share, and the request's query that follows from them.
 * @returns {{
 *     filters: { sport: ?string, radius: number, date: ?string },
 *     changeFilters: (changes: object) => void,
 *     query: { lat: number, lng: number, radius: number, sport?: string, date?: string, tz?: string },
 * }}
 */
export function useFeedFilters() {
    const { filters, changeFilters } = useContext(FeedFiltersContext);
    const { lat, lng } = useOrigin().point;
    const query = useMemo(() => {
        const { sport, radius, date } = filters;
        return {
            lat,
            lng,
            radius,
            ...(sport && { sport }),
            ...(date && { date, tz: deviceTimeZone() }),
        };
    }, [filters, lat, lng]);
    return { filters, changeFilters, query };
}
