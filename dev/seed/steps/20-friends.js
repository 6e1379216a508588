import { befriend } from '../../../test/support/people.js';

// Each friendship is named once. People mostly know those who share a sport or a neighbourhood.
const FRIENDS = {
    maya: 'diego priya tom hana lucas noah ingrid omar zoe',
    diego: 'lucas carmen kofi marcus owen tom',
    priya: 'arjun wei aisha linh omar hana',
    tom: 'sam tasha owen noah',
    hana: 'noah grace elena ingrid',
    marcus: 'kofi ruth andre',
    elena: 'omar ingrid andre grace',
    sam: 'zoe jess tasha linh',
    aisha: 'wei andre arjun',
    lucas: 'omar ingrid arjun',
    grace: 'linh jess arjun',
    carmen: 'ruth jess',
    owen: 'tasha zoe',
    kofi: 'ruth noah',
};

export async function seed({ people, hoursAgo }) {
    await hoursAgo(59 * 24, async () => {
        for (const [handle, friends] of Object.entries(FRIENDS)) {
            for (const friend of friends.split(' ')) await befriend(people[handle], people[friend]);
        }
    });
}
