import { useNavigation } from '@react-navigation/native';
import { useSeriesDates } from '../../hooks/activities/useSeriesDates';
import { describeSeries } from '../../utils/series';
import { AppText } from '../common/AppText';
import { SectionCard } from '../common/SectionCard';
import { DateStrip } from './DateStrip';
import { DateTile } from './DateTile';
import { ExtendButton } from './ExtendButton';

export function OtherDatesSection({ activity: { id, series, myRole } }) {
    const navigation = useNavigation();
    const dates = useSeriesDates(series.id);
    const isOver =
        dates.isSuccess &&
        !dates.hasNextPage &&
        dates.items.every(({ status }) => status !== 'scheduled');
    const seeAll = () => navigation.navigate('SeriesDates', { seriesId: series.id });

    function renderDate({ item }) {
        const current = item.id === id;
        return (
            <DateTile
                date={item.startAt}
                current={current}
                cancelled={item.status === 'cancelled'}
                onPress={
                    current
                        ? undefined
                        : () => navigation.replace('Activity', { activityId: item.id })
                }
            />
        );
    }

    return (
        <SectionCard
            title="Other dates"
            icon="repeat"
            action={{ label: 'See all', spokenLabel: 'See all dates', onPress: seeAll }}
        >
            <AppText variant="small" tone="quiet">
                {isOver ? 'No more dates are planned.' : describeSeries(series)}
            </AppText>
            {dates.items.length > 0 && <DateStrip data={dates.items} renderItem={renderDate} />}
            {myRole === 'host' && <ExtendButton series={series} />}
        </SectionCard>
    );
}
