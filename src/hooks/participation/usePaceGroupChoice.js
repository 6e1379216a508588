import { pickPaceGroup } from '../../services/participation';
import { ownPlaceScope, useSeatWrite } from './useSeatWrite';

/** The viewer's pace group, which shows a new choice before the server has answered. */
export function usePaceGroupChoice(activity, { onPicked }) {
    const write = useSeatWrite({
        mutationFn: (paceGroupId) => pickPaceGroup(activity.id, paceGroupId),
        scope: ownPlaceScope(activity.id),
        onSuccess: onPicked,
    });
    return {
        chosenId: write.isPending ? write.variables : activity.myPaceGroupId,
        pick: write.mutate,
    };
}
