// For a short list of people aliased `u`, such as someone's friends.
import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';

export const NAME_KEYS = [
    ['displayName', 'u.display_name collate "und-x-icu"', 'text'],
    ['id', 'u.id', 'uuid'],
];

export const BY_NAME = pagedBy(NAME_KEYS);

/** Whether the name or handle holds `q`. Everyone matches where there is none. */
export function nameMatches(q) {
    return q ? sql`strpos(u.search_text, (select search_fold(${q}))) > 0` : sql`true`;
}
