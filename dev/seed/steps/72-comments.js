import { readFile } from 'node:fs/promises';
import { comment } from '../../../test/support/comments.js';
import { pathOf } from '../../../test/support/seats.js';

// Each line is "handle: text", or "handle!: text" for an announcement.
const THREADS = JSON.parse(await readFile(new URL('../threads.json', import.meta.url)));
const LINE = /^(\w+)(!?): (.+)$/;
const HOURS_BETWEEN_LINES = 0.6;
const HOURS_BETWEEN_THREADS = 1.3;

export async function seed({ people, activities, schedule }) {
    const lines = Object.entries(THREADS).flatMap(([title, thread], position) =>
        thread.map((line, index) => ({ title, line, age: thread.length - index, position })),
    );
    for (const { title, line, age, position } of lines) {
        const [, handle, mark, body] = LINE.exec(line);
        const [author, activity] = [people[handle], activities[title]];
        schedule(age * HOURS_BETWEEN_LINES + position * HOURS_BETWEEN_THREADS, async () => {
            await comment(author, activity, body, { isAnnouncement: mark === '!' });
            if (author.id === activity.hostId) return;
            const targetUserId = age % 3 === 0 ? activity.hostId : null;
            await author.post(pathOf(activity, 'cheers'), { targetUserId });
        });
    }
}
