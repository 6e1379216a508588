import { useFriendship } from '../../hooks/people/useFriendship';
import { VerdictPills } from '../common/VerdictPills';

const LABELS = { accept: 'Accept', decline: 'Decline' };

/** For a person who has asked to be friends. */
export function RequestAnswers({ person }) {
    const { write } = useFriendship(person);
    return <VerdictPills labels={LABELS} subject={person.displayName} write={write} />;
}
