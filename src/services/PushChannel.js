/**
 * A way for notifications to reach the person outside the Notifications tab. An entry point may
 * hand `<App>` an instance of a subclass as `parts.pushChannel`. Production hands in none.
 * @interface
 */
export class PushChannel {
    /** @returns {Promise<string | null>} This device's token, or null where it has none. */
    register() {
        throw new Error('A PushChannel must implement register');
    }

    /**
     * @param {(message: { notification: object, opened: boolean }) => void} listener Hears of each
     * notification as it arrives, and again, with `opened`, if the person taps it.
     * @returns {() => void} Stops listening.
     */
    onMessage(listener) {
        throw new Error('A PushChannel must implement onMessage');
    }
}
