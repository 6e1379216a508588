import { Linking } from 'react-native';
import { useReminderSetting } from '../../hooks/reminders/useReminderSetting';
import { useToast } from '../../hooks/useToast';
import { SwitchRow } from '../common/SwitchRow';

export function ReminderSwitch() {
    const { isOn = false, turn } = useReminderSetting();
    const toast = useToast();

    async function change(on) {
        if ((await turn(on)) === on) return;
        toast("Allow notifications for Turnout in your phone's settings.", {
            action: { label: 'Settings', onPress: () => Linking.openSettings() },
        });
    }

    return (
        <SwitchRow
            label="Reminders"
            hint="An hour before anything you're going to, even when Turnout is closed"
            value={isOn}
            onChange={change}
        />
    );
}
