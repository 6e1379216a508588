import { z } from 'zod';

const commaSeparated = (message) =>
    z
        .string(message)
        .transform((list) =>
            list
                .split(',')
                .map((item) => item.trim())
                .filter(Boolean),
        )
        .pipe(z.array(z.string()).min(1, message));

const PORT_MESSAGE = 'must be a port number';

const environment = z.object({
    DATABASE_URL: z
        .string("must be PostgreSQL's address")
        .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    GOOGLE_CLIENT_IDS: commaSeparated("must list the app's Google client ids, separated by commas"),
    PUBLIC_URL: z
        .url({
            protocol: /^https?$/,
            error: 'must be the address that phones reach this server at',
        })
        .transform((url) => new URL(url).href.replace(/\/+$/, '')),
    PORT: z.coerce
        .number(PORT_MESSAGE)
        .int(PORT_MESSAGE)
        .min(1, PORT_MESSAGE)
        .max(65535, PORT_MESSAGE)
        .default(3000),
    HOST: z.string().default('127.0.0.1'),
    ADMIN_TOKEN: z.string().optional(),
    OPERATOR_CONTACT: z.string().optional(),
    TRUST_PROXY: commaSeparated("must list the proxies' addresses").optional(),
});

/** The production server's settings. Throws an error that names each one that is missing or wrong. */
export function readSettings(env) {
    const given = Object.entries(env).map(([name, value]) => [name, value.trim() || undefined]);
    const { data, error } = environment.safeParse(Object.fromEntries(given));
    if (error)
        throw new Error(
            error.issues.map(({ path, message }) => `${path[0]} ${message}`).join('\n'),
        );
    return {
        databaseUrl: data.DATABASE_URL,
        googleClientIds: data.GOOGLE_CLIENT_IDS,
        publicUrl: data.PUBLIC_URL,
        port: data.PORT,
        host: data.HOST,
        adminToken: data.ADMIN_TOKEN,
        contact: data.OPERATOR_CONTACT,
        trustProxy: data.TRUST_PROXY,
    };
}
