import { useMyGroups } from '../../hooks/groups/useMyGroups';
import { PagedList } from '../common/PagedList';
import { GroupCard } from './GroupCard';

export function MyGroups({ onDiscover }) {
    return (
        <PagedList
            underButton
            list={useMyGroups()}
            renderItem={({ item }) => <GroupCard group={item} />}
            empty={{
                icon: 'people-outline',
                title: 'No groups yet',
                message: 'Join a club or a local crew to hear about everything that it plans.',
                action: { label: 'Find a group', onPress: onDiscover },
            }}
        />
    );
}
