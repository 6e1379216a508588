import { useMemo, useReducer } from 'react';
import { DEFAULT_FILTERS } from '../../constants/feed';
import { FeedFiltersContext } from '../../hooks/feed/useFeedFilters';

const applyChanges = (filters, changes) => ({ ...filters, ...changes });

/** Holds the filters that `useFeedFilters` gives to the Feed and the Map. */
export function FeedFiltersProvider({ children }) {
    const [filters, changeFilters] = useReducer(applyChanges, DEFAULT_FILTERS);
    const value = useMemo(() => ({ filters, changeFilters }), [filters]);
    return <FeedFiltersContext value={value}>{children}</FeedFiltersContext>;
}
