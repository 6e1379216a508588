import ICAL from 'ical.js';

/** Makes the secret address that `path` manages, and returns it. */
export const makeAddress = async (person, path) => (await person.post(path)).url;

export const linkTo = (host, activity) => makeAddress(host, `/activities/${activity.id}/link`);

export const tokenOf = (url) => url.split('/').at(-1);

/** What the app learns when `person` opens a link. */
export const follow = (person, url) => person.get(`/links/${tokenOf(url)}`);

/** Opens an address signed out. */
export async function visit(url) {
    const response = await fetch(url);
    return { status: response.status, headers: response.headers, text: await response.text() };
}

/** A calendar's events, as ical.js reads them. */
export function eventsIn(text) {
    return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
        const { uid, sequence, summary, location, description, startDate, endDate } =
            new ICAL.Event(component);
        return {
            uid,
            sequence,
            title: summary,
            location,
            description,
            startAt: startDate.toJSDate().toISOString(),
            endAt: endDate.toJSDate().toISOString(),
            status: component.getFirstPropertyValue('status'),
            geo: component.getFirstPropertyValue('geo'),
        };
    });
}

export const eventsAt = async (url) => eventsIn((await visit(url)).text);
