import { keepPreviousData } from '@tanstack/react-query';
import { listBlocked } from '../../services/blocks';
import { listFriendRequests, listFriends } from '../../services/friends';
import { listHidden } from '../../services/hides';
import { listSuggestions, searchPeople } from '../../services/people';
import { queryKeys } from '../../services/queryKeys';
import { useOnline } from '../useOnline';
import { usePagedList } from '../usePagedList';
import { peopleKeys } from './peopleKeys';

export function usePeopleSearch(q) {
    const online = useOnline();
    return usePagedList({
        queryKey: [...peopleKeys.search, q],
        fetchPage: (cursor) => searchPeople(q, cursor),
        // Offline, the last results would stand as the answer to the new text.
        placeholderData: online ? keepPreviousData : undefined,
        gcTime: 0,
    });
}

export function useSuggestedPeople() {
    return usePagedList({ queryKey: peopleKeys.suggestions, fetchPage: listSuggestions });
}

export function useFriends(q = '') {
    return usePagedList({
        queryKey: [...peopleKeys.friends, q],
        fetchPage: (cursor) => listFriends(q, cursor),
    });
}

/** @param {'incoming' | 'outgoing'} direction */
export function useFriendRequests(direction) {
    return usePagedList({
        queryKey: [...peopleKeys.requests, direction],
        fetchPage: (cursor) => listFriendRequests(direction, cursor),
    });
}

export function useIncomingRequestCount() {
    return useFriendRequests('incoming').data?.pages[0].incomingCount ?? 0;
}

export function useBlockedPeople() {
    return usePagedList({ queryKey: peopleKeys.blocked, fetchPage: listBlocked });
}

export function useHiddenItems() {
    return usePagedList({ queryKey: queryKeys.hides, fetchPage: listHidden });
}
