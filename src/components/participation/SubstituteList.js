import { useNavigation } from '@react-navigation/native';
import { isFull } from '@turnout/rules/activities.js';
import { usePeopleOf } from '../../hooks/participation/usePeopleOf';
import { formatDayAndClock } from '../../utils/times';
import { plural } from '../../utils/words';
import { InlineNotice } from '../common/InlineNotice';
import { PagedList } from '../common/PagedList';
import { InviteRow } from './InviteRow';

function describeRoom(activity) {
    const { title, capacity, goingCount, startAt } = activity;
    if (isFull(activity)) return { tone: 'success', message: `“${title}” is full.` };
    const room = capacity === null ? 'Room for more' : plural(capacity - goingCount, 'free seat');
    return { message: `${room} in “${title}”. ${formatDayAndClock(startAt)}.` };
}

function reasonFor({ timesTogether }) {
    if (timesTogether === 0) return 'Friend who likes this sport';
    return `Out together ${timesTogether === 1 ? 'once' : `${timesTogether} times`}`;
}

export function SubstituteList({ activity }) {
    const navigation = useNavigation();
    const list = usePeopleOf(activity.id, 'substitutes');
    const params = { activityId: activity.id };
    return (
        <PagedList
            list={list}
            skeleton="row"
            header={
                <InlineNotice
                    {...describeRoom(activity)}
                    action={{
                        label: 'View',
                        onPress: () => navigation.navigate('Activity', params),
                    }}
                />
            }
            empty={{
                icon: 'swap-horizontal',
                title: 'Nobody to suggest',
                message: 'Past partners and friends who like this sport show up here.',
                action: {
                    label: 'Invite friends',
                    onPress: () => navigation.navigate('Invite', params),
                },
            }}
            renderItem={({ item }) => (
                <InviteRow activityId={activity.id} person={item} note={reasonFor(item)} />
            )}
        />
    );
}
