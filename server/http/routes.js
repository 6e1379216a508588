import { sql } from '../database/sql.js';
import { noContent } from './schemas.js';

export async function serviceRoutes(app) {
    app.get(
        '/health',
        {
            config: { access: 'public' },
            schema: { summary: 'Answers while the database does', response: noContent },
        },
        async (request, reply) => {
            await app.db.run(sql`select 1`);
            return reply.status(204).send();
        },
    );

    app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
        app.swagger(),
    );
}
