import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchPins } from '../../services/pins';
import { queryKeys } from '../../services/queryKeys';
import { useFeedFilters } from '../feed/useFeedFilters';

/**
 * The `overview` query of every match, and the pins to be `drawn`. Only if the server had to merge
 * spots is it asked again, for a closer look at `visibleBox`.
 * @param {boolean} isShown Nothing loads while the map is out of sight, and it reloads on return.
 */
export function usePins(visibleBox, isShown) {
    const { filters, query } = useFeedFilters();
    const overview = useQuery({
        queryKey: [...queryKeys.pins, filters],
        queryFn: () => fetchPins(query),
        enabled: isShown,
    });

    const needsCloserLook = overview.data?.cellDegrees > 0 && Boolean(visibleBox);
    const closeUp = useQuery({
        queryKey: [...queryKeys.pins, filters, needsCloserLook && visibleBox],
        queryFn: () => fetchPins(query, visibleBox),
        enabled: isShown && needsCloserLook,
        placeholderData: keepPreviousData,
        gcTime: 0,
    });

    const showsCloseUp = needsCloserLook && closeUp.isSuccess && !closeUp.isPaused;
    return { overview, drawn: showsCloseUp ? closeUp.data : overview.data };
}
