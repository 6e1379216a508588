import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { FeedFilters } from '../../components/feed/FeedFilters';
import { MapOverlay } from '../../components/map/MapOverlay';
import { MapSurface } from '../../components/map/MapSurface';
import { SpotCard } from '../../components/map/SpotCard';
import { SpotSheet } from '../../components/map/SpotSheet';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { useOrigin } from '../../hooks/map/useOrigin';
import { usePins } from '../../hooks/map/usePins';
import { useSelectedSpot } from '../../hooks/map/useSelectedSpot';
import { useDeferredFocus } from '../../hooks/useDeferredFocus';

export function MapScreen({ navigation }) {
    const { point, ask } = useOrigin();
    const { camera, recentre, showAll, uncover } = useMapCamera();
    const [visibleBox, setVisibleBox] = useState(null);
    const { overview, drawn } = usePins(visibleBox, useDeferredFocus());
    const { spot, select, clear } = useSelectedSpot(drawn?.cellDegrees);
    const [cardHeight, setCardHeight] = useState(0);
    const showsCard = spot?.count === 1;
    const markedId = showsCard ? spot.id : null;
    // The marker takes its pin's place.
    const pins = useMemo(
        () => drawn?.items.filter(({ id, count }) => id !== markedId || count > 1),
        [drawn, markedId],
    );

    // Opening the map is when the reason for the system's location prompt is plain.
    useEffect(() => {
        ask();
    }, [ask]);

    function findMe() {
        recentre();
        ask();
    }

    function makeRoomForCard({ height, share }) {
        setCardHeight(height);
        if (visibleBox) uncover(spot, visibleBox, share);
    }

    return (
        <Screen header={<FeedFilters />}>
            <MapSurface
                label="Map of activities"
                camera={camera}
                origin={point}
                pins={pins}
                marker={showsCard ? spot : undefined}
                bottomInset={showsCard ? cardHeight : 0}
                onPress={clear}
                onPinsPress={select}
                onSettle={setVisibleBox}
                style={styles.map}
            />
            <MapOverlay
                pins={overview}
                onShowAll={() => showAll(overview.data.items)}
                onRecentre={findMe}
                onCreate={() => navigation.navigate('CreateActivity')}
            />
            {showsCard && <SpotCard key={spot.id} spot={spot} onCover={makeRoomForCard} />}
            {spot?.count > 1 && <SpotSheet spot={spot} onClose={clear} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    map: { flex: 1 },
});
