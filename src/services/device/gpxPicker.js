import { getDocumentAsync } from 'expo-document-picker';

/** The chosen file's `size` and a `part` for a FormData, or null if the person chose none. */
export async function pickGpx() {
    // Neither platform knows GPX's media type, so a filter would grey the files out.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (!assets?.[0]) return null;
    const [{ file, uri, size }] = assets;
    return { size, part: file ?? { uri, name: 'route.gpx', type: 'application/gpx+xml' } };
}
