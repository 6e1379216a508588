import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

let lastChange;

/** Changes run in order, so that one under way cannot bring back what a later one removed. */
function inTurn(change) {
    lastChange = Promise.allSettled([lastChange]).then(change);
    return lastChange;
}

async function createChannel() {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Reminders',
        description: 'Before the activities that you are going to',
        importance: Notifications.AndroidImportance.HIGH,
    });
}

function schedule({ activityId, title, body, at }) {
    return Notifications.scheduleNotificationAsync({
        identifier: activityId,
        content: { title, body, sound: true, data: { activityId } },
        trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: at,
            channelId: CHANNEL_ID,
        },
    });
}

/** Notifications that the phone itself schedules. Nothing here asks for a push token. */
export const reminders = {
    /** `ask` lets it show the system's prompt. */
    async isAllowed({ ask }) {
        const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
        if (granted || !ask || !canAskAgain) return granted;
        // Android shows its prompt only once the app has a channel.
        await createChannel();
        return (await Notifications.requestPermissionsAsync()).granted;
    },

    /** @param {{ activityId: string, title: string, body: string, at: Date }[]} wanted */
    replaceAll: (wanted) =>
        inTurn(async () => {
            await createChannel();
            await Notifications.cancelAllScheduledNotificationsAsync();
            // iOS refuses one whose time has just passed, which must not cost the others.
            await Promise.allSettled(wanted.map(schedule));
        }),

    /** Also removes those that are already showing. */
    clear: () =>
        inTurn(async () => {
            Notifications.clearLastNotificationResponse();
            await Notifications.cancelAllScheduledNotificationsAsync();
            await Notifications.dismissAllNotificationsAsync();
        }),

    /**
     * Calls `listener` with the activity of each reminder tapped, one that launched the app included.
     * @returns {() => void} Stops listening.
     */
    onOpen(listener) {
        function open({ notification }) {
            Notifications.clearLastNotificationResponse();
            listener(notification.request.content.data.activityId);
        }
        const launch = Notifications.getLastNotificationResponse();
        if (launch) open(launch);
        const subscription = Notifications.addNotificationResponseReceivedListener(open);
        return () => subscription.remove();
    },
};
