import { useBlock } from '../../hooks/people/useBlocking';
import { MenuRow } from '../common/MenuRow';

export function BlockRow({ person, onBlocked }) {
    const block = useBlock(person);
    return (
        <MenuRow
            danger
            icon="ban-outline"
            label={`Block ${person.displayName}`}
            hint="You won't see each other on Turnout"
            right={null}
            disabled={block.isPending}
            onPress={() => block.ask(onBlocked)}
        />
    );
}
