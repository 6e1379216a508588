import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { describeNotification } from '../../utils/notifications';
import { formatAge } from '../../utils/times';
import { AppText } from '../common/AppText';
import { Tappable } from '../common/Tappable';
import { NotificationFace } from './NotificationFace';

export function NotificationRow({ notification, onOpen }) {
    const { colors } = useAppTheme();
    const { actor, read, createdAt } = notification;
    const { icon, phrases, detail } = describeNotification(notification);
    const age = formatAge(createdAt);
    const sentence = phrases.map(({ text }) => text).join('');

    return (
        <Tappable
            label={[!read && 'Unread', sentence, detail, age].filter(Boolean).join(', ')}
            onPress={() => onOpen(notification)}
            style={[
                styles.row,
                {
                    backgroundColor: read ? colors.card : colors.faintTint,
                    borderColor: colors.border,
                },
            ]}
        >
            <NotificationFace actor={actor} icon={icon} />
            <View style={styles.words}>
                <AppText variant="small">
                    {phrases.map(({ text, isName }, index) =>
                        isName ? (
                            <AppText key={index} variant="label">
                                {text}
                            </AppText>
                        ) : (
                            text
                        ),
                    )}
                </AppText>
                {detail && (
                    <AppText variant="small" tone="quiet" numberOfLines={2}>
                        {detail}
                    </AppText>
                )}
                <AppText variant="caption" tone={read ? 'quiet' : 'onTint'}>
                    {age}
                </AppText>
            </View>
            <View style={[styles.dot, !read && { backgroundColor: colors.brand }]} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    words: { flex: 1, gap: 2, justifyContent: 'center' },
    dot: { width: 8, height: 8, alignSelf: 'center', borderRadius: radius.pill },
});
