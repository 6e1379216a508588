import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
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

export function MapScreen({ navigation }) {
    const { point, ask } = useOrigin();
    const { camera, recentre, showAll } = useMapCamera();
    const [visibleBox, setVisibleBox] = useState(null);
    const { overview, drawn } = usePins(visibleBox, useIsFocused());
    const { spot, select, clear } = useSelectedSpot();
    const [cardHeight, setCardHeight] = useState(0);
    const showsCard = spot?.count === 1;

    // Opening the map is when the reason for the system's location prompt is plain.
    useEffect(() => {
        ask();
    }, [ask]);

    function findMe() {
        recentre();
        ask();
    }

    return (
        <Screen header={<FeedFilters />}>
            <MapSurface
                label="Map of activities"
                camera={camera}
                origin={point}
                pins={drawn?.items}
                marker={showsCard ? spot : undefined}
                bottomInset={showsCard ? cardHeight : 0}
                onPress={clear}
                onPinsPress={(pins) => select(pins, drawn.cellDegrees)}
                onSettle={setVisibleBox}
                style={styles.map}
            />
            <MapOverlay
                pins={overview}
                onShowAll={() => showAll(overview.data.items)}
                onRecentre={findMe}
                onCreate={() => navigation.navigate('CreateActivity')}
            />
            {showsCard && <SpotCard spot={spot} onHeight={setCardHeight} />}
            {spot?.count > 1 && <SpotSheet spot={spot} onClose={clear} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    map: { flex: 1 },
});
