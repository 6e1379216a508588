import { BlockedScreen } from '../../screens/people/BlockedScreen';
import { EditProfileScreen } from '../../screens/people/EditProfileScreen';
import { HiddenScreen } from '../../screens/people/HiddenScreen';
import { PeopleScreen } from '../../screens/people/PeopleScreen';
import { PersonScreen } from '../../screens/people/PersonScreen';
import { ProfileScreen } from '../../screens/people/ProfileScreen';
import { RecordScreen } from '../../screens/people/RecordScreen';

export const tab = { name: 'Profile', component: ProfileScreen, path: 'profile', icon: 'person' };

export const screens = [
    { name: 'People', component: PeopleScreen, path: 'people' },
    { name: 'Person', component: PersonScreen, path: 'people/:userId' },
    { name: 'EditProfile', component: EditProfileScreen, path: 'profile/edit' },
    { name: 'Record', component: RecordScreen, path: 'profile/record' },
    { name: 'Blocked', component: BlockedScreen, path: 'profile/blocked' },
    { name: 'Hidden', component: HiddenScreen, path: 'profile/hidden' },
];
