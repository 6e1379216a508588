import { PillButton } from '../common/PillButton';
import { PillRow } from '../common/PillRow';
import { HoldSeatButton } from './HoldSeatButton';

/** A host's footer: Hold a seat, beside another way to fill one. Other props go to that button. */
export function FillSeatsBar({ activity, ...button }) {
    return (
        <PillRow>
            <HoldSeatButton activity={activity} />
            <PillButton grow {...button} />
        </PillRow>
    );
}
