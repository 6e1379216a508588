import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { HiddenItem } from '../../components/people/HiddenItem';
import { useHiddenItems } from '../../hooks/people/usePeopleLists';

const EMPTY = {
    icon: 'eye-outline',
    title: 'Nothing is hidden',
    message: 'When you hide an activity, a person or a comment, you can bring it back here.',
};

const keyOf = ({ targetId }) => targetId;
const renderItem = ({ item }) => <HiddenItem item={item} />;

export function HiddenScreen() {
    const list = useHiddenItems();
    return (
        <Screen title="Hidden items">
            <PagedList
                list={list}
                skeleton="row"
                empty={EMPTY}
                keyExtractor={keyOf}
                renderItem={renderItem}
            />
        </Screen>
    );
}
