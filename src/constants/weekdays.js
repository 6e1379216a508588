const NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** As options, numbered the way a series numbers them. */
export const WEEKDAYS = NAMES.map((name, index) => ({
    value: index + 1,
    label: name.slice(0, 3),
    spokenLabel: name,
}));

export const weekdayName = (weekday) => NAMES[weekday - 1];
