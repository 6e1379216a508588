const LEFT_UNREAD = 4;

async function catchUp(person) {
    const unread = await person.list('/notifications', { unread: 1, limit: 100 });
    await person.post('/notifications/read', {
        ids: unread.slice(LEFT_UNREAD).map(({ id }) => id),
    });
}

/** Everyone has read all but their latest few notifications. */
export async function seed({ people, schedule }) {
    schedule(0, () => Promise.all(Object.values(people).map(catchUp)));
}
