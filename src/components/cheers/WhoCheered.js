import { useWhoCheered } from '../../hooks/cheers/useCheers';
import { useMe } from '../../hooks/useMe';
import { PagedList } from '../common/PagedList';
import { PersonRow } from '../common/PersonRow';

export function WhoCheered({ activityId, onOpen }) {
    const me = useMe();
    const list = useWhoCheered(activityId);
    const nameOf = (target) => (target.id === me.id ? 'you' : target.displayName);
    return (
        <PagedList
            flush
            list={list}
            skeleton="row"
            empty={{ icon: 'hand-clap', title: 'No cheers to show' }}
            keyExtractor={({ userId, targetUserId }) => `${userId} ${targetUserId}`}
            renderItem={({ item }) => (
                <PersonRow
                    person={item}
                    subtitle={`Cheered ${item.target ? nameOf(item.target) : 'this activity'}`}
                    onPress={() => onOpen(item)}
                />
            )}
        />
    );
}
