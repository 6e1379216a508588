import { useOnline } from '../../hooks/useOnline';
import { EmptyNotice } from './EmptyNotice';
import { ErrorNotice } from './ErrorNotice';
import { Skeleton } from './Skeleton';

/** What stands in for a query with nothing to show: gone, offline, failed or still loading. */
export function QueryPlaceholder({
    query,
    skeleton,
    skeletonStyle,
    goneTitle = 'This is no longer available',
}) {
    const online = useOnline();
    if (query.error?.status === 404) {
        return (
            <EmptyNotice
                icon="eye-off-outline"
                title={goneTitle}
                message="It may have been removed, or it isn't shared with you."
            />
        );
    }
    if (!online) {
        return (
            <EmptyNotice
                icon="cloud-offline-outline"
                title="You're offline"
                message="This will load as soon as you're connected again."
            />
        );
    }
    if (query.isError && !query.isFetching) {
        return <ErrorNotice message={query.error.message} onRetry={query.refetch} />;
    }
    return <Skeleton shape={skeleton} style={skeletonStyle} />;
}
