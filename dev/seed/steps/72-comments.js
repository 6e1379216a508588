import { readFile } from 'node:fs/promises';
import { comment } from '../../../test/support/comments.js';
import { pathOf } from '../../../test/support/seats.js';

// Each line is "handle: text", or "handle!: text" for an announcement.
const THREADS = JSON.parse(await readFile(new URL('../threads.json', import.meta.url)));
const LINE = /^(\w+)(!?): (.+)$/;
const HOURS_BETWEEN_LINES = 0.4;

export async function seed({ people, activities, hoursAgo }) {
    const lines = Object.entries(THREADS).flatMap(([title, thread]) =>
        thread.map((line, index) => ({ title, line, age: thread.length - index })),
    );
    for (const { title, line, age } of lines.sort((one, other) => other.age - one.age)) {
        const [, handle, mark, body] = LINE.exec(line);
        const [author, activity] = [people[handle], activities[title]];
        await hoursAgo(age * HOURS_BETWEEN_LINES, async () => {
            await comment(author, activity, body, { isAnnouncement: mark === '!' });
            if (author.id === activity.hostId) return;
            const targetUserId = age % 3 === 0 ? activity.hostId : null;
            await author.post(pathOf(activity, 'cheers'), { targetUserId });
        });
    }
}
