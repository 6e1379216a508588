import { InviteScreen } from '../../screens/participation/InviteScreen';
import { ParticipantsScreen } from '../../screens/participation/ParticipantsScreen';
import { RollCallScreen } from '../../screens/participation/RollCallScreen';
import { SubstitutesScreen } from '../../screens/participation/SubstitutesScreen';

const ofActivity = (name, component, path) => ({
    name,
    component,
    path: `activities/:activityId/${path}`,
});

export const screens = [
    ofActivity('Participants', ParticipantsScreen, 'participants'),
    ofActivity('Invite', InviteScreen, 'invite'),
    ofActivity('Substitutes', SubstitutesScreen, 'substitutes'),
    ofActivity('RollCall', RollCallScreen, 'roll-call'),
];
