import { useOnline } from '../../hooks/useOnline';
import { InlineNotice } from './InlineNotice';

/** Offers Retry when a query failed to refresh what is on screen. Offline, the banner says enough. */
export function StaleNotice({ query, style }) {
    const online = useOnline();
    if (!online || !query.isRefetchError || query.isFetching) return null;
    return (
        <InlineNotice
            tone="warning"
            message="Couldn't refresh. This may be out of date."
            action={{ label: 'Retry', onPress: () => query.refetch() }}
            style={style}
        />
    );
}
