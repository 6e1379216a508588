import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { boxAroundPins } from '../../utils/mapGeometry';
import { useFeedFilters } from '../feed/useFeedFilters';

/** The pressed pins, as one pin with the `box` they cover. New filters or Android's back clear it. */
export function useSelectedSpot(cellDegrees) {
    const { filters } = useFeedFilters();
    const [selection, setSelection] = useState(null);
    const spot = selection?.filters === filters ? selection.spot : null;

    const catchesBack = spot !== null && Platform.OS === 'android';
    useFocusEffect(
        useCallback(() => {
            if (!catchesBack) return undefined;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                setSelection(null);
                return true;
            });
            return () => subscription.remove();
        }, [catchesBack]),
    );

    const select = useCallback(
        (pins) => {
            const count = pins.reduce((sum, pin) => sum + pin.count, 0);
            setSelection({
                filters,
                spot: { ...pins[0], count, box: boxAroundPins(pins, cellDegrees) },
            });
        },
        [filters, cellDegrees],
    );

    return { spot, select, clear: () => setSelection(null) };
}
