import { useQueryClient } from '@tanstack/react-query';
import { changeProfile } from '../../services/account';
import { withUploadedPhotos } from '../../services/pickedPhotos';
import { queryKeys } from '../../services/queryKeys';
import { useWrite } from '../useWrite';

/** Saves a form of ProfileFields, whose `home` is one point. */
export function useSaveProfile(form) {
    const queryClient = useQueryClient();
    return useWrite({
        mutationFn: withUploadedPhotos(({ home, ...profile }) =>
            changeProfile({ ...profile, homeLat: home.lat, homeLng: home.lng }),
        ),
        form,
        fieldOfCode: { handle_taken: 'handle' },
        invalidates: [
            queryKeys.activityLists,
            queryKeys.activities,
            queryKeys.people,
            queryKeys.groups,
        ],
        async onSuccess(me) {
            // A read that set off before the save would bring the old profile back.
            await queryClient.cancelQueries({ queryKey: queryKeys.me, exact: true });
            queryClient.setQueryData(queryKeys.me, me);
        },
    });
}
