import { usePeopleSearch } from '../../hooks/people/usePeopleLists';
import { useDebounced } from '../../hooks/useDebounced';
import { PagedList } from '../common/PagedList';
import { FriendButton } from './FriendButton';
import { PersonCard } from './PersonCard';

const EMPTY = {
    icon: 'search-outline',
    title: 'No people found',
    message: 'Check the spelling, or try their handle.',
};

const renderItem = ({ item }) => (
    <PersonCard person={item} right={<FriendButton small person={item} />} />
);

export function SearchResults({ text }) {
    const list = usePeopleSearch(useDebounced(text));
    return (
        <PagedList
            list={list}
            skeleton="row"
            empty={EMPTY}
            renderItem={renderItem}
            keyboardDismissMode="on-drag"
        />
    );
}
