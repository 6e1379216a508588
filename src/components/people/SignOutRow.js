import { useConfirm } from '../../hooks/useConfirm';
import { useSession } from '../../hooks/useSession';
import { MenuRow } from '../common/MenuRow';

const QUESTION = {
    title: 'Sign out?',
    message: 'Drafts and reminders on this device will be cleared.',
    confirmLabel: 'Sign out',
};

export function SignOutRow() {
    const confirm = useConfirm();
    const { signOut } = useSession();

    async function askToSignOut() {
        if (await confirm(QUESTION)) signOut();
    }

    return <MenuRow icon="log-out-outline" label="Sign out" right={null} onPress={askToSignOut} />;
}
