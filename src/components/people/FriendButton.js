import { useFriendship } from '../../hooks/people/useFriendship';
import { PillButton } from '../common/PillButton';

const BUTTONS = {
    none: {
        step: 'add',
        label: 'Add friend',
        shortLabel: 'Add',
        icon: 'person-add',
        variant: 'filled',
    },
    incoming: { step: 'accept', label: 'Accept', icon: 'checkmark', variant: 'filled' },
    outgoing: { step: 'withdraw', label: 'Requested', icon: 'time-outline', variant: 'neutral' },
    friends: { step: 'unfriend', label: 'Friends', icon: 'checkmark', variant: 'success' },
};

/** Shows where the viewer stands with a person, and takes the next step. */
export function FriendButton({ person, small = false, ...overrides }) {
    const { take, write } = useFriendship(person);
    const {
        step,
        label,
        shortLabel = label,
        icon,
        variant,
    } = { ...BUTTONS[person.friendStatus], ...overrides };
    return (
        <PillButton
            small={small}
            label={small ? shortLabel : label}
            spokenLabel={`${label}: ${person.displayName}`}
            icon={small ? undefined : icon}
            variant={variant}
            loading={write.isPending}
            onPress={() => take(step)}
        />
    );
}
