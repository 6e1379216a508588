export const PALETTES = {
    light: {
        land: '#F1EFEA',
        grid: '#E0DDD5',
        campus: '#ECE7DC',
        green: '#CBE7C0',
        pitch: '#B5DCA9',
        sand: '#F5EBC8',
        water: '#AED6F1',
        building: '#E1DDD5',
        rail: '#D9D5CE',
        street: '#FFFFFF',
        avenue: '#FFFFFF',
        kerb: '#DEDAD1',
        highway: '#FAD9A1',
        placeName: '#5A6068',
        parkName: '#33703A',
        roadName: '#6A6A6A',
    },
    dark: {
        land: '#212328',
        grid: '#30333A',
        campus: '#26282D',
        green: '#213729',
        pitch: '#294532',
        sand: '#37352A',
        water: '#14293D',
        building: '#2D3036',
        rail: '#2E3137',
        street: '#31343B',
        avenue: '#3F434B',
        kerb: '#1C1E22',
        highway: '#5E5646',
        placeName: '#B4B9C2',
        parkName: '#86BF90',
        roadName: '#9CA1AA',
    },
};

/** Bottom to top. A line has a `width` in points at zoom 13; anything else is filled. */
export const LAYERS = [
    { kind: 'campus', fromZoom: 12 },
    { kind: 'green' },
    { kind: 'pitch', fromZoom: 12 },
    { kind: 'sand' },
    { kind: 'water' },
    { kind: 'building', fromZoom: 13 },
    { kind: 'rail', width: 0.7, fromZoom: 12 },
    { kind: 'street', width: 3, paint: 'kerb', fromZoom: 13.5 },
    { kind: 'avenue', width: 5, paint: 'kerb', fromZoom: 11 },
    { kind: 'street', width: 2, fromZoom: 11 },
    { kind: 'avenue', width: 3.6 },
    { kind: 'ramp', width: 1.6, paint: 'highway', fromZoom: 11 },
    { kind: 'highway', width: 4.2 },
];

/** In order of priority, where two names would overlap. */
export const NAME_STYLES = {
    city: { fromZoom: 0, toZoom: 12, size: 17, weight: '700', paint: 'placeName', room: 10 },
    park: { fromZoom: 11.5, size: 11, weight: '500', paint: 'parkName', room: 12 },
    district: { fromZoom: 10, toZoom: 15, size: 12, weight: '600', paint: 'placeName', room: 22 },
    landmark: { fromZoom: 13, size: 11, weight: '500', paint: 'placeName', room: 10 },
    avenue: { fromZoom: 12.5, size: 10, weight: '400', paint: 'roadName', room: 12 },
    street: { fromZoom: 14, size: 10, weight: '400', paint: 'roadName', room: 8 },
};

export const NAME_FONT = 'Roboto, Helvetica, Arial, sans-serif';

export function showsAt(zoom, { fromZoom = 7, toZoom = Infinity }) {
    return zoom >= fromZoom && zoom < toZoom;
}

/** Roads widen more slowly than the ground does. */
export const lineWidth = (width, zoom) => width * 1.55 ** (zoom - 13);
