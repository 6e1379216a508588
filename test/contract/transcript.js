const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

// What two right servers must differ in. Only the type is compared.
const UNREPEATABLE =
    /^(token|idToken|url|(created|updated|joined|rulesAccepted)At|(member|waiting)Since)$/;

function steady(name, value) {
    if (value !== null && UNREPEATABLE.test(name)) return typeof value;
    return name === 'distanceKm' ? value.toFixed(1) : value;
}

/** Every exchange that `play` has with the server, with ids numbered as they first appear. */
export async function transcribe(server, play) {
    const exchanges = [];
    await play({
        url: server.url,
        async fetch(url, request) {
            const response = await server.fetch(url, request);
            const body = JSON.parse((await response.clone().text()) || 'null');
            exchanges.push({
                request: `${request.method} ${url.pathname}`,
                status: response.status,
                body,
            });
            return response;
        },
    });

    const text = JSON.stringify(exchanges, steady);
    const ids = [...new Set(text.match(UUID))];
    return JSON.parse(text.replace(UUID, (id) => `id-${ids.indexOf(id)}`));
}
