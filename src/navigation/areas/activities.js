import { ActivityScreen } from '../../screens/activities/ActivityScreen';
import { CreateActivityScreen } from '../../screens/activities/CreateActivityScreen';
import { EditActivityScreen } from '../../screens/activities/EditActivityScreen';
import { SeriesDatesScreen } from '../../screens/activities/SeriesDatesScreen';

export const screens = [
    { name: 'Activity', component: ActivityScreen, path: 'activities/:activityId' },
    {
        name: 'CreateActivity',
        component: CreateActivityScreen,
        path: 'activities/new',
        options: { animation: 'slide_from_bottom' },
    },
    { name: 'EditActivity', component: EditActivityScreen, path: 'activities/:activityId/edit' },
    { name: 'SeriesDates', component: SeriesDatesScreen, path: 'series/:seriesId' },
];
