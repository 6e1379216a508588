import { InlineNotice } from '../common/InlineNotice';

/** Why a query has nothing to show yet, small enough to lie over a map. */
export function LoadNotice({ query, subject, loading = null }) {
    if (query.data) return null;
    if (query.isPaused) {
        return (
            <InlineNotice icon="cloud-offline-outline" message={`Reconnect to see ${subject}.`} />
        );
    }
    if (!query.isError) return loading;
    return (
        <InlineNotice
            tone="error"
            message={query.error.message}
            action={{ label: 'Retry', onPress: () => query.refetch() }}
        />
    );
}
