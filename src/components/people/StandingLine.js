import { formatStanding } from '../../utils/people';
import { AppText } from '../common/AppText';

/** How long someone has been a member, what they have hosted, and the friends in common. */
export function StandingLine({ standing }) {
    return (
        <AppText variant="caption" tone="quiet">
            {formatStanding(standing)}
        </AppText>
    );
}
