import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ZOOM } from '../../constants/map';
import { radius, spacing } from '../../constants/theme';
import { useLocateAction } from '../../hooks/map/useLocateAction';
import { usePinCamera } from '../../hooks/map/usePinCamera';
import { useParts } from '../../hooks/useParts';
import { FieldFrame } from '../common/FieldFrame';
import { InlineNotice } from '../common/InlineNotice';
import { PillButton } from '../common/PillButton';
import { MapSurface } from './MapSurface';
import { PinPicker } from './PinPicker';

/**
 * A form field whose value is `{ lat, lng }`. Its own map is still, so that the form scrolls over
 * it; the larger one pans and zooms.
 * @param {object} props
 * @param {{ lat: number, lng: number }} [props.near] Where to look until there is a pin.
 */
export function PinField({ control, name, label, hint = 'Tap the map to drop the pin.', near }) {
    const { field, fieldState } = useController({ control, name });
    const { value: pin, onChange } = field;
    const { locator } = useParts();
    const { camera, noteTap } = usePinCamera(pin, near);
    const { locate, isLocating } = useLocateAction(() => locator.locate({ ask: true }), onChange);
    const [enlarged, setEnlarged] = useState(false);
    const [triedLocation, setTriedLocation] = useState(false);
    const mustZoomIn = camera.zoom < ZOOM.city && (Boolean(pin) || triedLocation);

    function dropPin(point) {
        noteTap(point);
        onChange(point);
    }

    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
            <MapSurface
                still
                label={`${label} map`}
                camera={camera}
                marker={pin}
                onPress={dropPin}
                style={styles.map}
            />
            {mustZoomIn && (
                <InlineNotice
                    icon="search"
                    message={
                        pin
                            ? 'Keep tapping to get closer.'
                            : 'Tap your part of the world to zoom in.'
                    }
                />
            )}
            <View style={styles.actions}>
                <PillButton
                    small
                    variant="outlined"
                    icon="locate"
                    label="Use my location"
                    style={styles.action}
                    loading={isLocating}
                    onPress={() => locate().then(() => setTriedLocation(true))}
                />
                <PillButton
                    small
                    variant="outlined"
                    icon="expand"
                    label="Larger map"
                    style={styles.action}
                    onPress={() => setEnlarged(true)}
                />
            </View>
            {enlarged && (
                <PinPicker
                    title={label}
                    camera={camera}
                    pin={pin}
                    onPick={onChange}
                    onClose={() => setEnlarged(false)}
                />
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    map: { height: 200, borderRadius: radius.field },
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    action: { flexGrow: 1 },
});
