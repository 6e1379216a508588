import { blockPerson, unblockPerson } from '../../services/blocks';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';
import { useWrite } from '../useWrite';
import { KEYS_OF_SIGHT } from './peopleKeys';

function useConfirmedChange(mutationFn, question, doneMessage) {
    const confirm = useConfirm();
    const toast = useToast();
    const write = useWrite({
        mutationFn,
        invalidates: KEYS_OF_SIGHT,
        onSuccess: () => toast(doneMessage),
    });

    async function ask(onSuccess) {
        if (await confirm(question)) write.mutate(undefined, { onSuccess });
    }

    return { ask, isPending: write.isPending };
}

/** Gives `ask(onSuccess)`, which blocks the person once confirmed. */
export function useBlock({ id, displayName }) {
    const question = {
        title: `Block ${displayName}?`,
        message:
            "You won't see each other on Turnout. Any friendship ends, along with your seats in each other's activities. They won't be told.",
        confirmLabel: 'Block',
        danger: true,
    };
    return useConfirmedChange(() => blockPerson(id), question, `${displayName} is blocked`);
}

export function useUnblock({ id, displayName }) {
    const question = {
        title: `Unblock ${displayName}?`,
        message: "You will see each other again. A friendship or seat that ended won't come back.",
        confirmLabel: 'Unblock',
    };
    return useConfirmedChange(() => unblockPerson(id), question, `${displayName} is unblocked`);
}
