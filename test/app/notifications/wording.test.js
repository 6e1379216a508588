import { NOTIFICATION_TYPES } from '@turnout/rules/notifications.js';
import { NOTIFICATION_WORDING } from '../../../src/constants/notifications';
import { SETTING_SECTIONS } from '../../../src/constants/notificationSettings';
import { SCREENS } from '../../../src/navigation/areas';
import { describeNotification, destinationOf } from '../../../src/utils/notifications';

jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');

const sentenceOf = (notification) =>
    describeNotification(notification)
        .phrases.map(({ text }) => text)
        .join('');

test('every type has its wording, exactly one switch and a screen to open', () => {
    const switched = SETTING_SECTIONS.flatMap(({ switches }) =>
        switches.flatMap(({ types }) => types),
    );
    const everyType = [...NOTIFICATION_TYPES].sort();

    expect(Object.keys(NOTIFICATION_WORDING).sort()).toEqual(everyType);
    expect(switched.sort()).toEqual(everyType);
    for (const type of everyType) {
        expect(SCREENS.map(({ name }) => name)).toContain(destinationOf({ type })[0]);
    }
});

test('a sentence reads well with no actor, and keeps people’s text as it is', () => {
    const cancelled = { type: 'activity_cancelled', activityTitle: '$& {group}' };

    expect(sentenceOf(cancelled)).toBe('$& {group} was cancelled');
    expect(sentenceOf({ ...cancelled, actor: { displayName: '{activity}' } })).toBe(
        '{activity} cancelled $& {group}',
    );
});

test('a type from a newer server asks for an update, and opens nothing', () => {
    expect(sentenceOf({ type: 'weather' })).toBe('Update Turnout to read this notification');
    expect(destinationOf({ type: 'weather' })).toBeUndefined();
});
