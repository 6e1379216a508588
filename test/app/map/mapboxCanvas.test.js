import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { createMapboxCanvas } from '../../../src/components/map/MapboxCanvas';
import { MapSurface } from '../../../src/components/map/MapSurface';
import { DARK_LOOK, LIGHT_LOOK } from '../../../src/constants/theme';
import { PartsContext } from '../../../src/hooks/useParts';
import { toFeature } from '../../../src/utils/mapGeometry';

jest.mock('@rnmapbox/maps', () => ({
    setAccessToken: jest.fn(async (token) => token),
    setTelemetryEnabled: jest.fn(),
    StyleURL: { Outdoors: 'outdoors', Dark: 'dark' },
    Camera: 'Camera',
    CircleLayer: 'CircleLayer',
    Images: 'Images',
    MapView: 'MapView',
    MarkerView: 'MarkerView',
    ShapeSource: 'ShapeSource',
    SymbolLayer: 'SymbolLayer',
}));

const PARK = { lat: 41.9214, lng: -87.6337 };
const PINS = [
    { ...PARK, id: 'a', sport: 'run', count: 1 },
    { ...PARK, id: 'b', sport: 'padel', count: 3, lat: 41.92141 },
];
const CLUSTER = { ...toFeature(PARK), properties: { cluster: true, point_count: 2, count: 4 } };

const native = {
    setCamera: jest.fn(),
    getClusterExpansionZoom: jest.fn(),
    getClusterLeaves: jest.fn(),
};
const propsOf = (type) => screen.UNSAFE_queryByType(type)?.props;
const emit = (type, event, payload) => act(async () => propsOf(type)[event](payload));

async function showMap({ token = 'pk.test', theme = LIGHT_LOOK, ...props } = {}) {
    render(
        <ThemeProvider theme={theme}>
            <PartsContext value={{ MapCanvas: createMapboxCanvas(token) }}>
                <MapSurface camera={{ center: PARK, zoom: 12 }} marker={PARK} {...props} />
            </PartsContext>
        </ThemeProvider>,
        { createNodeMock: () => native },
    );
    await act(async () => {});
}

test('no map is drawn until the token is set, and then telemetry is off', async () => {
    let accept;
    setAccessToken.mockReturnValueOnce(new Promise((resolve) => (accept = resolve)));
    await showMap();
    expect(propsOf('MapView')).toBeUndefined();

    await act(async () => accept());
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(propsOf('Camera').defaultSettings.centerCoordinate).toEqual([PARK.lng, PARK.lat]);
});

test('the style follows the theme, and the credits clear what covers the map', async () => {
    await showMap({ theme: DARK_LOOK, bottomInset: 200 });
    const { styleURL, logoPosition, attributionPosition } = propsOf('MapView');
    expect(styleURL).toBe('dark');
    expect(Math.min(logoPosition.bottom, attributionPosition.bottom)).toBeGreaterThan(200);
});

test('presses and views beyond the date line come back as valid coordinates', async () => {
    const [onPress, onSettle] = [jest.fn(), jest.fn()];
    await showMap({ onPress, onSettle });
    await emit('MapView', 'onPress', toFeature({ lat: -17, lng: 181 }));
    await emit('MapView', 'onMapIdle', {
        properties: { bounds: { sw: [179, -18], ne: [182, -16] } },
    });
    expect(onPress).toHaveBeenCalledWith({ lat: -17, lng: -179 });
    expect(onSettle).toHaveBeenCalledWith([179, -18, -178, -16]);
});

test('a cluster zooms in, or hands over its pins when no zoom can part them', async () => {
    const onPinsPress = jest.fn();
    await showMap({ pins: PINS, onPinsPress });

    native.getClusterExpansionZoom.mockResolvedValueOnce(15);
    await emit('ShapeSource', 'onPress', { features: [CLUSTER] });
    expect(native.setCamera).toHaveBeenLastCalledWith(expect.objectContaining({ zoomLevel: 15 }));
    expect(onPinsPress).not.toHaveBeenCalled();

    native.getClusterExpansionZoom.mockResolvedValueOnce(18);
    native.getClusterLeaves.mockResolvedValueOnce(propsOf('ShapeSource').shape);
    await emit('ShapeSource', 'onPress', { features: [CLUSTER] });
    expect(onPinsPress).toHaveBeenCalledWith(PINS);
});

test('coordinates replace only a map that never loaded', async () => {
    await showMap();
    await emit('MapView', 'onMapLoadingError');
    expect(screen.getByText('41.9214° N, 87.6337° W')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Reload map' }));
    await act(async () => {});
    await emit('MapView', 'onDidFinishLoadingStyle');
    await emit('MapView', 'onMapLoadingError');
    expect(screen.queryByText("The map couldn't load.")).toBeNull();
});

test('a build without a token shows coordinates', async () => {
    await showMap({ token: '' });
    expect(screen.getByText("The map couldn't load.")).toBeOnTheScreen();
    expect(setAccessToken).not.toHaveBeenCalled();
});
