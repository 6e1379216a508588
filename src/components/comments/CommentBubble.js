import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CommentText } from './CommentText';

export function CommentBubble({ comment, byHost, highlighted }) {
    const { colors } = useAppTheme();
    const resting = highlighted ? colors.faintTint : colors.field;
    const backgroundColor = comment.isAnnouncement ? colors.tint : resting;
    const borderColor = highlighted ? colors.brand : backgroundColor;
    return (
        <View style={[styles.bubble, { backgroundColor, borderColor }]}>
            {comment.isAnnouncement && (
                <View style={styles.line}>
                    <Icon name="megaphone" size={14} tone="onTint" />
                    <AppText variant="tag" tone="onTint">
                        Announcement
                    </AppText>
                </View>
            )}
            <View style={styles.line}>
                <AppText variant="label" numberOfLines={1} style={styles.name}>
                    {comment.author.displayName}
                </AppText>
                {byHost && (
                    <AppText variant="tag" tone="onTint">
                        Host
                    </AppText>
                )}
            </View>
            <CommentText comment={comment} />
        </View>
    );
}

const styles = StyleSheet.create({
    bubble: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: 2,
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderWidth: 2,
        borderRadius: 18,
        borderTopLeftRadius: spacing.xs,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    name: { flexShrink: 1 },
});
