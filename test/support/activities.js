export const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** A valid body for a public run, tomorrow, in the host's home area. */
export function activityBody(host, fields = {}) {
    return {
        sport: 'run',
        title: 'Morning run',
        startAt: hoursFromNow(24),
        timeZone: 'America/Chicago',
        durationMin: 60,
        lat: host.homeLat,
        lng: host.homeLng,
        placeLabel: 'The fountain',
        paceLevel: 'easy',
        visibility: 'public',
        ...fields,
    };
}

export const postActivity = (host, fields) => host.post('/activities', activityBody(host, fields));

export const idsOf = (items) => items.map(({ id }) => id);
