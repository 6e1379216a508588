import { skipToken, useQuery } from '@tanstack/react-query';
import { shareFile } from '../../services/device/files';
import { pickGpx } from '../../services/device/gpxPicker';
import { queryKeys } from '../../services/queryKeys';
import { fetchGpx, fetchTrack, previewTrack, uploadTrack } from '../../services/tracks';
import { useWrite } from '../useWrite';

/** An activity's route, or the upload that a form has chosen in its place. */
export function useTrack(activity, { routeId, pin } = activity) {
    const query =
        routeId === activity?.routeId
            ? {
                  key: [...queryKeys.activity(activity.id), 'route'],
                  read: () => fetchTrack(activity.id),
              }
            : { key: ['routePreview', pin], read: () => previewTrack(routeId, pin) };
    return useQuery({
        queryKey: [...query.key, routeId],
        queryFn: routeId ? query.read : skipToken,
    });
}

/** Asks for a GPX file, uploads it, and hands on its id. */
export function useChooseTrack(onChosen) {
    return useWrite({
        silent: true,
        async mutationFn() {
            const file = await pickGpx();
            if (file) onChosen((await uploadTrack(file)).id);
        },
    });
}

export function useDownloadTrack({ id }) {
    return useWrite({
        mutationFn: async () =>
            shareFile({
                name: 'route.gpx',
                mimeType: 'application/gpx+xml',
                text: await fetchGpx(id),
            }),
    });
}
