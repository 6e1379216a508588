import { ActivityIndicator, FlatList, RefreshControl, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { hasShowableData } from '../../utils/queries';
import { EmptyNotice } from './EmptyNotice';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { InlineNotice } from './InlineNotice';
import { QueryPlaceholder } from './QueryPlaceholder';
import { StaleNotice } from './StaleNotice';

/**
 * A list from the server, in all its states. Other props, such as `renderItem`, go to `FlatList`.
 * @param {object} props
 * @param {object} props.list The result of `usePagedList`.
 * @param {object} props.empty EmptyNotice props.
 * @param {'card' | 'row'} [props.skeleton]
 * @param {React.ReactElement} [props.header] Scrolls with the rows, and shows in every state.
 * @param {boolean} [props.flush] No gutter or gaps, for rows that run from edge to edge.
 * @param {boolean} [props.underButton] Leaves room at the end for a FloatingButton.
 */
export function PagedList({
    list,
    empty,
    skeleton,
    header,
    flush = false,
    underButton = false,
    contentContainerStyle,
    ...rest
}) {
    const { colors } = useAppTheme();
    const refresh = usePullToRefresh(list.refetch);
    const loaded = hasShowableData(list);

    async function loadMore() {
        if (!list.hasNextPage || list.isFetchingNextPage || list.isFetchNextPageError) return;
        // Asking for a page cancels a refresh under way, so let that finish first.
        if (list.isRefetching) await list.refetch({ cancelRefetch: false });
        list.fetchNextPage({ cancelRefetch: false });
    }

    let footer = null;
    if (list.isFetchingNextPage) {
        footer = (
            <ActivityIndicator
                accessibilityLabel="Loading more"
                color={colors.brand}
                style={styles.inset}
            />
        );
    } else if (list.isFetchNextPageError) {
        footer = (
            <InlineNotice
                tone="warning"
                message="Couldn't load more."
                action={{ label: 'Retry', onPress: () => list.fetchNextPage() }}
                style={flush && styles.inset}
            />
        );
    }

    return (
        <>
            {loaded && <StaleNotice query={list} style={styles.stale} />}
            <FlatList
                data={loaded ? list.items : []}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    loaded ? (
                        <EmptyNotice {...empty} />
                    ) : (
                        <QueryPlaceholder
                            query={list}
                            skeleton={skeleton}
                            skeletonStyle={flush && styles.inset}
                        />
                    )
                }
                ListFooterComponent={footer}
                refreshControl={<RefreshControl {...refresh} />}
                onEndReached={loadMore}
                onEndReachedThreshold={1}
                windowSize={7}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                    styles.content,
                    !flush && styles.spaced,
                    underButton && styles.underButton,
                    contentContainerStyle,
                ]}
                {...rest}
            />
        </>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    spaced: { gap: spacing.md, padding: spacing.lg },
    underButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
    inset: { margin: spacing.lg },
    stale: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
