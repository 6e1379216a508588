import pg from 'pg';

export const DATABASE_URL =
    process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/turnout_dev';

/** The address of another database on the same server. */
export function siblingDatabase(name, databaseUrl = DATABASE_URL) {
    const url = new URL(databaseUrl);
    url.pathname = `/${name}`;
    return url.href;
}

/** Runs `work` on one plain connection, and closes it. */
export async function withConnection(databaseUrl, work) {
    const client = new pg.Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: 10_000,
    });
    await client.connect();
    try {
        return await work(client);
    } finally {
        await client.end();
    }
}

function administer(databaseUrl, work) {
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    return withConnection(siblingDatabase('postgres', databaseUrl), (client) => work(client, name));
}

/** Creates the database unless it exists, and returns whether it did. */
export function createDatabase(databaseUrl) {
    return administer(databaseUrl, async (client, name) => {
        const { rowCount } = await client.query('select from pg_database where datname = $1', [
            name,
        ]);
        if (rowCount > 0) return false;
        await client.query(
            `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
        );
        return true;
    });
}

export function dropDatabase(databaseUrl) {
    return administer(databaseUrl, async (client, name) => {
        await client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
    });
}
