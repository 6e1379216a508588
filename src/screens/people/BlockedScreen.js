import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { BlockedPerson } from '../../components/people/BlockedPerson';
import { useBlockedPeople } from '../../hooks/people/usePeopleLists';

const EMPTY = {
    icon: 'shield-checkmark-outline',
    title: 'Nobody is blocked',
    message: "Block someone from their profile, and you won't see each other on Turnout.",
};

const renderItem = ({ item }) => <BlockedPerson person={item} />;

export function BlockedScreen() {
    const list = useBlockedPeople();
    return (
        <Screen title="Blocked list">
            <PagedList list={list} skeleton="row" empty={EMPTY} renderItem={renderItem} />
        </Screen>
    );
}
