import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SectionCard } from '../../components/common/SectionCard';
import { SwitchRow } from '../../components/common/SwitchRow';
import { ReminderSwitch } from '../../components/notifications/ReminderSwitch';
import { SETTING_SECTIONS } from '../../constants/notificationSettings';
import { useNotificationSettings } from '../../hooks/notifications/useNotificationSettings';

export function NotificationSettingsScreen() {
    const { query, isOn, turn } = useNotificationSettings();
    return (
        <Screen title="Notification settings" scroll>
            <SectionCard flush title="On this phone" icon="alarm-outline">
                <ReminderSwitch />
            </SectionCard>
            <QueryView query={query} skeleton="row">
                {() =>
                    SETTING_SECTIONS.map(({ switches, ...section }) => (
                        <SectionCard key={section.title} flush {...section}>
                            {switches.map(({ types, ...words }) => (
                                <SwitchRow
                                    key={words.label}
                                    value={isOn(types)}
                                    onChange={(on) => turn(types, on)}
                                    {...words}
                                />
                            ))}
                        </SectionCard>
                    ))
                }
            </QueryView>
        </Screen>
    );
}
