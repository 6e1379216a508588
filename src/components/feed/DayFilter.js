import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { isWeekend } from 'date-fns/isWeekend';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import { formatDay, toDayString } from '../../utils/times';
import { ChoiceChips } from '../common/ChoiceChips';
import { DateInput } from '../common/DateInput';
import { FieldFrame } from '../common/FieldFrame';

/** Today, tomorrow and the coming weekend: the days that people plan for most. */
function quickDays(today) {
    return Array.from({ length: 7 }, (_, offset) => addDays(today, offset))
        .filter((day, offset) => offset < 2 || isWeekend(day))
        .map((day) => ({ value: toDayString(day), label: formatDay(day) }));
}

/** Chooses one day, as YYYY-MM-DD, or null for any. */
export function DayFilter({ value, onChange }) {
    const start = startOfToday();
    const end = addYears(start, 2);

    function pick(day) {
        // A year that is still being typed passes through 0002, 0020 and 0202.
        if (isWithinInterval(day, { start, end })) onChange(toDayString(day));
    }

    return (
        <FieldFrame label="Date">
            <ChoiceChips
                label="Date"
                options={[{ value: null, label: 'Any day' }, ...quickDays(start)]}
                value={value}
                onChange={onChange}
            />
            <DateInput
                label="Another day"
                mode="date"
                value={value && parseISO(value)}
                min={start}
                max={end}
                onChange={pick}
            />
        </FieldFrame>
    );
}
