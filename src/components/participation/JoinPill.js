import { phaseOf } from '@turnout/rules/activities.js';
import { StyleSheet } from 'react-native';
import { describeMyPlace } from '../../utils/participation';
import { FactPill } from '../common/FactPill';
import { PillButton } from '../common/PillButton';

const PHASES = {
    started: { label: 'Started', icon: 'pulse' },
    completed: { label: 'Finished', icon: 'flag' },
    cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'error' },
};
const HOSTING = { label: 'Hosting', icon: 'star', tone: 'info' };

/** JoinButton's face on a card. `action` is PillButton props, or false where they cannot join. */
export function JoinPill({ activity, isHost, action }) {
    const phase = PHASES[phaseOf(activity, new Date())];
    if (action && !phase) return <PillButton small style={styles.join} {...action} />;

    const { label, icon, tone } = phase ?? (isHost ? HOSTING : describeMyPlace(activity));
    return <FactPill label={label} icon={icon} tone={tone} style={styles.state} />;
}

const styles = StyleSheet.create({
    state: { alignSelf: 'center', minHeight: 32, paddingHorizontal: 12 },
    join: { minWidth: 84 },
});
