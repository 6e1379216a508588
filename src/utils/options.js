/** Turns a table such as SPORTS into the `{ value, label, icon }` list that chips and pickers take. */
export function toOptions(table) {
    return Object.entries(table).map(([value, entry]) => ({ value, ...entry }));
}
