import { SCOPES } from '../../constants/scopes';
import { cancelActivity } from '../../services/activities';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';
import { useActivityWrite } from './useActivityWrite';

/** Gives a function that asks, and then cancels one date or all future ones. */
export function useCancelActivity({ id, seriesId }) {
    const confirm = useConfirm();
    const toast = useToast();
    const write = useActivityWrite({
        mutationFn: (scope) => cancelActivity(id, scope),
        onSuccess: (_activity, scope) =>
            toast(scope === 'this' ? 'Activity cancelled' : 'All future dates cancelled'),
    });

    return async () => {
        const scope = await confirm({
            title: seriesId ? 'Cancel which dates?' : 'Cancel this activity?',
            message: "Everyone going will be told. This can't be undone.",
            choices: seriesId ? SCOPES : [{ value: 'this', label: 'Cancel activity' }],
            cancelLabel: 'Keep it',
            danger: true,
        });
        if (scope) write.mutate(scope);
    };
}
