import { useFriends } from '../../hooks/people/usePeopleLists';
import { PagedList } from '../common/PagedList';
import { PersonCard } from './PersonCard';

const EMPTY = {
    icon: 'people-outline',
    title: 'No friends yet',
    message: 'Add friends to see their friends-only activities and invite them to yours.',
};

const renderItem = ({ item }) => <PersonCard person={item} />;

export function FriendList({ emptyAction }) {
    return (
        <PagedList
            list={useFriends()}
            skeleton="row"
            empty={{ ...EMPTY, action: emptyAction }}
            renderItem={renderItem}
        />
    );
}
