import { roundCoordinate } from '@turnout/rules/geo.js';
import { assignments, sql } from '../database/sql.js';
import { conflict } from '../http/errors.js';
import { personColumns } from '../people/person.js';
import { setProfilePhoto } from '../photos/attachments.js';

export function readAccount(db, viewer) {
    return db.one(sql`
        select ${personColumns('u')}, u.sports, u.home_lat, u.home_lng, not u.listed as is_new,
            u.rules_accepted_at, u.created_at
        from users u where u.id = ${viewer.id}`);
}

export async function changeProfile(
    tx,
    viewer,
    { acceptsRules, homeLat, homeLng, photoUrl, ...changes },
) {
    if (photoUrl !== undefined) await setProfilePhoto(tx, viewer, photoUrl);
    const columns = assignments({
        ...changes,
        homeLat: homeLat && roundCoordinate(homeLat),
        homeLng: homeLng && roundCoordinate(homeLng),
        rulesAcceptedAt: sql`coalesce(rules_accepted_at, ${acceptsRules ? tx.now() : null})`,
    });
    try {
        await tx.run(sql`update users set ${columns} where id = ${viewer.id}`);
    } catch (error) {
        throw error.constraint === 'users_handle_key'
            ? conflict('handle_taken', 'That handle is taken')
            : error;
    }
    return readAccount(tx, viewer);
}
