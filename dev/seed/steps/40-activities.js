import { readFile } from 'node:fs/promises';
import { SPORTS } from '@turnout/rules/sports.js';
import { next } from '../calendar.js';
import { PLACES } from '../places.js';

async function readPlans(sport) {
    return JSON.parse(await readFile(new URL(`../activities/${sport}.json`, import.meta.url)));
}

export async function seed({ people, activities, hoursAgo }) {
    await hoursAgo(72, async () => {
        for (const sport of SPORTS) {
            for (const { host, when, weeksLater, place, ...fields } of await readPlans(sport)) {
                activities[fields.title] = await people[host].post('/activities', {
                    sport,
                    visibility: 'public',
                    ...next(when, weeksLater),
                    ...PLACES[place],
                    ...fields,
                });
            }
        }
    });
}
