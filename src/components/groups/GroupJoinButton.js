import { useMembership } from '../../hooks/groups/useMembership';
import { useOnline } from '../../hooks/useOnline';
import { PillButton } from '../common/PillButton';

/** For an outsider: Join, Request, or a request to withdraw. `wide` makes it a screen's main action. */
export function GroupJoinButton({ group, wide = false }) {
    const online = useOnline();
    const { join, withdraw } = useMembership(group);
    const requested = group.myStatus === 'requested';
    const write = requested ? withdraw : join;

    let label = wide ? 'Request to join' : 'Request';
    if (requested) label = wide ? 'Withdraw request' : 'Requested';
    else if (group.type === 'open' && group.myStatus !== 'removed')
        label = wide ? 'Join group' : 'Join';

    return (
        <PillButton
            wide={wide}
            small={!wide}
            variant={requested ? 'outlined' : 'filled'}
            label={label}
            loading={write.isPending}
            disabled={!online}
            onPress={() => write.run()}
        />
    );
}
