import { phaseOf } from '@turnout/rules/activities.js';
import { Pressable, StyleSheet } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { describeMyPlace } from '../../utils/participation';
import { FactPill } from '../common/FactPill';
import { PillButton } from '../common/PillButton';

const PHASES = {
    started: { label: 'Started', icon: 'pulse' },
    completed: { label: 'Finished', icon: 'flag' },
    cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'error' },
};
const OFFLINE = "You're offline";
const HOSTING = { label: 'Hosting', icon: 'star', tone: 'info' };

/** JoinButton's face on a card. `action` is PillButton props, or false where they cannot join. */
export function JoinPill({ activity, isHost, action }) {
    const toast = useToast();
    const phase = PHASES[phaseOf(activity, new Date())];
    if (action.disabled && !phase) {
        // A card has no room to say why its button is off, so a tap does.
        return (
            <Pressable accessible={false} tabIndex={-1} onPress={() => toast(OFFLINE)}>
                <PillButton
                    small
                    accessibilityHint={OFFLINE}
                    style={[styles.join, styles.off]}
                    {...action}
                />
            </Pressable>
        );
    }
    if (action && !phase) return <PillButton small style={styles.join} {...action} />;

    const { label, icon, tone } = phase ?? (isHost ? HOSTING : describeMyPlace(activity));
    return <FactPill label={label} icon={icon} tone={tone} style={styles.state} />;
}

const styles = StyleSheet.create({
    state: { alignSelf: 'center', minHeight: 32, paddingHorizontal: 12 },
    join: { minWidth: 84 },
    off: { pointerEvents: 'none' },
});
