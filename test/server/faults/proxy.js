import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LISTENER_NAME } from '../../../server/realtime/listener.js';

const CUTS = {
    reset({ client, upstream }) {
        client.resetAndDestroy();
        upstream?.destroy();
    },
    /** For good, as after a failover: neither end ever learns that the other has gone. */
    silence(link) {
        link.isSilent = true;
    },
};

/** A loopback proxy in front of a database, whose connections a test can 'reset' or 'silence'. */
export async function startDatabaseProxy(databaseUrl) {
    const { hostname, port } = new URL(databaseUrl);
    const links = [];
    let outage = null;

    function relay(link, from, to) {
        from.on('data', (data) => link.isSilent || to.write(data));
        from.on('close', () => link.isSilent || to.end());
    }

    const proxy = createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
        const link = { client: client.on('error', () => {}) };
        links.push(link);
        if (outage) return CUTS[outage](link);

        link.upstream = connect({ host: hostname, port: port || 5432, noDelay: true });
        link.upstream.on('error', () => {});
        client.once('data', (greeting) => (link.isListener = greeting.includes(LISTENER_NAME)));
        client.on('end', () => link.isSilent || client.destroy());
        relay(link, client, link.upstream);
        relay(link, link.upstream, client);
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    const openLinks = () => links.filter(({ client }) => !client.destroyed);

    return {
        url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` })
            .href,
        /** Cuts every connection, and each new one until `restore`. */
        cut(how) {
            outage = how;
            openLinks().forEach(CUTS[how]);
        },
        restore: () => void (outage = null),
        cutListeners: (how) =>
            openLinks()
                .filter(({ isListener }) => isListener)
                .forEach(CUTS[how]),
        close() {
            proxy.close();
            for (const { client, upstream } of links)
                [client, upstream].forEach((end) => end?.destroy());
        },
    };
}
