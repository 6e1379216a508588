import { isPast } from 'date-fns';
import { StyleSheet } from 'react-native';
import { useJoin } from '../../hooks/participation/useJoin';
import { useMe } from '../../hooks/useMe';
import { useOnline } from '../../hooks/useOnline';
import { FactPill } from '../common/FactPill';
import { PillButton } from '../common/PillButton';

const MY_STATES = {
    going: { label: 'Going', icon: 'checkmark-circle', tone: 'success' },
    waiting: { label: 'On the waitlist', icon: 'hourglass-outline', tone: 'warning' },
    requested: { label: 'Requested', icon: 'hourglass-outline', tone: 'warning' },
    removed: { label: 'Removed' },
};

/** What to show in place of Join, or null where the person can join. */
function stateOf(activity, myId) {
    if (activity.status === 'cancelled')
        return { label: 'Cancelled', icon: 'close-circle', tone: 'error' };
    if (activity.status === 'completed') return { label: 'Finished', icon: 'flag' };
    if (activity.hostId === myId) return { label: 'Hosting', icon: 'star', tone: 'info' };
    return MY_STATES[activity.myStatus] ?? (isPast(activity.startAt) ? { label: 'Started' } : null);
}

/** A card's pill: Join, or where the person stands. */
export function JoinButton({ activity }) {
    const me = useMe();
    const online = useOnline();
    const join = useJoin(activity.id);
    const state = stateOf(activity, me.id);
    if (state) return <FactPill {...state} style={styles.state} />;

    const label = activity.needsApproval ? 'Ask to join' : 'Join';
    return (
        <PillButton
            small
            label={activity.myStatus === 'invited' ? 'Accept invite' : label}
            loading={join.isPending}
            disabled={!online}
            onPress={() => join.mutate()}
            style={styles.join}
        />
    );
}

const styles = StyleSheet.create({
    state: { alignSelf: 'center', minHeight: 32, paddingHorizontal: 12 },
    join: { minWidth: 84 },
});
