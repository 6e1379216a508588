import { otherPerson } from '@turnout/rules/friends.js';
import { hiddenItem, hideTarget } from '@turnout/rules/hides.js';
import { pageOf } from '@turnout/rules/paging.js';
import { person } from '@turnout/rules/people.js';
import { report, reportInput } from '@turnout/rules/reports.js';
import { friendshipOf } from './sight.js';
import { page } from './store.js';

function viewHide(store, hide) {
    const id = hide.targetId;
    const activity = store.activities.one({ id });
    const comment = store.comments.one({ id });
    return {
        ...hide,
        person: activity?.host ?? comment?.author ?? store.users.one({ id }),
        text: activity?.title ?? comment?.body ?? null,
        startAt: activity?.startAt ?? null,
    };
}

export const safetyRoutes = {
    'GET /blocks': {
        output: pageOf(person),
        answer: ({ store, me }) =>
            page(
                store.users
                    .all()
                    .filter(({ id }) => store.blocks.one({ blockerId: me.id, blockedId: id })),
            ),
    },
    'POST /blocks': {
        input: otherPerson,
        answer({ store, me, input: { userId } }) {
            store.blocks.ensure({ blockerId: me.id, blockedId: userId });
            store.friendships.remove({ id: friendshipOf(store, me.id, userId)?.id });
        },
    },
    'GET /hides': {
        output: pageOf(hiddenItem),
        answer: ({ store, me }) =>
            page(store.hides.all({ userId: me.id }).map((hide) => viewHide(store, hide))),
    },
    'POST /hides': {
        input: hideTarget,
        answer: ({ store, me, input }) => store.hides.ensure({ ...input, userId: me.id }),
    },
    'POST /reports': {
        status: 201,
        input: reportInput,
        output: report,
        answer: ({ store, me, input }) =>
            store.reports.add({ note: null, ...input, reporterId: me.id, status: 'open' }),
    },
};
