import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { hasShowableData } from '../../utils/queries';
import { QueryPlaceholder } from './QueryPlaceholder';
import { StaleNotice } from './StaleNotice';

/**
 * Shows one thing from the server, or why it cannot be shown.
 * @param {object} props
 * @param {object} props.query A TanStack query result.
 * @param {(data: *) => React.ReactNode} props.children
 * @param {string} [props.goneTitle] For a 404, such as "This activity is no longer available".
 * @param {'card' | 'row'} [props.skeleton]
 * @param {boolean} [props.scroll] Scrolls the children in the gutter, with pull to refresh.
 */
export function QueryView({ query, goneTitle, skeleton, scroll = false, contentStyle, children }) {
    const refresh = usePullToRefresh(query.refetch);
    if (!hasShowableData(query)) {
        return (
            <QueryPlaceholder
                query={query}
                goneTitle={goneTitle}
                skeleton={skeleton}
                skeletonStyle={styles.gutter}
            />
        );
    }
    return (
        <>
            <StaleNotice query={query} style={styles.stale} />
            {scroll ? (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    refreshControl={<RefreshControl {...refresh} />}
                    contentContainerStyle={[styles.gutter, contentStyle]}
                >
                    {children(query.data)}
                </ScrollView>
            ) : (
                children(query.data)
            )}
        </>
    );
}

const styles = StyleSheet.create({
    gutter: { gap: spacing.lg, padding: spacing.lg },
    stale: { margin: spacing.sm },
});
