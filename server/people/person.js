// A person's public fields, from the `users` row with the given alias.
import { raw } from '../database/sql.js';

/** As columns, for a list of people. */
export function personColumns(alias) {
    return raw(`${alias}.id, ${alias}.handle, ${alias}.display_name, photo_url(${alias}.photo_id)`);
}

/** As one value, for a person inside another object. */
export function personJson(alias) {
    return raw(`json_build_object(
        'id', ${alias}.id, 'handle', ${alias}.handle, 'displayName', ${alias}.display_name,
        'photoUrl', photo_url(${alias}.photo_id))`);
}
