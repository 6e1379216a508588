import { TRIM_M } from '@turnout/rules/tracks.js';
import { formatLength, formatElevation } from '../../utils/distances';
import { InlineNotice } from '../common/InlineNotice';
import { StatStrip } from '../common/StatStrip';
import { ElevationProfile } from './ElevationProfile';
import { RouteOutline } from './RouteOutline';

function trimNotice({ trimmedStart, trimmedEnd }) {
    const ends = [trimmedStart && 'first', trimmedEnd && 'last'].filter(Boolean).join(' and ');
    return (
        ends &&
        `The ${ends} ${formatLength(TRIM_M / 1000)} are left out, so that nobody's door is shown. The figures are for the whole route.`
    );
}

export function RoutePreview({ route }) {
    const { distanceM, ascentM, outline, profile } = route;
    const stats = [{ label: 'Distance', value: formatLength(distanceM / 1000) }];
    if (ascentM !== null) stats.push({ label: 'Climb', value: formatElevation(ascentM) });
    const notice = trimNotice(route);
    return (
        <>
            <StatStrip stats={stats} />
            {outline.length > 0 && <RouteOutline outline={outline} />}
            {profile.length > 1 && <ElevationProfile profile={profile} />}
            {notice ? <InlineNotice icon="eye-off-outline" message={notice} /> : null}
        </>
    );
}
