import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import {
    atClockTime,
    formatClock,
    formatDay,
    formatMinutes,
    formatAge,
    toDayString,
} from '../../../src/utils/times';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const lateThursday = new Date(2027, 0, 7, 23, 50);

describe('formatDay', () => {
    test.each([
        [new Date(2027, 0, 6, 23, 59), 'Yesterday'],
        [new Date(2027, 0, 7, 0, 0), 'Today'],
        [new Date(2027, 0, 8, 0, 5), 'Tomorrow'],
    ])('counts calendar days, not hours: %s is %s', (start, words) => {
        expect(formatDay(start.toISOString(), lateThursday)).toBe(words);
    });

    test('adds the year only when it is another one', () => {
        expect(formatDay(new Date(2027, 0, 9), lateThursday)).not.toContain('2027');
        expect(formatDay(new Date(2026, 11, 19), lateThursday)).toContain('2026');
    });
});

test("formatClock follows the device's 12 or 24 hour setting", () => {
    getCalendars.mockReturnValue([{ uses24hourClock: true }]);
    expect(formatClock(lateThursday)).toMatch(/^23.50/);
    getCalendars.mockReturnValue([{ uses24hourClock: false }]);
    expect(formatClock(lateThursday)).toMatch(/11.50/);
});

test.each([
    [45, '45 min'],
    [60, '1 h'],
    [150, '2 h 30 min'],
])('formatMinutes shows %i minutes as %s', (minutes, words) => {
    expect(formatMinutes(minutes)).toBe(words);
});

test.each([
    [-3, 'Just now'],
    [0.9, 'Just now'],
    [59, '59 min ago'],
    [60, '1 h ago'],
    [24 * 60, '1 d ago'],
])('formatAge shows %d minutes back as %s', (minutes, words) => {
    expect(formatAge(new Date(lateThursday - minutes * 60_000), lateThursday)).toBe(words);
});

test('toDayString gives the local day at both ends of it', () => {
    expect(toDayString(lateThursday)).toBe('2027-01-07');
    expect(toDayString(parseISO('2027-01-07'))).toBe('2027-01-07');
});

test('atClockTime keeps the clock time on a day in another season', () => {
    expect(atClockTime(new Date(2027, 6, 1, 8, 0, 30), lateThursday)).toEqual(
        new Date(2027, 6, 1, 23, 50),
    );
});
