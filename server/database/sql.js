import sql, { empty, join, raw } from 'sql-template-tag';

export { empty, join, raw, sql };

const column = (field) => raw(field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
const given = (fields) => Object.entries(fields).filter(([, value]) => value !== undefined);

/** `a = $1, b_c = $2` for the fields that are not undefined. Names must come from code or a schema. */
export function assignments(fields) {
    return join(given(fields).map(([field, value]) => sql`${column(field)} = ${value}`));
}

/** `(a, b_c) values ($1, $2)`, with undefined as null. Names must come from code or a schema. */
export function newRow(fields) {
    const values = Object.values(fields).map((value) => value ?? null);
    return sql`(${join(Object.keys(fields).map(column))}) values (${join(values)})`;
}
