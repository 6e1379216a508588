import { threadKey } from '../../hooks/comments/useThread';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { useWrite } from '../../hooks/useWrite';
import { removeBlockedComments } from '../../services/comments';
import { plural } from '../../utils/words';
import { InlineNotice } from '../common/InlineNotice';

/** Lets a host remove, without reading them, the comments that a block hides from them. */
export function BlockedCommentsNotice({ activityId, count }) {
    const confirm = useConfirm();
    const toast = useToast();
    const comments = plural(count, 'comment');
    const removal = useWrite({
        mutationFn: removeBlockedComments,
        invalidates: [threadKey(activityId)],
        onSuccess: () => toast('Removed for everyone'),
    });

    async function remove() {
        const confirmed = await confirm({
            title: `Remove ${comments} for everyone?`,
            message: "This can't be undone.",
            confirmLabel: 'Remove',
            danger: true,
        });
        if (confirmed) removal.mutate(activityId);
    }

    return (
        <InlineNotice
            message={`Others can still read ${comments} that a block hides from you.`}
            action={{ label: 'Remove', onPress: remove }}
        />
    );
}
