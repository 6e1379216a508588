import { useMemo, useReducer } from 'react';
import { DEFAULT_FILTERS } from '../../constants/feed';
import { FeedFiltersContext } from '../../hooks/feed/useFeedFilters';
import { useToday } from '../../hooks/useToday';
import { toDayString } from '../../utils/times';

const applyChanges = (filters, changes) => ({ ...filters, ...changes });

/** Holds the filters that the Feed and the Map share. A chosen day lapses once it has passed. */
export function FeedFiltersProvider({ children }) {
    const [chosen, changeFilters] = useReducer(applyChanges, DEFAULT_FILTERS);
    const today = toDayString(useToday());
    const value = useMemo(() => {
        const lapsed = chosen.date !== null && chosen.date < today;
        return { filters: lapsed ? { ...chosen, date: null } : chosen, changeFilters };
    }, [chosen, today]);
    return <FeedFiltersContext value={value}>{children}</FeedFiltersContext>;
}
