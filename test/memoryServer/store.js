import { randomUUID } from 'node:crypto';

const TABLES = [
    'users',
    'sessions',
    'friendships',
    'blocks',
    'hides',
    'reports',
    'groups',
    'members',
    'activities',
    'seats',
    'comments',
    'notifications',
];

/** Rows that are found by example, as in `seats.one({ activityId, userId })`. */
function createTable() {
    let rows = [];
    const like = (example) => (row) =>
        Object.entries(example).every(([name, value]) => row[name] === value);
    const table = {
        all: (example = {}) => rows.filter(like(example)),
        one: (example) => rows.find(like(example)),
        add(fields) {
            rows.push({ id: randomUUID(), createdAt: new Date(), ...fields });
            return rows.at(-1);
        },
        ensure: (example, fields) => table.one(example) ?? table.add({ ...example, ...fields }),
        remove(example) {
            rows = rows.filter((row) => !like(example)(row));
        },
    };
    return table;
}

export const createStore = () => Object.fromEntries(TABLES.map((name) => [name, createTable()]));

export const page = (items, more) => ({ items, nextCursor: null, ...more });

/** A schema's fields at their emptiest, for what this server does not model. */
export function blank(schema) {
    const emptiest = (field) =>
        [null, false, 0, []].find((value) => field.safeParse(value).success);
    return Object.fromEntries(
        Object.entries(schema.shape).map(([name, field]) => [name, emptiest(field)]),
    );
}
