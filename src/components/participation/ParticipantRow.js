import { useParticipantActions } from '../../hooks/participation/useParticipantActions';
import { describePart } from '../../utils/participation';
import { CheerButton } from '../cheers/CheerButton';
import { ManagedPersonRow } from '../common/ManagedPersonRow';

/** Someone going or waiting, with a menu for those who manage them. */
export function ParticipantRow({ activity, person }) {
    const actions = useParticipantActions(activity, person);
    return (
        <ManagedPersonRow
            person={person}
            note={describePart(person, activity)}
            actions={actions}
            accessory={
                person.status === 'going' && (
                    <CheerButton activityId={activity.id} person={person} />
                )
            }
        />
    );
}
