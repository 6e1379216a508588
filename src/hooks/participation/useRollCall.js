import { useQueryClient } from '@tanstack/react-query';
import { finishRollCall, markAttendance } from '../../services/participation';
import { queryKeys } from '../../services/queryKeys';
import { plural } from '../../utils/words';
import { useConfirm } from '../useConfirm';
import { useWrite } from '../useWrite';
import { peopleOfKey } from './usePeopleOf';

/** Moves one attendee's mark, and the head count with it, in the cache. */
function showMark(queryClient, activityId, { id, from, to }) {
    const marked = (rows) => rows.map((row) => (row.id === id ? { ...row, attended: to } : row));
    const gain = (mark) => Number(to === mark) - Number(from === mark);

    queryClient.setQueriesData(
        { queryKey: peopleOfKey(activityId, 'participants') },
        (list) =>
            list && {
                ...list,
                pages: list.pages.map((page) => ({ ...page, items: marked(page.items) })),
            },
    );
    queryClient.setQueryData(queryKeys.activity(activityId), (activity) => {
        if (!activity?.hosting) return undefined;
        const { hosting } = activity;
        const changes = {
            presentCount: hosting.presentCount + gain(true),
            absentCount: hosting.absentCount + gain(false),
            heldSeats: marked(hosting.heldSeats),
        };
        return { ...activity, hosting: { ...hosting, ...changes } };
    });
}

/** Ticks show at once, since hosts make them as fast as people turn up, and are saved in order. */
export function useRollCall({ id: activityId, goingCount, hosting }) {
    const queryClient = useQueryClient();
    const confirm = useConfirm();
    const queryKey = queryKeys.activity(activityId);
    const mutationKey = ['roll-call', activityId];
    const inOrder = {
        mutationKey,
        scope: { id: mutationKey.join() },
        onSettled() {
            const isLast = queryClient.isMutating({ mutationKey }) === 1;
            if (isLast) queryClient.invalidateQueries({ queryKey });
        },
    };

    const mark = useWrite({
        ...inOrder,
        mutationFn: ({ id, to }) => markAttendance(activityId, id, to),
        async onMutate(change) {
            await queryClient.cancelQueries({ queryKey });
            showMark(queryClient, activityId, change);
        },
        onError: (_error, { id, from, to }) =>
            showMark(queryClient, activityId, { id, from: to, to: from }),
    });
    const finishing = useWrite({ ...inOrder, mutationFn: () => finishRollCall(activityId) });
    const expectedCount = goingCount - hosting.presentCount - hosting.absentCount;

    async function finish() {
        const confirmed = await confirm({
            title: `Mark ${plural(expectedCount, 'no-show')}?`,
            message:
                'Only hosts and the person can see a no-show. You can still tick off latecomers.',
            confirmLabel: 'Finish',
        });
        if (confirmed) finishing.mutate();
    }

    return {
        expectedCount,
        toggle: ({ id, attended }) =>
            mark.mutate({ id, from: attended, to: attended ? null : true }),
        finish,
        isFinishing: finishing.isPending,
    };
}
