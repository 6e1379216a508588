import { StyleSheet, View } from 'react-native';
import { useMarkRead } from '../../hooks/notifications/useMarkRead';
import { useUnreadCount } from '../../hooks/notifications/useInbox';
import { useAppTheme } from '../../hooks/useAppTheme';
import { PillButton } from '../common/PillButton';
import { UnderlinedTabs } from '../common/UnderlinedTabs';

export function InboxBar({ filter, onFilter }) {
    const { colors } = useAppTheme();
    const unreadCount = useUnreadCount();
    const markRead = useMarkRead();
    const tabs = [
        { value: 'all', label: 'All' },
        { value: 'unread', label: 'Unread', count: unreadCount },
    ];

    return (
        <View style={[styles.bar, { backgroundColor: colors.card }]}>
            <View style={styles.tabs}>
                <UnderlinedTabs tabs={tabs} value={filter} onChange={onFilter} />
            </View>
            <View style={[styles.action, { borderColor: colors.border }]}>
                <PillButton
                    small
                    variant="text"
                    label="Mark all read"
                    disabled={unreadCount === 0 || markRead.isPending}
                    onPress={() => markRead.mutate()}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'flex-end' },
    tabs: { flex: 1 },
    action: { maxWidth: '40%', borderBottomWidth: StyleSheet.hairlineWidth },
});
