import { AUDIENCE_FIELDS, TIME_AND_PLACE_FIELDS } from '@turnout/rules/activities.js';
import { SCOPES } from '../../constants/scopes';
import { countAudienceLoss } from '../../services/activities';
import { plural } from '../../utils/words';
import { useConfirm } from '../useConfirm';
import { useWrite } from '../useWrite';

const KEEP_EDITING = { cancelLabel: 'Keep editing' };

/** Gives a function that asks before an edit. It resolves to the scope, or to false. */
export function useConfirmEdit(activity) {
    const confirm = useConfirm();
    const loss = useWrite({ mutationFn: (audience) => countAudienceLoss(activity.id, audience) });

    return async (changes) => {
        const touches = (names) => names.some((name) => name in changes);
        const scope = await confirm({
            ...KEEP_EDITING,
            title: activity.seriesId ? 'Change which dates?' : 'Save your changes?',
            message: touches(TIME_AND_PLACE_FIELDS) ? 'Everyone going will be told.' : undefined,
            choices: activity.seriesId ? SCOPES : [{ value: 'this', label: 'Save changes' }],
        });
        if (!scope || !touches(AUDIENCE_FIELDS)) return scope;

        const { visibility, groupId } = { ...activity, ...changes };
        const count = await loss.mutateAsync({ visibility, groupId, scope });
        if (count === 0) return scope;
        return confirm({
            ...KEEP_EDITING,
            title: `${plural(count, 'person', 'people')} will lose their seat`,
            message: "They won't be able to see this activity any more, and will be told so.",
            choices: [{ value: scope, label: 'Save anyway', danger: true }],
        });
    };
}
