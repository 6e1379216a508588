import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { addToCalendar } from '../../../src/services/device/addToCalendar';

jest.mock('expo-calendar/legacy', () => ({
    createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
    requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const RUN = {
    id: 'a1',
    title: 'Morning run',
    description: 'Bring water',
    startAt: '2027-03-14T20:00:00.000Z',
    durationMin: 90,
    placeLabel: 'The fountain',
    lat: 41.88321,
    lng: -87.63456,
    approximate: false,
};

const runOn = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

test("the system's dialog opens filled in, with no permission asked", async () => {
    runOn('17.0');
    expect(await addToCalendar(RUN)).toBe('saved');

    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
        title: 'Morning run',
        startDate: new Date('2027-03-14T20:00:00Z'),
        endDate: new Date('2027-03-14T21:30:00Z'),
        location: 'The fountain',
        notes: 'Bring water\n\nMeeting point: 41.88321, -87.63456\n\nturnout://activities/a1',
    });
});

test('only iOS 16 asks first, and a refusal is reported', async () => {
    runOn('16.7');
    expect(await addToCalendar(RUN)).toBe(Platform.OS === 'ios' ? 'denied' : 'saved');

    requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: true });
    expect(await addToCalendar(RUN)).toBe('saved');
});
