import { useUnblock } from '../../hooks/people/useBlocking';
import { PersonRow } from '../common/PersonRow';
import { PillButton } from '../common/PillButton';

export function BlockedPerson({ person }) {
    const unblock = useUnblock(person);
    return (
        <PersonRow
            card
            person={person}
            right={
                <PillButton
                    small
                    variant="outlined"
                    label="Unblock"
                    spokenLabel={`Unblock: ${person.displayName}`}
                    loading={unblock.isPending}
                    onPress={() => unblock.ask()}
                />
            }
        />
    );
}
