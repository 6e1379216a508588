/** The choices that editing or cancelling a date of a series offers. */
export const SCOPES = [
    { value: 'this', label: 'This one' },
    { value: 'future', label: 'All future' },
];
