import { freeHeldSeat, holdSeat } from '../../services/participation';
import { useConfirm } from '../useConfirm';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { useToast } from '../useToast';
import { useSeatWrite } from './useSeatWrite';

/** A mutation that takes `{ name }`. */
export function useHoldSeat(activityId, { onHeld }) {
    const toast = useToast();
    const mutationFn = useIdempotencyKey((body, key) => holdSeat(activityId, body, key));
    return useSeatWrite({
        mutationFn,
        onSuccess() {
            toast('Seat held');
            onHeld();
        },
    });
}

/** Gives a function that frees a held seat, once confirmed. */
export function useFreeSeat(activity) {
    const confirm = useConfirm();
    const write = useSeatWrite({ mutationFn: (seatId) => freeHeldSeat(activity.id, seatId) });

    return async (seat) => {
        const confirmed = await confirm({
            title: `Free the seat held for ${seat.name}?`,
            message: activity.waitingCount > 0 ? 'It goes to the first person waiting.' : undefined,
            confirmLabel: 'Free seat',
            danger: true,
        });
        if (confirmed) write.mutate(seat.id);
    };
}
