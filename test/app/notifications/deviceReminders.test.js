import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { reminders } from '../../../src/services/device/reminders';

const mockScheduled = new Map();

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    scheduleNotificationAsync: async (request) => mockScheduled.set(request.identifier, request),
    cancelAllScheduledNotificationsAsync: async () => mockScheduled.clear(),
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getExpoPushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const AT = new Date('2030-01-01T09:00Z');
const reminderOf = (activityId) => ({ activityId, title: 'Run', body: 'Starts soon', at: AT });
const tapOn = (activityId) => ({
    notification: { request: { content: { data: { activityId } } } },
});

test('schedules exactly what is wanted, on a channel where the phone has them', async () => {
    await reminders.replaceAll([reminderOf('old')]);
    await reminders.replaceAll([reminderOf('run')]);

    expect([...mockScheduled.values()]).toEqual([
        {
            identifier: 'run',
            content: {
                title: 'Run',
                body: 'Starts soon',
                sound: true,
                data: { activityId: 'run' },
            },
            trigger: { type: 'date', date: AT, channelId: 'reminders' },
        },
    ]);
    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall ?? [];
    expect(channelId).toBe(Platform.select({ android: 'reminders' }));
});

test('clearing wins over a change that is still under way', async () => {
    await Promise.all([reminders.replaceAll([reminderOf('run')]), reminders.clear()]);

    expect(mockScheduled.size).toBe(0);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
    [{ granted: true }, true, { allowed: true, prompts: 0 }],
    [{ granted: false, canAskAgain: true }, false, { allowed: false, prompts: 0 }],
    [{ granted: false, canAskAgain: true }, true, { allowed: true, prompts: 1 }],
    [{ granted: false, canAskAgain: false }, true, { allowed: false, prompts: 0 }],
])(
    'permission %j with ask %j gives %j, and never a push token',
    async (permission, ask, expected) => {
        Notifications.getPermissionsAsync.mockResolvedValue(permission);
        Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

        expect(await reminders.isAllowed({ ask })).toBe(expected.allowed);
        expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expected.prompts);
        expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
        expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
    },
);

test('reports the tap that launched the app, and later ones', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(tapOn('first'));
    const listener = jest.fn();
    reminders.onOpen(listener);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn('second'));

    expect(listener.mock.calls).toEqual([['first'], ['second']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
