import { sql } from '../../server/database/sql.js';
import { personColumns } from '../../server/people/person.js';

/** Lists the people that the account chooser offers, with the subject that signs each one in. */
export async function accountRoutes(app) {
    app.get(
        '/dev/accounts',
        { config: { access: 'public' }, schema: { hide: true } },
        async () => ({
            items: await app.db.many(sql`
            select ${personColumns('users')}, auth_subject as subject
            from users where listed order by created_at, handle limit 500`),
        }),
    );
}
