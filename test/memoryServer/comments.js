import { cheerCounts } from '@turnout/rules/cheers.js';
import { comment, newComment, threadPage } from '@turnout/rules/comments.js';
import { mentionedHandles } from '@turnout/rules/mentions.js';
import { notify } from './notifications.js';
import { areFriends, findActivity, friendsOf, hasHidden, isBlocked } from './sight.js';
import { page } from './store.js';

const viewComment = ({ store, me }, row) => ({
    ...row,
    authorIsFriend: areFriends(store, me.id, row.authorId),
});

export const commentRoutes = {
    'GET /activities/:id/comments': {
        output: threadPage,
        answer(request) {
            const { store, me } = request;
            const items = store.comments
                .all({ activityId: findActivity(request).id })
                .filter(
                    ({ id, authorId }) =>
                        !isBlocked(store, me.id, authorId) && !hasHidden(store, me, id, authorId),
                )
                .map((row) => viewComment(request, row));
            return page(items.reverse(), {
                pinned: [],
                blockedCount: 0,
                hasNewer: false,
                newerFrom: null,
            });
        },
    },
    'POST /activities/:id/comments': {
        status: 201,
        input: newComment,
        output: comment,
        answer(request) {
            const { store, me, input } = request;
            const activity = findActivity(request);
            const handles = mentionedHandles(input.body);
            const mentioned = friendsOf(store, me.id).filter(({ handle }) =>
                handles.includes(handle),
            );
            const row = store.comments.add({
                ...input,
                activityId: activity.id,
                author: me,
                authorId: me.id,
                mentions: mentioned.map(({ id }) => id),
                mentionHandles: mentioned.map(({ handle }) => handle),
                hidden: false,
            });
            notify(store, mentioned, {
                type: 'mention',
                actor: me,
                activity,
                targetId: row.id,
                commentBody: row.body,
            });
            return viewComment(request, row);
        },
    },
    'GET /activities/:id/cheers/counts': { output: cheerCounts, answer: () => ({ counts: [] }) },
};
