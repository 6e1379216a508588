import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { field: 8, card: 12, sheet: 20, pill: 999 };
export const fontSize = { caption: 12, small: 14, body: 16, heading: 18, title: 20, display: 24 };
export const shadow = { boxShadow: '0px 2px 8px rgba(0, 0, 0, 0.08)' };
export const TOUCH_TARGET = 44;

const sharedColors = {
    gradient: ['#D81B60', '#AD1457'],
    onGradient: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.5)',
    photoGround: '#000000',
    // Scanners need dark modules on white, whatever the appearance.
    codeInk: '#000000',
    codePaper: '#FFFFFF',
};

const lightColors = {
    ...sharedColors,
    brand: '#E91E63',
    primary: '#D81B60',
    onPrimary: '#FFFFFF',
    tint: '#FCE4EC',
    onTint: '#AD1457',
    faintTint: '#FFF3F7',
    ground: '#F8F9FA',
    card: '#FFFFFF',
    field: '#F5F5F5',
    text: '#333333',
    quiet: '#666666',
    border: '#E0E0E0',
    skeleton: '#ECECEC',
    track: '#BDBDBD',
    success: '#2E7D32',
    successTint: '#EDF7EE',
    warning: '#B45309',
    warningTint: '#FFF6E5',
    error: '#C62828',
    errorTint: '#FDECEC',
    inverse: '#333333',
    onInverse: '#FFFFFF',
    inversePrimary: '#FF80AB',
};

const darkColors = {
    ...sharedColors,
    brand: '#FF4081',
    primary: '#FF4081',
    onPrimary: '#121212',
    tint: '#3D1F2A',
    onTint: '#FF80AB',
    faintTint: '#2A1C21',
    ground: '#121212',
    card: '#1E1E1E',
    field: '#333333',
    text: '#FFFFFF',
    quiet: '#AAAAAA',
    border: '#333333',
    skeleton: '#2C2C2C',
    track: '#5C5C5C',
    success: '#69F0AE',
    successTint: '#1D3329',
    warning: '#FFD740',
    warningTint: '#38311A',
    error: '#FF8A80',
    errorTint: '#3B2322',
    inverse: '#F5F5F5',
    onInverse: '#333333',
    inversePrimary: '#AD1457',
};

/** Every Material role that Paper reads, so that none of its default violet shows through. */
function materialRoles(colors) {
    const { primary, onPrimary, tint, onTint, card } = colors;
    return {
        primaryContainer: tint,
        onPrimaryContainer: onTint,
        secondary: primary,
        onSecondary: onPrimary,
        secondaryContainer: tint,
        onSecondaryContainer: onTint,
        tertiary: primary,
        onTertiary: onPrimary,
        tertiaryContainer: tint,
        onTertiaryContainer: onTint,
        background: colors.ground,
        onBackground: colors.text,
        surface: card,
        onSurface: colors.text,
        surfaceVariant: colors.field,
        onSurfaceVariant: colors.quiet,
        surfaceDisabled: colors.field,
        onSurfaceDisabled: colors.quiet,
        onError: onPrimary,
        errorContainer: colors.errorTint,
        onErrorContainer: colors.error,
        outline: colors.quiet,
        outlineVariant: colors.border,
        inverseSurface: colors.inverse,
        inverseOnSurface: colors.onInverse,
        shadow: '#000000',
        backdrop: colors.scrim,
        elevation: {
            level0: 'transparent',
            level1: card,
            level2: card,
            level3: card,
            level4: card,
            level5: card,
        },
    };
}

function buildTheme(paperTheme, navigationTheme, colors) {
    return {
        ...paperTheme,
        colors: { ...materialRoles(colors), ...colors },
        navigation: {
            ...navigationTheme,
            colors: {
                primary: colors.primary,
                background: colors.ground,
                card: colors.card,
                text: colors.text,
                border: colors.border,
                notification: colors.primary,
            },
        },
    };
}

export const LIGHT_LOOK = buildTheme(MD3LightTheme, DefaultTheme, lightColors);
export const DARK_LOOK = buildTheme(MD3DarkTheme, DarkTheme, darkColors);
