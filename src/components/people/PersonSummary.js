import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useUnhide } from '../../hooks/people/useUnhide';
import { AppText } from '../common/AppText';
import { InlineNotice } from '../common/InlineNotice';
import { EditProfileButton } from './EditProfileButton';
import { FriendButton } from './FriendButton';
import { MutualFriends } from './MutualFriends';
import { ProfileCard } from './ProfileCard';
import { RequestAnswers } from './RequestAnswers';

const MAIN_ACTIONS = { self: EditProfileButton, incoming: RequestAnswers };

/** Everything on a profile above the activities that the person hosts. */
export function PersonSummary({ profile }) {
    const unhide = useUnhide();
    const { id, friendStatus, mutualFriends, mutualFriendCount } = profile;
    const MainAction = MAIN_ACTIONS[friendStatus] ?? FriendButton;
    const stats = [
        { label: profile.friendCount === 1 ? 'Friend' : 'Friends', value: profile.friendCount },
        friendStatus !== 'self' && { label: 'Mutual', value: mutualFriendCount },
        { label: 'Hosted', value: profile.hostedCount },
    ].filter(Boolean);

    return (
        <View style={styles.stack}>
            <ProfileCard person={profile} memberSince={profile.memberSince} stats={stats}>
                {friendStatus === 'incoming' && (
                    <AppText variant="label" tone="onTint" center>
                        Wants to be your friend
                    </AppText>
                )}
                <MainAction person={profile} />
            </ProfileCard>
            {profile.hidden && (
                <InlineNotice
                    icon="eye-off-outline"
                    message="You have hidden this person's activities and comments."
                    action={{
                        label: 'Unhide',
                        onPress: () => unhide.mutate({ targetType: 'user', targetId: id }),
                    }}
                />
            )}
            {mutualFriendCount > 0 && (
                <MutualFriends people={mutualFriends} count={mutualFriendCount} />
            )}
            <AppText role="heading" aria-level={2} variant="heading">
                Hosting
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: spacing.lg },
});
