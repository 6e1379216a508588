import { useWatch } from 'react-hook-form';
import { VISIBILITIES } from '../../constants/visibilities';
import { formatClock, formatDayAndClock } from '../../utils/times';
import { joinFacts, plural } from '../../utils/words';
import { AppText } from '../common/AppText';

/** When it is and whom it is for, for someone who saves without scrolling down to those fields. */
export function PlanLine() {
    const [startAt, repeats, visibility, capacity] = useWatch({
        name: ['startAt', 'repeats', 'visibility', 'capacity'],
    });
    const when = repeats ? `Weekly, ${formatClock(startAt)}` : formatDayAndClock(startAt);
    const seats = Number(capacity) > 0 && plural(Number(capacity), 'seat');
    return (
        <AppText variant="caption" tone="quiet" center>
            {joinFacts([when, VISIBILITIES[visibility].label, seats])}
        </AppText>
    );
}
