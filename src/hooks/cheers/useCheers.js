import { useQuery, useQueryClient } from '@tanstack/react-query';
import { countCheers, listCheers, setCheer } from '../../services/cheers';
import { queryKeys } from '../../services/queryKeys';
import { usePagedList } from '../usePagedList';
import { useWrite } from '../useWrite';

// Rows that scroll into view share the answer that the first one got.
const COUNTS_FRESH_MS = 30_000;

const cheersKey = (activityId, ...rest) => [...queryKeys.activity(activityId), 'cheers', ...rest];

function countFor(counts, targetUserId) {
    const none = { targetUserId, count: 0, mine: false };
    return counts.find((each) => each.targetUserId === targetUserId) ?? none;
}

function withMine(counts, targetUserId, mine) {
    const before = countFor(counts, targetUserId);
    const count = before.count + Number(mine) - Number(before.mine);
    return [...counts.filter((each) => each !== before), { targetUserId, count, mine }];
}

export function useCheerCounts(activityId) {
    const { data = [] } = useQuery({
        queryKey: cheersKey(activityId, 'counts'),
        queryFn: () => countCheers(activityId),
        staleTime: COUNTS_FRESH_MS,
    });
    return data;
}

/** The cheers for a participant, or for the activity where `targetUserId` is null. */
export function useCheer(activityId, targetUserId) {
    const queryClient = useQueryClient();
    const { count, mine } = countFor(useCheerCounts(activityId), targetUserId);
    const key = cheersKey(activityId);
    const show = (given) =>
        queryClient.setQueryData(cheersKey(activityId, 'counts'), (counts = []) =>
            withMine(counts, targetUserId, given),
        );

    const write = useWrite({
        mutationKey: key,
        // Quick taps reach the server in the order that they were made.
        scope: { id: key.join() },
        mutationFn: (given) => setCheer(activityId, targetUserId, given),
        async onMutate(given) {
            await queryClient.cancelQueries({ queryKey: key });
            show(given);
        },
        onError: (_error, given) => show(!given),
        onSettled() {
            const isLast = queryClient.isMutating({ mutationKey: key }) === 1;
            if (isLast) queryClient.invalidateQueries({ queryKey: key });
        },
    });

    return { count, mine, toggle: () => write.mutate(!mine) };
}

export function useWhoCheered(activityId) {
    return usePagedList({
        queryKey: cheersKey(activityId, 'people'),
        fetchPage: (cursor) => listCheers(activityId, cursor),
    });
}
