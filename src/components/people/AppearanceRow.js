import { useState } from 'react';
import { useAppearance } from '../../hooks/useAppearance';
import { ActionSheet } from '../common/ActionSheet';
import { Icon } from '../common/Icon';
import { MenuRow } from '../common/MenuRow';

const APPEARANCES = {
    system: { label: 'System', icon: 'phone-portrait-outline' },
    light: { label: 'Light', icon: 'sunny-outline' },
    dark: { label: 'Dark', icon: 'moon-outline' },
};

export function AppearanceRow() {
    const { appearance, setAppearance } = useAppearance();
    const [choosing, setChoosing] = useState(false);
    const choices = Object.entries(APPEARANCES).map(([value, look]) => ({
        ...look,
        role: 'radio',
        'aria-checked': value === appearance,
        right: value === appearance ? <Icon name="checkmark" tone="brand" /> : null,
        onPress: () => setAppearance(value),
    }));
    return (
        <>
            <MenuRow
                icon="contrast-outline"
                label="Appearance"
                hint={APPEARANCES[appearance].label}
                onPress={() => setChoosing(true)}
            />
            <ActionSheet
                visible={choosing}
                onClose={() => setChoosing(false)}
                title="Appearance"
                actions={choices}
            />
        </>
    );
}
