import { EXPORT_FILE_NAME } from '@turnout/rules/privacy.js';
import { openBrowserAsync } from 'expo-web-browser';
import { client } from './client';
import { shareFile } from './device/files';

export function deleteAccount() {
    return client.delete('/me');
}

/** Fetches the person's own data and hands it over as one JSON file. */
export async function downloadMyData() {
    const text = JSON.stringify(await client.get('/me/export'), null, 2);
    await shareFile({ name: EXPORT_FILE_NAME, mimeType: 'application/json', text });
}

/** Opens one of the server's public pages, such as '/privacy'. */
export function openPublicPage(url) {
    return openBrowserAsync(client.getUri({ url }));
}
