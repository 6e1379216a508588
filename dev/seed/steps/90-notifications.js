const LEFT_UNREAD = 4;

/** Everyone has read all but their latest few notifications. */
export async function seed({ people }) {
    for (const person of Object.values(people)) {
        const notifications = await person.list('/notifications', { limit: 100 });
        const ids = notifications.slice(LEFT_UNREAD).map(({ id }) => id);
        await person.post('/notifications/read', { ids });
    }
}
