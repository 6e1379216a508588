import { useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { readNotificationSettings, changeNotificationSettings } from '../../services/notifications';
import { useWrite } from '../useWrite';
import { notificationKeys } from './notificationKeys';

const KEY = notificationKeys.settings;

/** A switch moves at once, and goes back if its change cannot be saved. */
export function useNotificationSettings() {
    const queryClient = useQueryClient();
    const query = useQuery({ queryKey: KEY, queryFn: readNotificationSettings });
    const { mutate } = useWrite({
        mutationKey: KEY,
        // One at a time, so that the last flip is the one that stays.
        scope: { id: 'notificationSettings' },
        mutationFn: changeNotificationSettings,
        async onSuccess(saved) {
            await queryClient.cancelQueries({ queryKey: KEY });
            queryClient.setQueryData(KEY, saved);
        },
    });
    const unsaved = useMutationState({
        filters: { mutationKey: KEY, status: 'pending' },
        select: ({ state }) => state.variables,
    });
    const settings = Object.assign({}, query.data, ...unsaved);

    return {
        query,
        isOn: (types) => types.some((type) => settings[type]),
        turn: (types, on) => mutate(Object.fromEntries(types.map((type) => [type, on]))),
    };
}
