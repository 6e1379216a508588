import { getLink, makeLink, revokeLink } from '../../services/links';
import { queryKeys } from '../../services/queryKeys';
import { useSecretAddress } from './useSecretAddress';

/** The link of `{ activityId }` or `{ groupId }`. */
export function useLink(target) {
    const { activityId, groupId } = target;
    const owner = activityId ? queryKeys.activity(activityId) : queryKeys.group(groupId);
    return useSecretAddress({
        queryKey: [...owner, 'link'],
        read: () => getLink(target),
        make: () => makeLink(target),
        revoke: () => revokeLink(target),
    });
}
