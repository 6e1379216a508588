import { LINK_TOKEN_BYTES } from '@turnout/rules/links.js';
import { randomToken } from '../auth/secrets.js';
import { raw, sql } from '../database/sql.js';

/** The one unguessable token that each owner may have. The names must come from code. */
export function tokensIn(tableName, ownerColumn) {
    const [table, owner] = [raw(tableName), raw(ownerColumn)];

    async function find(db, ownerId) {
        return (await db.one(sql`select token from ${table} where ${owner} = ${ownerId}`))?.token;
    }

    return {
        find,
        /** Keeps the token that there is, so that addresses already handed out go on working. */
        async make(tx, ownerId) {
            await tx.run(sql`
                insert into ${table} (token, ${owner})
                values (${randomToken(LINK_TOKEN_BYTES)}, ${ownerId})
                on conflict (${owner}) do nothing`);
            return find(tx, ownerId);
        },
        revoke: (tx, ownerId) => tx.run(sql`delete from ${table} where ${owner} = ${ownerId}`),
    };
}
