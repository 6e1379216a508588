import { useQuery } from '@tanstack/react-query';
import { listHostedActivities, readProfile, readRecord } from '../../services/people';
import { queryKeys } from '../../services/queryKeys';
import { deviceTimeZone } from '../../utils/times';
import { useOrigin } from '../map/useOrigin';
import { useDeferredFocus } from '../useDeferredFocus';
import { usePagedList } from '../usePagedList';
import { peopleKeys } from './peopleKeys';

// The Profile tab stays mounted, so without this its numbers would never be read again.
function useQueryOnFocus(options) {
    return useQuery({ ...options, subscribed: useDeferredFocus() });
}

export function useProfile(userId) {
    return useQueryOnFocus({
        queryKey: queryKeys.person(userId),
        queryFn: () => readProfile(userId),
    });
}

export function useRecord() {
    return useQueryOnFocus({
        queryKey: peopleKeys.record,
        queryFn: () => readRecord(deviceTimeZone()),
    });
}

export function useHostedActivities(userId) {
    const { point } = useOrigin();
    return usePagedList({
        queryKey: [...queryKeys.activityLists, 'host', userId],
        fetchPage: (cursor) => listHostedActivities(userId, point, cursor),
    });
}
