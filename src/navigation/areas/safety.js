import { DeleteAccountScreen } from '../../screens/safety/DeleteAccountScreen';
import { ReportScreen } from '../../screens/safety/ReportScreen';

export const screens = [
    { name: 'Report', component: ReportScreen },
    { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'profile/delete' },
];
