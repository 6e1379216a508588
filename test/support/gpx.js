const DEGREES_PER_METRE = 1 / 111_195;

/** Points 10 m apart, due north from `start`, climbing 1 m in every 100. */
export function pointsNorth(start, metres) {
    return Array.from({ length: metres / 10 + 1 }, (_, step) => ({
        lat: start.lat + step * 10 * DEGREES_PER_METRE,
        lng: start.lng,
        ele: 180 + step / 10,
    }));
}

export const gpxFile = (inside, version = '1.1') =>
    `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="${version}">\n${inside}\n</gpx>\n`;

/** What a watch saves: times and heart rates beside the positions. */
export function recording(...segments) {
    const point = ({ lat, lng, ele }) => `
        <trkpt lat="${lat}" lon="${lng}">
            <ele>${ele}</ele><time>2026-05-04T06:00:00Z</time>
            <extensions><gpxtpx:hr>heartbeat</gpxtpx:hr></extensions>
        </trkpt>`;
    const segment = (points) => `<trkseg>${points.map(point).join('')}</trkseg>`;
    return gpxFile(`<trk><name>From my flat</name>${segments.map(segment).join('')}</trk>`);
}
