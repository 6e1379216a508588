import { isFull } from '@turnout/rules/activities.js';
import { newHeldSeat, PARTICIPATION_LIMITS } from '@turnout/rules/participation.js';
import { useState } from 'react';
import { useHoldSeat } from '../../hooks/participation/useHeldSeats';
import { PillButton } from '../common/PillButton';
import { OneFieldSheet } from './OneFieldSheet';

const NAME_FIELD = {
    name: 'name',
    label: 'Name',
    hint: "For someone who isn't on Turnout. Only hosts see the name.",
    limit: PARTICIPATION_LIMITS.heldSeatName.max,
    autoCapitalize: 'words',
    autoFocus: true,
    enterKeyHint: 'done',
};

export function HoldSeatButton({ activity }) {
    const [naming, setNaming] = useState(false);
    const close = () => setNaming(false);
    const hold = useHoldSeat(activity.id, { onHeld: close });
    return (
        <>
            <PillButton
                grow
                variant="outlined"
                label="Hold a seat"
                disabled={isFull(activity)}
                onPress={() => setNaming(true)}
            />
            {naming && (
                <OneFieldSheet
                    title="Hold a seat"
                    schema={newHeldSeat}
                    field={NAME_FIELD}
                    button={{ label: 'Hold seat', loading: hold.isPending }}
                    onSubmit={hold.mutate}
                    onClose={close}
                />
            )}
        </>
    );
}
