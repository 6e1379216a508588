import { useState } from 'react';
import { useAppTheme } from './useAppTheme';
import { useOnline } from './useOnline';

/** Props for a `RefreshControl` that spins for a pull only, never for a background refetch. */
export function usePullToRefresh(refetch) {
    const { colors } = useAppTheme();
    const online = useOnline();
    const [pulled, setPulled] = useState(false);
    return {
        // Offline, a refetch waits for the network, and would spin until then.
        refreshing: pulled && online,
        async onRefresh() {
            setPulled(true);
            await refetch();
            setPulled(false);
        },
        tintColor: colors.brand,
        colors: [colors.brand],
        progressBackgroundColor: colors.card,
    };
}
