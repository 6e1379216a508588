import { invitePeople } from '../../services/participation';
import { useWrite } from '../useWrite';
import { peopleOfKey } from './usePeopleOf';

/** Invites one person. Their `status` reads 'invited' from the tap on. */
export function useInvite(activityId, person) {
    const write = useWrite({
        mutationFn: () => invitePeople(activityId, [person.id]),
        invalidates: ['invitees', 'substitutes'].map((list) => peopleOfKey(activityId, list)),
    });
    const sent = write.isPending || write.isSuccess;
    return { status: person.status ?? (sent ? 'invited' : null), invite: () => write.mutate() };
}
