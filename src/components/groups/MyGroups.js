import { useMyGroups } from '../../hooks/groups/useMyGroups';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { PagedList } from '../common/PagedList';
import { GroupCard } from './GroupCard';

export function MyGroups({ onDiscover }) {
    const groups = useMyGroups();
    useRefetchOnReturn(groups);
    return (
        <PagedList
            underButton
            list={groups}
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
