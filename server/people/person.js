// A person's public fields, from the `users` row with the given alias.
import { raw, sql } from '../database/sql.js';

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

/** The same by id, or null where they fail `condition`, which reads them as `u`. */
export function personById(userId, condition = sql`true`) {
    return sql`(select ${personJson('u')} from users u where u.id = ${userId} and ${condition})`;
}
