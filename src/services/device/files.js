import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'shared-files');

/**
 * Hands a text file to the share sheet.
 * @param {{ name: string, mimeType: string, text: string }} file
 */
export async function shareFile({ name, mimeType, text }) {
    // The file stays afterwards, since the chosen app may read it once the sheet has closed.
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
}

export async function forgetSharedFiles() {
    if (folder().exists) folder().delete();
}
