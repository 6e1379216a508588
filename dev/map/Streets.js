import { memo } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { worldSize } from '../../src/utils/mapGeometry';
import { LAYERS, lineWidth, NAME_FONT, NAME_STYLES, showsAt } from './cartography';
import { placeNames } from './placeNames';
import { toScreen } from './projection';
import { scaleOf } from './scale';

// The tiles stop just off the shore. This carries Lake Michigan on to the east of them.
const OPEN_LAKE = {
    x: 2103 / 2 ** 13,
    y: 3042 / 2 ** 13,
    span: 5 / 2 ** 13,
    extent: 100,
    paths: { water: 'M0 0H100V100H0' },
    names: [],
};

function gridPath(frame) {
    const { length } = scaleOf(frame);
    const corner = toScreen({ x: 0.5, y: 0.5 }, frame);
    const lines = (offset, size) =>
        Array.from(
            { length: Math.ceil(size / length) + 1 },
            (_, index) => (offset % length) + index * length,
        );
    return [
        ...lines(corner.x, frame.width).map((x) => `M${x} 0V${frame.height}`),
        ...lines(corner.y, frame.height).map((y) => `M0 ${y}H${frame.width}`),
    ].join('');
}

function tilesInFrame(tiles, frame) {
    return tiles
        .map((tile) => ({
            ...tile,
            ...toScreen(tile, frame),
            key: `${tile.x} ${tile.y}`,
            size: tile.span * worldSize(frame.zoom),
        }))
        .filter(({ x, y, size }) => x < frame.width && y < frame.height && x > -size && y > -size);
}

function drawShapes({ key, x, y, size, extent, paths }, { kind, width }, color, zoom) {
    const scale = size / extent;
    const paint = width
        ? { fill: 'none', stroke: color, strokeWidth: lineWidth(width, zoom) / scale }
        : { fill: color };
    return (
        <Path
            key={key}
            d={paths[kind]}
            transform={`translate(${x} ${y}) scale(${scale})`}
            {...paint}
        />
    );
}

function drawName({ key, kind, text, x, y, angle = 0 }, palette) {
    const { size, weight, paint } = NAME_STYLES[kind];
    const type = {
        dy: size / 3,
        fontSize: size,
        fontWeight: weight,
        fontFamily: NAME_FONT,
        textAnchor: 'middle',
    };
    return (
        <G key={key} transform={`translate(${x} ${y}) rotate(${angle})`}>
            <Text
                {...type}
                fill="none"
                stroke={palette.land}
                strokeWidth={2.5}
                strokeLinejoin="round"
            >
                {text}
            </Text>
            <Text {...type} fill={palette[paint]}>
                {text}
            </Text>
        </G>
    );
}

/** The ground: streets where there are tiles, and a grid of the scale bar's length elsewhere. */
export const Streets = memo(function Streets({ tiles, palette, ...frame }) {
    const shown = tilesInFrame(tiles.length > 0 ? [...tiles, OPEN_LAKE] : [], frame);
    return (
        <Svg width={frame.width} height={frame.height}>
            <Path d={gridPath(frame)} stroke={palette.grid} />
            {shown.map(({ key, x, y, size }) => (
                <Rect
                    key={key}
                    x={x}
                    y={y}
                    width={size + 1}
                    height={size + 1}
                    fill={palette.land}
                />
            ))}
            {LAYERS.filter((layer) => showsAt(frame.zoom, layer)).map((layer) => {
                const { kind, paint = kind } = layer;
                return (
                    <G key={`${kind} ${paint}`} strokeLinecap="round" strokeLinejoin="round">
                        {shown
                            .filter((tile) => tile.paths[kind])
                            .map((tile) => drawShapes(tile, layer, palette[paint], frame.zoom))}
                    </G>
                );
            })}
            {placeNames(tiles, frame).map((name) => drawName(name, palette))}
        </Svg>
    );
});
