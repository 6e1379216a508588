import { isOpen, managesCohosts } from '@turnout/rules/seats.js';
import { dropParticipant, setCohost } from '../../services/participation';
import { useConfirm } from '../useConfirm';
import { useMe } from '../useMe';
import { useSeatWrite } from './useSeatWrite';

/** What the viewer may do to someone going or waiting, as the rows of a menu. */
export function useParticipantActions(activity, person) {
    const confirm = useConfirm();
    const isMe = useMe().id === person.id;
    const removal = useSeatWrite({ mutationFn: () => dropParticipant(activity.id, person.id) });
    const cohosting = useSeatWrite({
        mutationFn: (isCohost) => setCohost(activity.id, person.id, isCohost),
    });
    if (!activity.myRole || person.role === 'host' || !isOpen(activity, new Date())) return [];

    async function remove() {
        const confirmed = await confirm({
            title: `Remove ${person.displayName}?`,
            message: "They'll be told, and can't join this activity again.",
            confirmLabel: 'Remove',
            danger: true,
        });
        if (confirmed) removal.mutate();
    }

    const isCohost = person.role === 'cohost';
    const isSenior = managesCohosts(activity);
    return [
        isSenior &&
            !isCohost &&
            person.status === 'going' && {
                icon: 'star-outline',
                label: 'Make co-host',
                hint: 'They can edit, cancel, announce and manage people.',
                onPress: () => cohosting.mutate(true),
            },
        isCohost &&
            (isSenior || isMe) && {
                icon: 'star-half-outline',
                label: isMe ? 'Step down as co-host' : 'End co-hosting',
                onPress: () => cohosting.mutate(false),
            },
        !isMe &&
            (isSenior || !isCohost) && {
                icon: 'person-remove-outline',
                label: 'Remove participant',
                danger: true,
                onPress: remove,
            },
    ].filter(Boolean);
}
