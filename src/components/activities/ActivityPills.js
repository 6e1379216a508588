import { PACE_LEVELS } from '../../constants/paceLevels';
import { VISIBILITIES } from '../../constants/visibilities';
import { describeDistance } from '../../utils/activityFacts';
import { formatClock, formatDayAndClock } from '../../utils/times';
import { FactPill } from '../common/FactPill';
import { PillRow } from '../common/PillRow';

/** When an activity is, how far away and how hard, and its audience where that is limited. */
export function ActivityPills({ activity, hideDay }) {
    const { startAt, distanceKm, paceText, visibility } = activity;
    const pace = PACE_LEVELS[activity.paceLevel];
    const audience = VISIBILITIES[visibility];
    return (
        <PillRow>
            <FactPill
                icon="time-outline"
                label={hideDay ? formatClock(startAt) : formatDayAndClock(startAt)}
            />
            {distanceKm !== null && (
                <FactPill icon="navigate-outline" label={describeDistance(activity)} />
            )}
            <FactPill
                icon={pace.icon}
                label={paceText ? `${pace.label} · ${paceText}` : pace.label}
            />
            {visibility !== 'public' && <FactPill icon={audience.icon} label={audience.label} />}
        </PillRow>
    );
}
