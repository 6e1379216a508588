const CHECK_EVERY_MS = 15_000;

let waiting = [];

function showDue(onOpen) {
    const due = waiting.filter(({ at }) => at <= Date.now());
    waiting = waiting.filter((reminder) => !due.includes(reminder));
    for (const { activityId, title, body } of due) {
        if (window.confirm(`Reminder: ${title}\n${body}\n\nOpen it?`)) onOpen(activityId);
    }
}

/** Stands in for the phone's reminders, with a browser dialog while the tab is open. */
export const browserReminders = {
    isAllowed: async () => true,
    async replaceAll(wanted) {
        waiting = wanted;
    },
    async clear() {
        waiting = [];
    },
    onOpen(listener) {
        const timer = setInterval(() => showDue(listener), CHECK_EVERY_MS);
        return () => clearInterval(timer);
    },
};
