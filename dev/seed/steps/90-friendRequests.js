// Who asked whom, and how many hours ago.
const REQUESTS = [
    ['maya', 'marcus', 30],
    ['tasha', 'diego', 3],
    ['grace', 'priya', 2],
    ['sam', 'maya', 4],
    ['elena', 'maya', 0.3],
];

export async function seed({ people, schedule }) {
    for (const [from, to, hours] of REQUESTS) {
        schedule(hours, () => people[from].post('/friends/requests', { userId: people[to].id }));
    }
}
