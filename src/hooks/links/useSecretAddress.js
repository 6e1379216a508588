import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useWrite } from '../useWrite';

/** An address that opens without signing in: its `query`, and the writes `making` and `revoking`. */
export function useSecretAddress({ queryKey, read, make, revoke }) {
    const queryClient = useQueryClient();

    async function show({ url }) {
        // A read that began before the write would bring the old address back.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, { url });
    }

    return {
        query: useQuery({ queryKey, queryFn: read }),
        making: useWrite({ mutationFn: make, onSuccess: show }),
        revoking: useWrite({ mutationFn: revoke, onSuccess: () => show({ url: null }) }),
    };
}
