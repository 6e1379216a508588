import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { MapSurface } from './MapSurface';

/** A tall map for placing a pin exactly. Closing it leaves the old pin. */
export function PinPicker({ title, camera, pin, onPick, onClose }) {
    const [draft, setDraft] = useState(pin);

    function confirm() {
        onPick(draft);
        onClose();
    }

    const label = draft ? 'Use this place' : 'Tap the map to drop the pin';
    return (
        <Sheet
            visible
            tall
            flush
            scroll={false}
            title={title}
            onClose={onClose}
            footer={<PillButton wide label={label} disabled={!draft} onPress={confirm} />}
        >
            <MapSurface
                label="Larger map"
                camera={camera}
                marker={draft}
                onPress={setDraft}
                style={styles.map}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    map: { flex: 1 },
});
