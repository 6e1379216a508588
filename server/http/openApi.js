import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { rateLimitOf } from './rateLimits.js';

function describeRoute(document) {
    const { schema, url } = jsonSchemaTransform(document);
    const { route } = document;
    return {
        url,
        schema: {
            ...schema,
            security: route.config?.access === 'public' ? [] : [{ bearer: [] }],
            'x-rate-limit-per-minute': rateLimitOf(route)?.perMinute,
        },
    };
}

/** Builds the OpenAPI document from the schemas that the routes validate with. */
export function describeApi(app) {
    return app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Turnout', version: '1.0.0' },
            servers: [{ url: app.settings.publicUrl }],
            components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
        },
        transform: describeRoute,
    });
}
