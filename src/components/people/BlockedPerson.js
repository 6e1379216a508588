import { useNavigation } from '@react-navigation/native';
import { useUnblock } from '../../hooks/people/useBlocking';
import { PersonRow } from '../common/PersonRow';
import { PillButton } from '../common/PillButton';

export function BlockedPerson({ person }) {
    const navigation = useNavigation();
    const unblock = useUnblock(person);
    const target = { targetType: 'user', targetId: person.id, name: person.displayName };
    return (
        <PersonRow card person={person}>
            <PillButton
                small
                grow
                variant="outlined"
                label="Unblock"
                spokenLabel={`Unblock: ${person.displayName}`}
                loading={unblock.isPending}
                onPress={() => unblock.ask()}
            />
            <PillButton
                small
                grow
                variant="neutral"
                label="Report"
                spokenLabel={`Report: ${person.displayName}`}
                onPress={() => navigation.navigate('Report', { ...target, isBlocked: true })}
            />
        </PersonRow>
    );
}
