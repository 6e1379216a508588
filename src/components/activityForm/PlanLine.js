import { useWatch } from 'react-hook-form';
import { VISIBILITIES } from '../../constants/visibilities';
import { formatClock, formatDayAndClock } from '../../utils/times';
import { AppText } from '../common/AppText';

/** When it is and who will see it, for someone who saves without scrolling down to those fields. */
export function PlanLine() {
    const [startAt, repeats, visibility] = useWatch({ name: ['startAt', 'repeats', 'visibility'] });
    const when = repeats ? `Weekly, ${formatClock(startAt)}` : formatDayAndClock(startAt);
    return (
        <AppText variant="caption" tone="quiet" center>
            {`${when} · ${VISIBILITIES[visibility].label}`}
        </AppText>
    );
}
