import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { forgetSharedFiles, shareFile } from '../../../src/services/device/files';
import { pickGpx } from '../../../src/services/device/gpxPicker';
import { choosePhotos } from '../../../src/services/device/photoLibrary';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CANCELLED = { canceled: true, assets: null };

test('any document can be picked as a route, and is sent with a type, which Android insists on', async () => {
    const uri = 'file:///cache/DocumentPicker/1.gpx';
    getDocumentAsync.mockResolvedValue({
        canceled: false,
        assets: [{ uri, name: 'Søndag "løb".gpx', size: 900 }],
    });

    expect(await pickGpx()).toEqual({
        size: 900,
        part: { uri, name: 'route.gpx', type: 'application/gpx+xml' },
    });
    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('closing a picker chooses nothing', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED);
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);
    expect(await pickGpx()).toBeNull();
    expect(await choosePhotos({ limit: 4 })).toEqual([]);
});

test('the photo picker either crops one or takes several, since it cannot do both', async () => {
    launchImageLibraryAsync.mockResolvedValue({
        canceled: false,
        assets: [{ uri: 'file:///1.heic' }],
    });
    expect(await choosePhotos({ limit: 1, square: true })).toEqual(['file:///1.heic']);
    await choosePhotos({ limit: 3 });

    const [[one], [several]] = launchImageLibraryAsync.mock.calls;
    expect(one).toMatchObject({ allowsEditing: true, allowsMultipleSelection: false });
    expect(several).toEqual({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        selectionLimit: 3,
    });
});

test('a shared file holds the latest text, and stays until signing out', async () => {
    const file = { name: 'turnout.json', mimeType: 'application/json' };
    await shareFile({ ...file, text: '"an older, longer copy"' });
    await shareFile({ ...file, text: '"Zoë"' });

    const [uri, options] = shareAsync.mock.lastCall;
    expect(options).toEqual({ mimeType: file.mimeType });
    expect(await new File(uri).text()).toBe('"Zoë"');
    await forgetSharedFiles();
    expect(new File(uri).exists).toBe(false);
});
