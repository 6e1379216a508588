// Edits can combine columns in thousands of ways, and each prepared text costs every connection memory.
const MAX_PREPARED_STATEMENTS = 500;
const statementNames = new Map();
const fieldNames = new Map();

function statementName(text) {
    const worthPreparing =
        statementNames.size < MAX_PREPARED_STATEMENTS && !/^\s*update/.test(text);
    if (worthPreparing && !statementNames.has(text)) {
        statementNames.set(text, `turnout_${statementNames.size}`);
    }
    return statementNames.get(text);
}

function fieldName({ name }) {
    if (!fieldNames.has(name)) {
        fieldNames.set(
            name,
            name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()),
        );
    }
    return fieldNames.get(name);
}

/** Runs `sql` statements on a pool or a transaction's client. Rows come back in camelCase. */
export function createQueries(client, now) {
    const execute = ({ text, values }) =>
        client.query({ name: statementName(text), text, values, rowMode: 'array' });

    async function many(statement) {
        const { fields, rows } = await execute(statement);
        const names = fields.map(fieldName);
        return rows.map((values) => {
            const row = {};
            names.forEach((name, index) => (row[name] = values[index]));
            return row;
        });
    }

    return {
        now,
        many,
        /** The first row, or undefined. */
        one: async (statement) => (await many(statement))[0],
        /** How many rows the statement touched. */
        run: async (statement) => (await execute(statement)).rowCount,
    };
}
