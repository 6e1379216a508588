import { createReadStream } from 'node:fs';
import sax from 'sax';
import { invalid } from '../http/errors.js';

const MAX_DEPTH = 32;
// These concern names and notes, which are thrown away.
const HARMLESS = /^(XML declaration encoding|Invalid character (in )?entity)/;

const refuse = (message) => {
    throw invalid({ file: message });
};
const refuseAsNotGpx = () => refuse('This is not a GPX file. Export the route as GPX.');
const toNumber = (text) => (text?.trim() ? Number(text) : NaN);

/**
 * The lines of a GPX 1.0 or 1.1 file: its tracks' segments, or else its routes. Nothing but
 * positions and elevation is read. It streams, so other requests are served between chunks.
 */
export async function readGpx(path) {
    const xml = sax.createStream(true);
    const lines = { trkseg: [], rte: [] };
    const open = [];
    let [isGpx, isRecording] = [false, false];
    let point;

    xml.on('opentag', ({ name, attributes }) => {
        const [parent, tag] = [open.at(-1), name.slice(name.indexOf(':') + 1)];
        isGpx ||= tag === 'gpx';
        if (!isGpx) refuseAsNotGpx();
        if (open.push(tag) > MAX_DEPTH) refuse('This GPX file is nested too deeply');

        if (`${parent} ${tag}` === 'trk trkseg' || `${parent} ${tag}` === 'gpx rte')
            lines[tag].push([]);
        if (parent === 'trkpt' && tag === 'time') isRecording = true;
        if (tag !== 'trkpt' && tag !== 'rtept') return;

        point = { lat: toNumber(attributes.lat), lng: toNumber(attributes.lon) };
        if (!(Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180)) {
            refuse('A point in this GPX file has no valid latitude and longitude');
        }
        lines[tag === 'trkpt' ? 'trkseg' : 'rte'].at(-1)?.push(point);
    });
    xml.on('closetag', () => open.pop());
    xml.on('text', (text) => {
        if (open.at(-1) !== 'ele' || !['trkpt', 'rtept'].includes(open.at(-2))) return;
        // Devices write a huge number, or nothing, where they had no reading.
        if (Math.abs(toNumber(text)) < 9000) point.ele = toNumber(text);
    });
    xml.on('error', ({ message }) => {
        if (HARMLESS.test(message)) return;
        if (!isGpx) refuseAsNotGpx();
        refuse('This GPX file is damaged or cut short. Export it again.');
    });

    for await (const chunk of createReadStream(path)) xml.write(chunk);
    xml.end();
    if (!isGpx) refuseAsNotGpx();

    // A file that has both describes one way twice.
    const [tracks, routes] = [lines.trkseg, lines.rte].map((all) =>
        all.filter((line) => line.length > 1),
    );
    return { segments: tracks.length > 0 ? tracks : routes, isRecording };
}
