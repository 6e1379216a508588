import { signIn } from '../../../test/support/people.js';

const HOMES = {
    riverNorth: [41.89, -87.63],
    lincolnPark: [41.92, -87.65],
    lakeview: [41.94, -87.65],
    wickerPark: [41.91, -87.68],
    loganSquare: [41.93, -87.71],
    westLoop: [41.88, -87.65],
    southLoop: [41.86, -87.63],
    pilsen: [41.86, -87.66],
    hydePark: [41.79, -87.59],
};

const PEOPLE = [
    ['maya', 'Maya Okafor', 'riverNorth', 'run cycling padel hike'],
    ['diego', 'Diego Ramírez', 'pilsen', 'run other cycling'],
    ['priya', 'Priya Nair', 'westLoop', 'badminton tennis walk'],
    ['tom', 'Tom Kowalski', 'loganSquare', 'cycling hike'],
    ['hana', 'Hana Sato', 'lincolnPark', 'run tennis other'],
    ['marcus', 'Marcus Bell', 'hydePark', 'run pickleball other'],
    ['elena', 'Elena Petrova', 'lakeview', 'tennis padel'],
    ['sam', 'Sam Whitaker', 'wickerPark', 'hike walk cycling'],
    ['aisha', 'Aisha Rahman', 'southLoop', 'walk badminton run'],
    ['lucas', 'Lucas Ferreira', 'westLoop', 'padel other run'],
    ['grace', 'Grace Kim', 'lakeview', 'pickleball run badminton'],
    ['noah', 'Noah Goldberg', 'lincolnPark', 'cycling run tennis'],
    ['zoe', 'Zoë Laurent', 'wickerPark', 'hike other padel'],
    ['andre', 'André Williams', 'southLoop', 'tennis pickleball cycling'],
    ['linh', 'Linh Nguyễn', 'lakeview', 'badminton walk hike'],
    ['owen', "Owen O'Connell", 'loganSquare', 'run hike other'],
    ['carmen', 'Carmen Ortiz', 'pilsen', 'walk pickleball padel'],
    ['wei', 'Wei Zhang', 'southLoop', 'badminton cycling tennis'],
    ['ruth', 'Ruth Abernathy', 'hydePark', 'walk pickleball hike'],
    ['kofi', 'Kofi Mensah', 'hydePark', 'run cycling other'],
    ['ingrid', 'Ingrid Lindqvist', 'lincolnPark', 'padel hike run'],
    ['omar', 'Omar Haddad', 'riverNorth', 'padel tennis badminton'],
    ['jess', 'Jess Romano', 'wickerPark', 'pickleball other walk'],
    ['arjun', 'Arjun Mehta', 'westLoop', 'badminton run pickleball'],
    ['tasha', 'Tasha Greene', 'loganSquare', 'cycling walk run'],
];

export async function seed({ server, people, hoursAgo }) {
    for (const [index, [handle, displayName, home, sports]] of PEOPLE.entries()) {
        const [homeLat, homeLng] = HOMES[home];
        // One a day, and none so long ago that their session has expired.
        const client = await hoursAgo((85 - index) * 24, () => signIn(server, `seed-${handle}`));
        const account = await client.patch('/me', {
            handle,
            displayName,
            sports: sports.split(' '),
            homeLat,
            homeLng,
            acceptsRules: true,
        });
        people[handle] = { ...client, ...account };
    }
}
