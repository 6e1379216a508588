import { useState } from 'react';
import { useGroupList } from '../../hooks/groups/useGroupList';
import { useDebounced } from '../../hooks/useDebounced';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';

/** A group's members under a search field, each drawn by `Row`. */
export function MemberList({ group, Row }) {
    const [typed, setTyped] = useState('');
    const members = useGroupList(group.id, 'members', { q: useDebounced(typed.trim()) });
    return (
        <PagedList
            list={members}
            skeleton="row"
            header={<SearchField label="Search members" value={typed} onChangeText={setTyped} />}
            renderItem={({ item }) => <Row group={group} member={item} />}
            empty={{
                icon: 'search-outline',
                title: 'No member by that name',
                message: 'Try part of their name or handle.',
            }}
        />
    );
}
