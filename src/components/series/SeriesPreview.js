import { untilDateProblem, weeklyDates } from '@turnout/rules/series.js';
import { parseISO } from 'date-fns/parseISO';
import { plural } from '../../utils/words';
import { FieldFrame } from '../common/FieldFrame';
import { DateStrip } from './DateStrip';
import { DateTile } from './DateTile';

/** The dates that posting a series will create. */
export function SeriesPreview({ firstDate, today, recurrence }) {
    if (firstDate < today || untilDateProblem(recurrence, { firstDate, today })) return null;
    const dates = weeklyDates(firstDate, recurrence);
    return (
        <FieldFrame label={`Creates ${plural(dates.length, 'date')}`}>
            <DateStrip
                data={dates}
                keyExtractor={String}
                renderItem={({ item }) => <DateTile date={parseISO(item)} />}
            />
        </FieldFrame>
    );
}
