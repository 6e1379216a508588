import { sql } from '../database/sql.js';
import { found } from '../http/errors.js';
import { seesPerson } from './relations.js';

/** A 404 unless this person exists for the viewer. */
export async function requirePerson(db, viewer, userId) {
    found(
        await db.one(
            sql`select from users u where u.id = ${userId} and ${seesPerson(viewer.id, 'u')}`,
        ),
    );
}
