import { isFull } from '@turnout/rules/activities.js';
import { usePeopleOf } from '../../hooks/participation/usePeopleOf';
import { InlineNotice } from '../common/InlineNotice';
import { PagedList } from '../common/PagedList';
import { HeldSeatRows } from './HeldSeatRows';
import { JoinRequestCard } from './JoinRequestCard';
import { ParticipantRow } from './ParticipantRow';

const EMPTY = {
    going: {
        icon: 'people-outline',
        title: 'Nobody to show',
        message: 'People appear here as they join.',
    },
    waiting: {
        icon: 'hourglass-outline',
        title: 'Nobody is waiting',
        message: 'Once it is full, people can get in line for a seat.',
    },
    requested: {
        icon: 'hand-right-outline',
        title: 'No requests',
        message: "You'll be told when someone asks to join.",
    },
};

function headerFor(status, activity) {
    if (status === 'going' && activity.heldSeatCount > 0)
        return <HeldSeatRows activity={activity} />;
    if (status === 'waiting' && activity.waitingCount > 0) {
        return <InlineNotice message="The next free seat goes to the person at the top." />;
    }
    if (status === 'requested' && activity.hosting.requestCount > 0 && isFull(activity)) {
        return <InlineNotice message="It's full, so people you approve join the waitlist." />;
    }
    return null;
}

/** The people going, waiting or asking. Give it `status` as its key, so that rows never mix. */
export function ParticipantList({ activity, status }) {
    const list = usePeopleOf(activity.id, 'participants', {
        status,
        manage: activity.myRole !== null,
    });
    const Row = status === 'requested' ? JoinRequestCard : ParticipantRow;
    return (
        <PagedList
            list={list}
            skeleton="row"
            header={headerFor(status, activity)}
            empty={EMPTY[status]}
            renderItem={({ item }) => <Row activity={activity} person={item} />}
        />
    );
}
