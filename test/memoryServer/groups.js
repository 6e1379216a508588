import { haversineKm } from '@turnout/rules/geo.js';
import {
    group as listedGroup,
    groupDetail,
    groupMember,
    nearbyGroup,
    newGroup,
    queueItem,
    queueQuery,
    showsMembers,
} from '@turnout/rules/groups.js';
import { pageOf } from '@turnout/rules/paging.js';
import { forbidden, found } from '../../server/http/errors.js';
import { standingOf, visibleActivities } from './sight.js';
import { blank, page } from './store.js';

const BLANK = blank(groupDetail);

const findGroup = ({ store, params }) => found(store.groups.one({ id: params.id }));

function viewGroup({ store, me }, group) {
    const having = (status) => store.members.all({ groupId: group.id, status });
    const mine = store.members.one({ groupId: group.id, user: me });
    const upcoming = visibleActivities(store, me, { groupId: group.id });
    const shown = showsMembers({ ...group, myStatus: mine?.status }) ? having('active') : [];
    return {
        ...BLANK,
        ...group,
        memberCount: having('active').length,
        memberPreview: shown.map(({ user }) => user),
        nextActivity: upcoming[0] ?? null,
        hostsUpcoming: upcoming.some(({ host }) => host === me),
        distanceKm: haversineKm({ lat: me.homeLat, lng: me.homeLng }, group),
        ...(mine && { myStatus: mine.status, myRole: mine.status === 'active' ? mine.role : null }),
        ...(group.ownerId === me.id && {
            requestCount: having('requested').length,
            reportedCount: 0,
        }),
    };
}

function joinRequests(request) {
    const { id, ownerId } = findGroup(request);
    if (ownerId !== request.me.id) throw forbidden('Only the owner and moderators can do this');
    return request.store.members.all({ groupId: id, status: 'requested' });
}

const listGroups = (schema, isListed) => ({
    output: pageOf(schema),
    answer: (request) =>
        page(
            request.store.groups
                .all()
                .map((group) => viewGroup(request, group))
                .filter(isListed),
        ),
});

export const groupRoutes = {
    'GET /groups': listGroups(listedGroup, ({ myStatus }) => myStatus),
    'GET /groups/discover': listGroups(nearbyGroup, ({ myStatus }) => !myStatus),
    'POST /groups': {
        status: 201,
        input: newGroup,
        output: groupDetail,
        answer({ store, me, input }) {
            const group = store.groups.add({ ...input, ownerId: me.id });
            store.members.add({ groupId: group.id, user: me, role: 'owner', status: 'active' });
            return viewGroup({ store, me }, group);
        },
    },
    'GET /groups/:id': {
        output: groupDetail,
        answer: (request) => viewGroup(request, findGroup(request)),
    },
    'POST /groups/:id/join': {
        output: groupDetail,
        answer(request) {
            const group = findGroup(request);
            const status = group.type === 'open' ? 'active' : 'requested';
            request.store.members.ensure(
                { groupId: group.id, user: request.me },
                { role: 'member', status },
            );
            return viewGroup(request, group);
        },
    },
    'GET /groups/:id/members': {
        output: pageOf(groupMember),
        answer: (request) =>
            page(
                request.store.members
                    .all({ groupId: findGroup(request).id, status: 'active' })
                    .map((member) => ({ ...member, ...member.user, joinedAt: member.createdAt })),
            ),
    },
    'GET /groups/:id/moderation': {
        input: queueQuery,
        output: pageOf(queueItem),
        answer(request) {
            const items = joinRequests(request).map(({ user, createdAt }) => ({
                ...user,
                kind: 'request',
                waitingSince: createdAt,
                wasRemoved: false,
                standing: standingOf(request.store, request.me, user),
            }));
            return page(request.input.kind === 'comment' ? [] : items);
        },
    },
    'POST /groups/:id/members/:userId/approve': {
        answer(request) {
            found(
                joinRequests(request).find(({ user }) => user.id === request.params.userId),
            ).status = 'active';
        },
    },
};
