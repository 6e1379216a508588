import { initialsOf, plural } from '../../../src/utils/words';

test('plural uses the singular for one only', () => {
    expect([0, 1, 2].map((count) => plural(count, 'spot'))).toEqual([
        '0 spots',
        '1 spot',
        '2 spots',
    ]);
    expect(plural(3, 'person', 'people')).toBe('3 people');
});

test.each([
    ['Maya', 'M'],
    ['  maya   chen ', 'MC'],
    ['Ana de la Cruz', 'AC'],
    ['🏃 Élodie (Lakeview)', 'ÉL'],
    ['𠮷田 花子', '𠮷花'],
    ['🏃🏃', ''],
])('initialsOf(%j) is %j', (name, initials) => {
    expect(initialsOf(name)).toBe(initials);
});
