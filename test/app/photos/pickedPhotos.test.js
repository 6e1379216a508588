import { ImageManipulator } from 'expo-image-manipulator';
import { connectClient } from '../../../src/services/client';
import {
    adoptPhoto,
    discardAllPhotos,
    withUploadedPhotos,
} from '../../../src/services/pickedPhotos';

const mockDisk = new Map();

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: async () => true } }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
    class Entry {
        constructor(...parts) {
            this.uri = parts.map((part) => part.uri ?? part).join('/');
            this.name = this.uri.split('/').at(-1);
            this.size = mockDisk.get(this.uri)?.size;
            this.exists = this.within().length > 0;
        }
        within() {
            return [...mockDisk.keys()].filter((uri) => uri.startsWith(this.uri));
        }
        create() {}
        list() {
            return this.within().map((uri) => new Entry(uri));
        }
        delete() {
            mockDisk.delete(this.uri);
        }
        async move({ uri }) {
            mockDisk.set(uri, mockDisk.get(this.uri));
            this.delete();
        }
    }
    return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});

const keptFiles = () =>
    [...mockDisk].filter(([uri]) => uri.startsWith('file:///documents')).map(([, file]) => file);

/** Picks a photo whose JPEG takes a byte a pixel at full quality. */
function pick(size) {
    let { width, height } = size;
    ImageManipulator.manipulate.mockReturnValueOnce({
        release() {},
        resize(to) {
            const scale = to.width ? to.width / width : to.height / height;
            [width, height] = [width * scale, height * scale];
        },
        renderAsync: async () => ({
            width,
            height,
            release() {},
            async saveAsync({ compress }) {
                const uri = `file:///cache/${width}-${compress}`;
                mockDisk.set(uri, { width, height, size: width * height * compress });
                return { uri };
            },
        }),
    });
    return adoptPhoto('file:///picker/photo.heic');
}

const upload = jest.fn();
const save = withUploadedPhotos(async (fields) => fields);

beforeEach(() => {
    mockDisk.clear();
    upload.mockReset().mockRejectedValue(new Error('Network Error'));
    connectClient({ apiUrl: 'https://turnout.example', adapter: upload });
});

test('photos are only ever shrunk, to 1600 px and under 1 MB, and kept until signing out', async () => {
    const photoUrls = [pick({ width: 3000, height: 4000 }), pick({ width: 800, height: 600 })];
    await expect(save({ photoUrls: [photoUrls[1]] })).rejects.toThrow("A photo didn't upload");

    expect(keptFiles()).toMatchObject([
        { width: 1200, height: 1600 },
        { width: 800, height: 600 },
    ]);
    expect(keptFiles()[0].size).toBeLessThan(1_000_000);

    await discardAllPhotos();
    expect(keptFiles()).toEqual([]);
    await expect(save({ photoUrls })).rejects.toThrow('Remove it and choose another');
});

test('a save that is tried again reuses the upload, and success frees the file', async () => {
    const [saved, url] = ['https://turnout.example/photos/1', 'https://turnout.example/photos/2'];
    upload.mockResolvedValue({ status: 201, data: { url } });
    const fields = { title: 'Run', photoUrls: [pick({ width: 800, height: 600 }), saved] };

    const failingSave = withUploadedPhotos(() => Promise.reject(new Error('Down')));
    await expect(failingSave(fields)).rejects.toThrow('Down');
    expect(keptFiles()).toHaveLength(1);

    expect(await save(fields)).toEqual({ title: 'Run', photoUrls: [url, saved] });
    expect(upload).toHaveBeenCalledTimes(1);
    expect(keptFiles()).toEqual([]);
});
