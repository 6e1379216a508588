import { useNavigation } from '@react-navigation/native';
import { isModerator } from '@turnout/rules/groups.js';
import { StyleSheet } from 'react-native';
import { InlineNotice } from '../common/InlineNotice';
import { PillButton } from '../common/PillButton';
import { PillRow } from '../common/PillRow';
import { FirstSteps } from './FirstSteps';
import { GroupJoinButton } from './GroupJoinButton';

const OUTSIDER_NOTICES = {
    requested: {
        icon: 'time-outline',
        message: "You asked to join. We'll tell you when you're in.",
    },
    removed: {
        tone: 'neutral',
        message: 'You were removed from this group. You can ask to come back.',
    },
};

/** The main actions of a group's page: joining for an outsider, posting and inviting after that. */
export function GroupActions({ group }) {
    const navigation = useNavigation();
    const post = () => navigation.navigate('CreateActivity', { groupId: group.id });
    const invite = () => navigation.navigate('ShareLink', { groupId: group.id });

    if (!group.myRole) {
        return (
            <>
                {group.myStatus && <InlineNotice {...OUTSIDER_NOTICES[group.myStatus]} />}
                <GroupJoinButton wide group={group} />
            </>
        );
    }
    if (group.memberCount === 1) {
        return (
            <FirstSteps hasPosted={group.nextActivity !== null} onPost={post} onInvite={invite} />
        );
    }
    return (
        <PillRow>
            <PillButton icon="add" label="Post an activity" onPress={post} style={styles.action} />
            {isModerator(group) && (
                <PillButton
                    variant="outlined"
                    icon="link"
                    label="Invite"
                    onPress={invite}
                    style={styles.action}
                />
            )}
        </PillRow>
    );
}

const styles = StyleSheet.create({
    action: { flexGrow: 1 },
});
