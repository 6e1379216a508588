import { StyleSheet } from 'react-native';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { SectionCard } from '../../components/common/SectionCard';
import { GroupView } from '../../components/groups/GroupView';
import { OwnerSettings } from '../../components/groups/OwnerSettings';
import { QueueRow } from '../../components/groups/QueueRow';
import { useGroup } from '../../hooks/groups/useGroup';

export function GroupSettingsScreen({ navigation, route }) {
    const { groupId } = route.params;
    const open = (screen) => () => navigation.navigate(screen, { groupId });

    return (
        <Screen title="Group settings">
            <GroupView
                scroll
                contentStyle={styles.content}
                audience="moderators"
                skeleton="row"
                query={useGroup(groupId)}
            >
                {(group) => (
                    <>
                        <SectionCard flush title={group.name}>
                            <MenuRow
                                icon="create-outline"
                                label="Edit group"
                                hint="Name, description, type and area"
                                onPress={open('EditGroup')}
                            />
                            <MenuRow
                                icon="people-outline"
                                label="Manage members"
                                hint={
                                    group.myRole === 'owner'
                                        ? 'Appoint moderators, remove people'
                                        : 'Find and remove people'
                                }
                                onPress={open('GroupMembers')}
                            />
                            <MenuRow
                                icon="link"
                                label="Invite link"
                                hint="Share it, or show its QR code"
                                onPress={open('ShareLink')}
                            />
                            <QueueRow group={group} />
                        </SectionCard>
                        {group.myRole === 'owner' && <OwnerSettings group={group} />}
                    </>
                )}
            </GroupView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});
