import { Eta } from 'eta';

const templates = new Eta({ views: import.meta.dirname, cache: true, autoTrim: false });

/** A GPX 1.1 file for a watch. */
export function writeGpx(title, segments) {
    // XML has no way to write these, escaped or not.
    const name = title.replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ' ');
    return templates.render('gpx', { name, segments });
}
