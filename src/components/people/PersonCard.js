import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { formatMutualFriends } from '../../utils/people';
import { PersonRow } from '../common/PersonRow';

/** A PersonRow on a card that opens the profile. Its note defaults to the mutual friends. */
export function PersonCard({ person, ...rest }) {
    const openProfile = useOpenProfile();
    return (
        <PersonRow
            card
            person={person}
            note={formatMutualFriends(person.mutualFriendCount)}
            onPress={() => openProfile(person)}
            {...rest}
        />
    );
}
