import { addDays, latestUntilDate } from '@turnout/rules/series.js';
import { extendSeries } from '../../services/series';
import { formatLastDate } from '../../utils/series';
import { toDayString } from '../../utils/times';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';
import { useToday } from '../useToday';
import { useWrite } from '../useWrite';
import { SHOWING_ACTIVITIES } from './useActivityWrite';

const STEPS_IN_WEEKS = [4, 12];

/** `extend` asks how far, and adds the dates. `canExtend` is false until a whole week fits. */
export function useExtendSeries(series) {
    const confirm = useConfirm();
    const toast = useToast();
    const today = toDayString(useToday());
    const latest = latestUntilDate(today);
    const from = series.untilDate < today ? today : series.untilDate;
    const weeksOn = (weeks) => addDays(from, weeks * 7);
    const write = useWrite({
        mutationFn: ({ untilDate }) => extendSeries(series.id, untilDate),
        invalidates: SHOWING_ACTIVITIES,
        onSuccess: (extended) => toast(`Extended until ${formatLastDate(extended)}`),
    });

    async function extend() {
        const steps = STEPS_IN_WEEKS.filter((weeks) => weeksOn(weeks) < latest);
        const choice = await confirm({
            title: 'Extend the series',
            message: 'New dates get the same time, place and details.',
            choices: [
                ...steps.map((weeks) => ({
                    value: { untilDate: weeksOn(weeks) },
                    label: `${weeks} more weeks`,
                })),
                { value: {}, label: `Until ${formatLastDate({ ...series, untilDate: latest })}` },
            ],
        });
        if (choice) write.mutate(choice);
    }

    return { extend, canExtend: weeksOn(1) <= latest, isPending: write.isPending };
}
