import { useFriendRequests } from '../../hooks/people/usePeopleLists';
import { formatRequest } from '../../utils/people';
import { PagedList } from '../common/PagedList';
import { FriendButton } from './FriendButton';
import { PersonCard } from './PersonCard';

const EMPTY = {
    icon: 'paper-plane-outline',
    title: 'No requests waiting',
    message: 'Requests that you send stay here until they are accepted.',
};

const renderItem = ({ item }) => (
    <PersonCard
        person={item.person}
        subtitle={formatRequest(item)}
        right={<FriendButton small person={item.person} label="Withdraw" />}
    />
);

export function SentRequests({ emptyAction }) {
    return (
        <PagedList
            list={useFriendRequests('outgoing')}
            skeleton="row"
            empty={{ ...EMPTY, action: emptyAction }}
            renderItem={renderItem}
        />
    );
}
