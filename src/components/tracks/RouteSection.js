import { useDownloadTrack, useTrack } from '../../hooks/tracks/useTrack';
import { QueryView } from '../common/QueryView';
import { SectionCard } from '../common/SectionCard';
import { RoutePreview } from './RoutePreview';

export function RouteSection({ activity }) {
    const query = useTrack(activity);
    const download = useDownloadTrack(activity);
    const action = query.data?.outline.length > 0 && {
        label: 'Download GPX',
        loading: download.isPending,
        onPress: () => download.mutate(),
    };
    return (
        <SectionCard title="Route" icon="trail-sign-outline" action={action}>
            <QueryView query={query} skeleton="row" goneTitle="This route is no longer available">
                {(route) => <RoutePreview route={route} />}
            </QueryView>
        </SectionCard>
    );
}
