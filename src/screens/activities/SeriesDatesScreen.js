import { ActivityList } from '../../components/activities/ActivityList';
import { Screen } from '../../components/common/Screen';
import { useSeriesDates } from '../../hooks/activities/useSeriesDates';

const EMPTY = {
    icon: 'calendar-outline',
    title: 'No more dates',
    message: 'New ones will show here if the host extends the series.',
};

export function SeriesDatesScreen({ route }) {
    const dates = useSeriesDates(route.params.seriesId);
    return (
        <Screen title="All dates">
            <ActivityList list={dates} empty={EMPTY} />
        </Screen>
    );
}
