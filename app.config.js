import configPlugins from 'expo/config-plugins.js';

const APPLICATION_ID = 'app.turnout.mobile';
const PINK = '#D81B60';
const CALENDAR_REASON = 'Turnout adds the activities you choose to your calendar.';

// expo-notifications asks Apple for remote push, and reminders are local.
function withoutPushEntitlement(config) {
    return configPlugins.withEntitlementsPlist(config, (entitlements) => {
        delete entitlements.modResults['aps-environment'];
        return entitlements;
    });
}

export default {
    name: 'Turnout',
    slug: 'turnout',
    description: 'Find people to run, hike, ride and play with.',
    version: '1.0.0',
    platforms: ['ios', 'android', 'web'],
    // Google's sign-in redirects to the application id, so it is a scheme too.
    scheme: ['turnout', APPLICATION_ID],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PINK,
    icon: 'src/assets/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            // Plain HTTP reaches only the local network, for a development server.
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
        },
    },
    android: {
        package: APPLICATION_ID,
        // The cache holds other people's plans, and the server has everything worth keeping.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: 'src/assets/adaptive-icon.png',
            monochromeImage: 'src/assets/adaptive-icon.png',
            backgroundColor: PINK,
        },
        blockedPermissions: [
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.READ_CALENDAR',
            'android.permission.WRITE_CALENDAR',
        ],
    },
    web: { favicon: 'src/assets/favicon.png', themeColor: PINK },
    plugins: [
        // First, because changes to native files are applied from the last plugin to the first.
        withoutPushEntitlement,
        '@rnmapbox/maps',
        '@react-native-community/datetimepicker',
        'expo-font',
        'expo-image',
        'expo-localization',
        'expo-web-browser',
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Turnout uses your location to show activities near you and how far away they are.',
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            'expo-image-picker',
            {
                photosPermission:
                    'Turnout uses the photos you choose for your profile and your activities.',
                cameraPermission: false,
                microphonePermission: false,
            },
        ],
        [
            'expo-calendar',
            // Only iOS 16 asks: elsewhere the system's new-event dialog needs no permission.
            {
                writeOnlyAccess: true,
                calendarPermission: CALENDAR_REASON,
                writeOnlyCalendarPermission: CALENDAR_REASON,
                remindersPermission: false,
            },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-notifications', { icon: 'src/assets/notification-icon.png', color: PINK }],
        [
            'expo-splash-screen',
            {
                image: 'src/assets/splash.png',
                imageWidth: 160,
                backgroundColor: PINK,
                dark: { image: 'src/assets/splash-dark.png', backgroundColor: '#121212' },
            },
        ],
    ],
};
