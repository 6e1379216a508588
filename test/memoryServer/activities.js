import {
    activity as listedActivity,
    activityChanges,
    activityDetail,
    isFull,
    newActivity,
    PAST_START,
} from '@turnout/rules/activities.js';
import { feedQuery, originQuery, pins, plansQuery } from '@turnout/rules/feed.js';
import { haversineKm } from '@turnout/rules/geo.js';
import { pageOf } from '@turnout/rules/paging.js';
import { participant, participantsQuery } from '@turnout/rules/participation.js';
import { conflict, forbidden, invalid } from '../../server/http/errors.js';
import { notify } from './notifications.js';
import { findActivity, hasHidden, standingOf, visibleActivities } from './sight.js';
import { blank, page } from './store.js';

const BLANK = blank(activityDetail);
const HOSTING = { myRole: 'host', hosting: blank(activityDetail.shape.hosting.unwrap()) };

function viewActivity({ store, me, input }, activity) {
    const going = store.seats.all({ activity, status: 'going' });
    const origin = { lat: input?.lat ?? me.homeLat, lng: input?.lng ?? me.homeLng };
    return {
        ...BLANK,
        ...activity,
        groupName: store.groups.one({ id: activity.groupId })?.name ?? null,
        distanceKm: haversineKm(origin, activity),
        goingCount: going.length,
        goingPreview: going.slice(0, 3).map(({ user }) => user),
        myStatus: store.seats.one({ activity, user: me })?.status ?? null,
        hostStanding: standingOf(store, me, activity.host),
        ...(activity.host === me && HOSTING),
    };
}

const viewAll = (request, example) =>
    visibleActivities(request.store, request.me, example).map((row) => viewActivity(request, row));

function nearby(request) {
    const { sport, radius, date, tz = 'UTC' } = request.input;
    const dayOf = ({ startAt }) => startAt.toLocaleDateString('sv', { timeZone: tz });
    return viewAll(request, sport && { sport })
        .filter((activity) => activity.distanceKm <= radius && (!date || dayOf(activity) === date))
        .filter(({ id, hostId }) => !hasHidden(request.store, request.me, id, hostId));
}

function toRow({ startAt, ...fields }) {
    const now = new Date();
    if (new Date(startAt) <= now) throw invalid({ startAt: PAST_START });
    return { ...fields, ...(startAt && { startAt: new Date(startAt) }), updatedAt: now };
}

const listing = (input, list) => ({
    input,
    output: pageOf(listedActivity),
    answer: (request) => page(list(request)),
});

/** A route that makes a change to an activity, and answers with it. */
const changing = (change, input) => ({
    input,
    output: activityDetail,
    answer({ input, ...request }) {
        const activity = findActivity(request);
        change(activity, { ...request, input });
        return viewActivity(request, activity);
    },
});

function edit(activity, { me, input }) {
    if (activity.host !== me) throw forbidden('Only hosts can do this');
    Object.assign(activity, toRow(input));
}

function join(activity, { store, me }) {
    const seen = viewActivity({ store, me }, activity);
    if (seen.myStatus === 'going') return;
    if (isFull(seen)) throw conflict('full', 'Activity is full');
    store.seats.ensure({ activity, user: me }).status = 'going';
    notify(store, [activity.host], { type: 'join', actor: me, activity });
}

function leave(activity, { store, me }) {
    if (activity.host === me)
        throw conflict('host', 'The host cannot leave. Cancel the activity instead.');
    store.seats.ensure({ activity, user: me }).status = 'left';
}

export const activityRoutes = {
    'GET /activities': listing(feedQuery, nearby),
    'GET /activities/pins': {
        input: feedQuery,
        output: pins,
        answer(request) {
            const items = nearby(request).map((activity) => ({ ...activity, count: 1 }));
            return page(items, { total: items.length, cellDegrees: 0 });
        },
    },
    'GET /me/plans': listing(plansQuery, (request) =>
        viewAll(request).filter(
            ({ myStatus }) => myStatus === 'going' && request.input.when === 'upcoming',
        ),
    ),
    'GET /users/:hostId/activities': listing(originQuery, (request) =>
        viewAll(request, request.params),
    ),
    'GET /groups/:groupId/activities': listing(originQuery, (request) =>
        viewAll(request, request.params),
    ),
    'POST /activities': {
        status: 201,
        input: newActivity,
        output: activityDetail,
        answer({ store, me, input }) {
            const activity = store.activities.add({
                ...toRow(input),
                host: me,
                hostId: me.id,
                status: 'scheduled',
            });
            join(activity, { store, me });
            return viewActivity({ store, me }, activity);
        },
    },
    'GET /activities/:id': {
        input: originQuery,
        output: activityDetail,
        answer: (request) => viewActivity(request, findActivity(request)),
    },
    'PATCH /activities/:id': changing(edit, activityChanges),
    'POST /activities/:id/join': changing(join),
    'POST /activities/:id/leave': changing(leave),
    'GET /activities/:id/participants': {
        input: participantsQuery,
        output: pageOf(participant),
        answer(request) {
            const activity = findActivity(request);
            const seats = request.store.seats.all({
                activity,
                status: request.input.status ?? 'going',
            });
            return page(
                seats.map(({ user, status, createdAt }) => ({
                    ...blank(participant),
                    ...user,
                    status,
                    joinedAt: createdAt,
                    role: user === activity.host ? 'host' : null,
                })),
            );
        },
    },
};
