import { formatLength, formatElevation } from '../../../src/utils/distances';

test.each([
    [25, 'metric', '25 km'],
    [2.44, 'metric', `${(2.4).toLocaleString()} km`],
    [160.6, 'metric', '161 km'],
    [16.09344, 'us', '10 mi'],
    [16.09344, 'uk', '10 mi'],
    [5, null, '5 km'],
])('formatLength shows %d km in %s units as %s', (km, system, words) => {
    expect(formatLength(km, system)).toBe(words);
});

test.each([
    [120, 'us', '394 ft'],
    [120, 'uk', '120 m'],
    [-0.2, 'metric', '0 m'],
])('formatElevation shows %d m in %s units as %s', (metres, system, words) => {
    expect(formatElevation(metres, system)).toBe(words);
});
