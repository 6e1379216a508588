// Builds requests for a route from its own schemas: mostly valid, with faults mixed in.
import * as fc from 'fast-check';
import { z } from 'zod';
import { hoursFromNow } from '../../support/activities.js';

const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const NIL = '00000000-0000-0000-0000-000000000000';

const TEXTS = [
    '',
    ' ',
    'a',
    'Run',
    '@owner hi',
    "'; --",
    '%_\\',
    '<b>&',
    '{a,b}',
    '🎾🎾🎾',
    'ñ'.repeat(70),
    'UTC',
    'Asia/Tokyo',
    '1,2,3,4',
];
const FAULTS = [
    null,
    true,
    [],
    {},
    [null],
    [[]],
    -1,
    0,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    5e-324,
    1e-200,
    'NaN',
    '1e999',
    'a\0b',
    '\ud800',
    'x'.repeat(3000),
    '0000-01-01',
    '9999-12-31T23:59:59Z',
    '2030-01-01T00:00:00+23:59',
    '2027-02-30',
    { toString: 1 },
    JSON.parse('['.repeat(1000) + ']'.repeat(1000)),
];

const fault = fc.constantFrom(...FAULTS, ...TEXTS);
const cursor = fc
    .array(fc.oneof(fault, fc.constantFrom(NIL, 1, 'a', hoursFromNow(1))), { maxLength: 3 })
    .map(cursorOf);
const rarely = (rare, usual) =>
    fc.oneof({ arbitrary: usual, weight: 14 }, { arbitrary: rare, weight: 1 });

/** Ids are drawn as `{ $id: name }`, and filled in from the world that the request is sent to. */
function validValue(schema, name) {
    if (name === 'cursor') return fc.option(cursor, { nil: '', freq: 2 });
    if ('const' in schema) return fc.constant(schema.const);
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.anyOf) return fc.oneof(...schema.anyOf.map((choice) => validValue(choice, name)));
    if (schema.format === 'uuid') return fc.nat(999).map((draw) => ({ $id: name, draw }));
    if (schema.format?.startsWith('date')) {
        const instants = fc.integer({ min: -24, max: 2000 }).map(hoursFromNow);
        return schema.format === 'date'
            ? instants.map((instant) => instant.slice(0, 10))
            : instants;
    }
    const bounds = { min: schema.minimum ?? 0, max: schema.maximum ?? 100 };
    const byType = {
        null: () => fc.constant(null),
        boolean: fc.boolean,
        integer: () => fc.integer(bounds),
        number: () =>
            fc.oneof(fc.double({ ...bounds, noNaN: true }), fc.constantFrom(41.88, -87.63)),
        string: () =>
            fc.constantFrom(...(/^(tz|timeZone)$/.test(name) ? ['UTC', 'Pacific/Apia'] : TEXTS)),
        array: () =>
            fc.array(anyValue(schema.items ?? {}, name), {
                minLength: schema.minItems,
                maxLength: 2,
            }),
        object: () => fieldsOf(schema),
    };
    return byType[schema.type]?.() ?? fault;
}

const anyValue = (schema, name) => rarely(fault, validValue(schema, name));

function fieldsOf({ properties = {}, required = [] }) {
    const fields = Object.entries(properties).map(([name, schema]) => [
        name,
        anyValue(schema, name),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

export function requestsFor(route) {
    const part = (name) =>
        route.schema?.[name]
            ? fieldsOf(z.toJSONSchema(route.schema[name], { io: 'input', unrepresentable: 'any' }))
            : fc.constant(undefined);
    return fc.record({
        params: part('params'),
        query: part('querystring'),
        body: rarely(fault, part('body')),
    });
}

/** The path and body to send. `idFor(name, draw)` picks an id that suits a field or a collection. */
export function fillIn(route, request, idFor) {
    const collection = route.url.split('/:id')[0].split('/').at(-1);
    const {
        params,
        query = {},
        body,
    } = JSON.parse(JSON.stringify(request), (key, value) =>
        value?.$id ? idFor(value.$id === 'id' ? collection : value.$id, value.draw) : value,
    );
    const asText = (value) =>
        typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
    const path = route.url.replace(/:(\w+)/g, (_, name) =>
        encodeURIComponent(asText(params?.[name] ?? name)),
    );
    const search = new URLSearchParams(
        Object.entries(query).map(([name, value]) => [name, asText(value)]),
    );
    return { path: `${path}?${search}`, body: route.method === 'GET' ? undefined : body };
}
