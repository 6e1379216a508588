import { DEFAULT_FILTERS } from '../../constants/feed';
import { useFeedFilters } from '../../hooks/feed/useFeedFilters';
import { useNearbyActivities } from '../../hooks/feed/useNearbyActivities';
import { ActivityList } from '../activities/ActivityList';
import { FeedFilters } from './FeedFilters';

/** What is coming up around the person, under the filters. */
export function NearbyActivities({ onCreate }) {
    const { sport, radius, date } = useFeedFilters().filters;
    const list = useNearbyActivities();
    const narrowed = sport !== null || date !== null || radius < DEFAULT_FILTERS.radius;

    function catchUpAtTop({ nativeEvent }) {
        if (nativeEvent.contentOffset.y < 1) list.catchUp();
    }

    return (
        <>
            <FeedFilters />
            <ActivityList
                // New filters start at the top of the list.
                key={`${sport} ${radius} ${date}`}
                underButton
                list={list}
                onScroll={catchUpAtTop}
                empty={{
                    icon: 'run-fast',
                    title: 'No activities nearby yet',
                    message: narrowed
                        ? 'Widen your filters, or post the one that you were looking for.'
                        : 'Post a run, a ride or a game, and people nearby can join you.',
                    action: { label: 'Create', icon: 'add', onPress: onCreate },
                }}
            />
        </>
    );
}
