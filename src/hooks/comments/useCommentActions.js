import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { removeComment } from '../../services/comments';
import { queryKeys } from '../../services/queryKeys';
import { useHide } from '../people/useHide';
import { useConfirm } from '../useConfirm';
import { useMe } from '../useMe';
import { useToast } from '../useToast';
import { useWrite } from '../useWrite';
import { threadKey } from './useThread';

const REMOVAL = {
    title: 'Remove this comment?',
    message: 'Nobody will see it again.',
    confirmLabel: 'Remove',
    danger: true,
};

/** What the viewer can do to a comment, as an ActionSheet's `actions`. */
export function useCommentActions(activity, { id, author, body }) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const toast = useToast();
    const hide = useHide();
    const isMine = author.id === useMe().id;
    const removal = useWrite({
        mutationFn: removeComment,
        invalidates: [threadKey(activity.id), queryKeys.groups],
        onSuccess: () => toast('Comment removed'),
    });

    return [
        {
            icon: 'copy-outline',
            label: 'Copy text',
            onPress: async () =>
                toast((await setStringAsync(body)) ? 'Copied' : "That couldn't be copied"),
        },
        !isMine && { icon: 'eye-off-outline', label: 'Hide', onPress: () => hide('comment', id) },
        !isMine && {
            icon: 'flag-outline',
            label: 'Report',
            onPress: () =>
                navigation.navigate('Report', {
                    targetType: 'comment',
                    targetId: id,
                    name: `${author.displayName}'s comment`,
                    person: author,
                }),
        },
        (isMine || activity.myRole) && {
            icon: 'trash-outline',
            label: 'Remove comment',
            danger: true,
            onPress: async () => (await confirm(REMOVAL)) && removal.mutate(id),
        },
    ];
}
