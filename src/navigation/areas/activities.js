import { ActivityScreen } from '../../screens/activities/ActivityScreen';
import { CreateActivityScreen } from '../../screens/activities/CreateActivityScreen';
import { EditActivityScreen } from '../../screens/activities/EditActivityScreen';
import { SeriesDatesScreen } from '../../screens/activities/SeriesDatesScreen';

const byActivity = ({ params }) => params.activityId;

export const screens = [
    {
        name: 'Activity',
        component: ActivityScreen,
        path: 'activities/:activityId',
        getId: byActivity,
    },
    {
        name: 'CreateActivity',
        component: CreateActivityScreen,
        path: 'activities/new',
        getId: ({ params }) => params?.groupId,
        options: { animation: 'slide_from_bottom' },
    },
    {
        name: 'EditActivity',
        component: EditActivityScreen,
        path: 'activities/:activityId/edit',
        getId: byActivity,
    },
    { name: 'SeriesDates', component: SeriesDatesScreen, path: 'series/:seriesId' },
];
