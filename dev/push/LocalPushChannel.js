import { noop } from '@tanstack/react-query';
import { NOTIFICATION_TARGETS } from '@turnout/rules/notifications.js';
import { listNotifications } from '../../src/services/notifications';
import { PushChannel } from '../../src/services/PushChannel';

/** Turns socket events into banners, and registers nothing remotely. */
export class LocalPushChannel extends PushChannel {
    listeners = new Set();

    /** @param {(banner: { notification: object, onOpen: Function } | null) => void} showBanner */
    constructor(showBanner) {
        super();
        this.showBanner = showBanner;
    }

    async register() {
        return null;
    }

    onMessage(listener) {
        this.listeners.add(listener);
        return () => {
            this.listeners.delete(listener);
            this.showBanner(null);
        };
    }

    /** A WebSocket class for the app to use, whose events this channel overhears. */
    overhearing(Socket) {
        const hear = ({ data }) => this.announce(JSON.parse(data)).catch(noop);
        return class extends Socket {
            constructor(url) {
                super(url);
                this.addEventListener('message', hear);
            }
        };
    }

    async announce({ id, type }) {
        if (!(type in NOTIFICATION_TARGETS)) return;
        const { items } = await listNotifications({ unread: 1 });
        const notification = items.find((item) => item.id === id);
        if (!notification || this.listeners.size === 0) return;

        const tell = (opened) =>
            this.listeners.forEach((listener) => listener({ notification, opened }));
        tell(false);
        this.showBanner({ notification, onOpen: () => tell(true) });
    }
}
