import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { useCommentActions } from '../../hooks/comments/useCommentActions';
import { useOpenProfile } from '../../hooks/people/useOpenProfile';
import { formatAge } from '../../utils/times';
import { ActionSheet } from '../common/ActionSheet';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { CommentBubble } from './CommentBubble';

/** One comment. Reply is for friends' comments, since only a friend can be mentioned. */
export function CommentRow({ activity, comment, highlighted = false, onReply }) {
    const { author } = comment;
    const openProfile = useOpenProfile();
    const actions = useCommentActions(activity, comment);
    const [menuOpen, setMenuOpen] = useState(false);
    const name = `${author.displayName}'s comment`;
    return (
        <View role="article" aria-current={highlighted} style={styles.row}>
            <Tappable
                label={`${author.displayName}'s profile`}
                onPress={() => openProfile(author)}
                style={styles.avatar}
            >
                <Avatar person={author} size={36} />
            </Tappable>
            <View style={styles.content}>
                <CommentBubble
                    comment={comment}
                    byHost={author.id === activity.hostId}
                    highlighted={highlighted}
                />
                <View style={styles.footer}>
                    <AppText variant="caption" tone="quiet">
                        {formatAge(comment.createdAt)}
                    </AppText>
                    {comment.authorIsFriend && (
                        <Tappable
                            label={`Reply to ${author.displayName}`}
                            onPress={() => onReply(author.handle)}
                            style={styles.action}
                        >
                            <AppText variant="tag" tone="quiet">
                                Reply
                            </AppText>
                        </Tappable>
                    )}
                    <Tappable
                        label={`Options for ${name}`}
                        onPress={() => setMenuOpen(true)}
                        style={styles.action}
                    >
                        <Icon name="ellipsis-horizontal" size={18} tone="quiet" />
                    </Tappable>
                </View>
            </View>
            <ActionSheet
                visible={menuOpen}
                onClose={() => setMenuOpen(false)}
                title={name}
                actions={actions}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    avatar: { width: TOUCH_TARGET, height: TOUCH_TARGET },
    content: { flex: 1 },
    footer: {
        marginTop: -spacing.sm,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        paddingLeft: spacing.md,
    },
    action: {
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
