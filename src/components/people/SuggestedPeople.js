import { useSuggestedPeople } from '../../hooks/people/usePeopleLists';
import { PagedList } from '../common/PagedList';
import { FriendButton } from './FriendButton';
import { PersonCard } from './PersonCard';
import { SuggestionReasons } from './SuggestionReasons';

const EMPTY = {
    icon: 'compass-outline',
    title: 'No suggestions yet',
    message: 'People near your home area show up here as they join. Search for someone you know.',
};

const renderItem = ({ item }) => (
    <PersonCard person={item} right={<FriendButton small person={item} />}>
        <SuggestionReasons sharedSports={item.sharedSports} />
    </PersonCard>
);

export function SuggestedPeople() {
    return (
        <PagedList
            list={useSuggestedPeople()}
            skeleton="row"
            empty={EMPTY}
            renderItem={renderItem}
        />
    );
}
