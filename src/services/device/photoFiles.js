// Picked photos that are not saved yet. They go by name, since iOS moves the folder on an update.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'picked-photos');

export async function sizeOf(uri) {
    return new File(uri).size;
}

export async function keepFile(name, uri) {
    folder().create({ idempotent: true });
    await new File(uri).move(new File(folder(), name));
}

/** A `uri` to show, and a `part` for a FormData. Rejects when the file is gone. */
export async function openFile(name) {
    const { exists, uri } = new File(folder(), name);
    if (!exists) throw new Error(`${name} is gone`);
    return { uri, part: { uri, name, type: 'image/jpeg' } };
}

export async function listFiles() {
    return folder().exists
        ? folder()
              .list()
              .map(({ name }) => name)
        : [];
}

export async function deleteFile(name) {
    new File(folder(), name).delete();
}
