import { FloatingButton } from '../../components/common/FloatingButton';
import { Screen } from '../../components/common/Screen';
import { UnderlinedTabs } from '../../components/common/UnderlinedTabs';
import { MyGroups } from '../../components/groups/MyGroups';
import { NearbyGroups } from '../../components/groups/NearbyGroups';

const TABS = [
    { value: 'mine', label: 'My groups' },
    { value: 'discover', label: 'Discover' },
];

export function GroupsScreen({ navigation, route }) {
    const tab = route.params?.tab === 'discover' ? 'discover' : 'mine';
    const showTab = (next) => navigation.setParams({ tab: next });
    const create = () => navigation.navigate('CreateGroup');

    return (
        <Screen
            title="Groups"
            header={<UnderlinedTabs tabs={TABS} value={tab} onChange={showTab} />}
        >
            {tab === 'mine' ? (
                <MyGroups onDiscover={() => showTab('discover')} />
            ) : (
                <NearbyGroups onCreate={create} />
            )}
            <FloatingButton label="Create group" onPress={create} />
        </Screen>
    );
}
