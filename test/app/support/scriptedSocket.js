/**
 * A WebSocket class for `parts.WebSocket`, whose server side a test plays. `sockets` holds each one
 * that the app made, and none opens until the test calls its `accept`.
 */
export function scriptedSocket() {
    return class ScriptedSocket extends EventTarget {
        static sockets = [];

        readyState = 0;

        constructor(url) {
            super();
            this.url = url;
            ScriptedSocket.sockets.push(this);
        }

        accept() {
            this.readyState = 1;
            this.dispatchEvent(new Event('open'));
        }

        emit(event) {
            this.dispatchEvent(
                Object.assign(new Event('message'), { data: JSON.stringify(event) }),
            );
        }

        close(code = 1006) {
            this.readyState = 3;
            this.dispatchEvent(Object.assign(new Event('close'), { code }));
        }
    };
}
