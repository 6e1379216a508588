import { VectorTile, VectorTileFeature } from '@mapbox/vector-tile';
import { readdir, readFile } from 'node:fs/promises';
import { PbfReader } from 'pbf';

const CHICAGO = new URL('real-world/chicago/', import.meta.resolve('@mapbox/mvt-fixtures'));

/** What is drawn, by the tile layer, geometry and feature classes that it comes from. */
const SHAPES = {
    green: ['landuse', 'Polygon', ['park', 'grass', 'wood', 'scrub', 'cemetery']],
    pitch: ['landuse', 'Polygon', ['pitch']],
    sand: ['landuse', 'Polygon', ['sand']],
    campus: ['landuse', 'Polygon', ['school', 'hospital']],
    water: ['water', 'Polygon'],
    building: ['building', 'Polygon'],
    rail: ['road', 'LineString', ['major_rail']],
    street: ['road', 'LineString', ['street', 'street_limited', 'pedestrian', 'link']],
    avenue: ['road', 'LineString', ['primary', 'secondary', 'tertiary']],
    ramp: ['road', 'LineString', ['motorway_link']],
    highway: ['road', 'LineString', ['motorway', 'trunk']],
};
const GREEN_PLACES = ['Park', 'Golf Course', 'Forest', 'Nature Reserve', 'Beach'];
const LANDMARKS = ['Museum', 'Stadium', 'University', 'Attraction', 'Marina'];

function featuresOf(tile, layerName) {
    const layer = tile.layers[layerName];
    return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index));
}

function toPath(tile, [layerName, geometry, classes]) {
    return featuresOf(tile, layerName)
        .filter(({ type }) => VectorTileFeature.types[type] === geometry)
        .filter(({ properties }) => classes?.includes(properties.class) ?? true)
        .filter(({ properties }) => properties.structure !== 'tunnel')
        .flatMap((feature) => feature.loadGeometry())
        .map((line) => `M${line.map(({ x, y }) => `${x} ${y}`).join('L')}`)
        .join('');
}

function nameAt(feature, kind) {
    const [[at]] = feature.loadGeometry();
    return { kind, text: feature.properties.name, rank: feature.properties.localrank, at };
}

/** A road is named along its longest straight stretch. */
function nameAlong(feature) {
    const [[from, to]] = feature
        .loadGeometry()
        .flatMap((line) => line.slice(1).map((point, index) => [line[index], point]))
        .sort(([a, b], [c, d]) => c.dist(d) - a.dist(b));
    const degrees = Math.round((to.angleTo(from) * 180) / Math.PI);
    return {
        kind: feature.properties.class === 'street' ? 'street' : 'avenue',
        text: feature.properties.name,
        rank: -from.dist(to),
        at: from.add(to).div(2),
        // Never upside down, and upright roads all read from the bottom.
        angle: ((degrees + 280) % 180) - 100,
    };
}

function namesOf(tile) {
    const pointsOfInterest = (types, kind) =>
        featuresOf(tile, 'poi_label')
            .filter(({ properties }) => types.includes(properties.type))
            .map((feature) => nameAt(feature, kind));
    return [
        ...featuresOf(tile, 'place_label').map((feature) =>
            nameAt(feature, feature.properties.type === 'city' ? 'city' : 'district'),
        ),
        ...pointsOfInterest(GREEN_PLACES, 'park'),
        ...pointsOfInterest(LANDMARKS, 'landmark'),
        ...featuresOf(tile, 'road_label').map(nameAlong),
    ];
}

async function readTile(fileName) {
    const [zoom, column, row] = fileName.match(/\d+/g).map(Number);
    const tile = new VectorTile(new PbfReader(await readFile(new URL(fileName, CHICAGO))));
    const [{ extent }] = Object.values(tile.layers);
    const span = 2 ** -zoom;
    // A tile repeats the names that lie just beyond its edges.
    const isInside = ({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) < extent;

    return {
        x: column * span,
        y: row * span,
        span,
        extent,
        paths: Object.fromEntries(
            Object.entries(SHAPES).map(([kind, source]) => [kind, toPath(tile, source)]),
        ),
        names: namesOf(tile)
            .filter(({ text, at }) => text && isInside(at))
            .map(({ at, ...name }) => ({
                ...name,
                x: (column + at.x / extent) * span,
                y: (row + at.y / extent) * span,
            })),
    };
}

/**
 * Chicago as tiles of SVG paths and names. `x`, `y` and `span` are fractions of the Mercator
 * world, and a tile's paths run from 0 to its `extent`.
 */
export async function readStreets() {
    return Promise.all((await readdir(CHICAGO)).map(readTile));
}
