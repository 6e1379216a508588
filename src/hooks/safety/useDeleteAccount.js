import { deleteAccount } from '../../services/privacy';
import { useConfirm } from '../useConfirm';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import { useWrite } from '../useWrite';

const QUESTION = {
    title: 'Delete your account?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep it',
    danger: true,
};

/** Gives `ask()`, which deletes the account once confirmed, and then clears the device. */
export function useDeleteAccount() {
    const confirm = useConfirm();
    const toast = useToast();
    const { endSession } = useSession();
    const { mutate, isPending } = useWrite({
        mutationFn: deleteAccount,
        async onSuccess() {
            await endSession();
            toast('Your account is deleted');
        },
    });

    async function ask() {
        if (await confirm(QUESTION)) mutate();
    }

    return { ask, isPending };
}
