import { CreateGroupScreen } from '../../screens/groups/CreateGroupScreen';
import { EditGroupScreen } from '../../screens/groups/EditGroupScreen';
import { GroupMembersScreen } from '../../screens/groups/GroupMembersScreen';
import { GroupScreen } from '../../screens/groups/GroupScreen';
import { GroupSettingsScreen } from '../../screens/groups/GroupSettingsScreen';
import { GroupsScreen } from '../../screens/groups/GroupsScreen';
import { ModerationQueueScreen } from '../../screens/groups/ModerationQueueScreen';
import { TransferGroupScreen } from '../../screens/groups/TransferGroupScreen';

export const tab = { name: 'Groups', component: GroupsScreen, path: 'groups', icon: 'people' };

export const screens = [
    { name: 'Group', component: GroupScreen, path: 'groups/:groupId' },
    { name: 'GroupMembers', component: GroupMembersScreen, path: 'groups/:groupId/members' },
    { name: 'GroupSettings', component: GroupSettingsScreen, path: 'groups/:groupId/settings' },
    { name: 'EditGroup', component: EditGroupScreen, path: 'groups/:groupId/edit' },
    { name: 'TransferGroup', component: TransferGroupScreen, path: 'groups/:groupId/transfer' },
    { name: 'ModerationQueue', component: ModerationQueueScreen, path: 'groups/:groupId/queue' },
    {
        name: 'CreateGroup',
        component: CreateGroupScreen,
        path: 'groups/new',
        options: { animation: 'slide_from_bottom' },
    },
];
