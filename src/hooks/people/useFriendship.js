import { useQueryClient } from '@tanstack/react-query';
import { answerFriendRequest, removeFriend, requestFriendship } from '../../services/friends';
import { queryKeys } from '../../services/queryKeys';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';
import { useWrite } from '../useWrite';
import { KEYS_OF_SIGHT, peopleKeys } from './peopleKeys';

const STEPS = {
    add: { send: ({ id }) => requestFriendship(id), leadsTo: 'outgoing' },
    accept: {
        send: ({ friendRequestId }) => answerFriendRequest(friendRequestId, 'accept'),
        leadsTo: 'friends',
    },
    decline: {
        send: ({ friendRequestId }) => answerFriendRequest(friendRequestId, 'decline'),
        leadsTo: 'none',
    },
    withdraw: {
        send: ({ id }) => removeFriend(id),
        leadsTo: 'none',
        question: (name) => ({
            title: `Withdraw your request to ${name}?`,
            confirmLabel: 'Withdraw',
        }),
    },
    unfriend: {
        send: ({ id }) => removeFriend(id),
        leadsTo: 'none',
        question: (name) => ({
            title: `Unfriend ${name}?`,
            message: "You will each lose any seat in the other's friends-only activities.",
            confirmLabel: 'Unfriend',
            danger: true,
        }),
    },
};

function storeFriendStatus(queryClient, userId, friendStatus) {
    const update = (person) => (person?.id === userId ? { ...person, friendStatus } : person);
    const updatePage = (page) => ({ ...page, items: page.items.map(update) });

    queryClient.setQueryData(queryKeys.person(userId), update);
    for (const queryKey of [peopleKeys.search, peopleKeys.suggestions]) {
        queryClient.setQueriesData(
            { queryKey },
            (list) => list && { ...list, pages: list.pages.map(updatePage) },
        );
    }
}

/** Gives the `write` for a name in STEPS, and `take(step)`, which asks its question first. */
export function useFriendship(person) {
    const queryClient = useQueryClient();
    const confirm = useConfirm();
    const toast = useToast();
    const write = useWrite({
        async mutationFn(step) {
            const friendship = await STEPS[step].send(person);
            return friendship?.status === 'accepted' ? 'friends' : STEPS[step].leadsTo;
        },
        // A request reloads no suggestions: the next row would slide under the finger.
        invalidates: (friendStatus, step) =>
            friendStatus === 'friends' || step === 'unfriend'
                ? KEYS_OF_SIGHT
                : [peopleKeys.requests],
        onSuccess(friendStatus) {
            storeFriendStatus(queryClient, person.id, friendStatus);
            if (friendStatus === 'friends') toast(`You and ${person.displayName} are now friends`);
        },
        onError: () => queryClient.invalidateQueries({ queryKey: queryKeys.people }),
    });

    async function take(step) {
        const question = STEPS[step].question?.(person.displayName);
        if (!question || (await confirm(question))) write.mutate(step);
    }

    return { take, write };
}
