/** A `reminders` part that keeps what is `scheduled`. The person's `answer` to the prompt is given. */
export function memoryReminders({ answer = true } = {}) {
    let listener;
    const part = {
        scheduled: [],
        prompts: 0,
        allowed: false,
        tap: (activityId) => listener(activityId),
        async isAllowed({ ask }) {
            if (ask && !part.allowed) {
                part.prompts += 1;
                part.allowed = answer;
            }
            return part.allowed;
        },
        async replaceAll(wanted) {
            part.scheduled = wanted;
        },
        clear: () => part.replaceAll([]),
        onOpen(next) {
            listener = next;
            return () => (listener = undefined);
        },
    };
    return part;
}
