import { useQuery } from '@tanstack/react-query';
import { resolveLink } from '../../services/links';

/** Asks where a link leads. `target` is never a cached answer, since links can be revoked. */
export function useLinkTarget(token) {
    const query = useQuery({
        queryKey: ['links', token],
        queryFn: () => resolveLink(token),
        gcTime: 0,
    });
    return { query, target: query.isFetchedAfterMount && query.isSuccess ? query.data : null };
}
