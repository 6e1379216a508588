import { useState } from 'react';
import { useNearbyGroups } from '../../hooks/groups/useNearbyGroups';
import { useDebounced } from '../../hooks/useDebounced';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { GroupCard } from './GroupCard';

export function NearbyGroups({ onCreate }) {
    const [typed, setTyped] = useState('');
    const q = useDebounced(typed.trim());
    return (
        <PagedList
            underButton
            list={useNearbyGroups(q)}
            header={
                <SearchField label="Search groups nearby" value={typed} onChangeText={setTyped} />
            }
            renderItem={({ item }) => <GroupCard group={item} />}
            empty={{
                icon: q ? 'search-outline' : 'compass-outline',
                title: q ? 'No new group nearby matches' : 'No new groups nearby',
                message: 'Start your own, and people around you will find it here.',
                action: { label: 'Start a group', onPress: onCreate },
            }}
        />
    );
}
