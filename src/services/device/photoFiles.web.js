// A browser keeps picked photos in its Cache Storage, which outlasts the tab.
const folder = () => caches.open('picked-photos');

const readBlob = async (uri) => (await fetch(uri)).blob();

export async function sizeOf(uri) {
    return (await readBlob(uri)).size;
}

export async function keepFile(name, uri) {
    await (await folder()).put(`/${name}`, new Response(await readBlob(uri)));
}

export async function openFile(name) {
    const kept = await (await folder()).match(`/${name}`);
    if (!kept) throw new Error(`${name} is gone`);
    const part = await kept.blob();
    return { uri: URL.createObjectURL(part), part };
}

export async function listFiles() {
    return (await (await folder()).keys()).map(({ url }) => url.split('/').at(-1));
}

export async function deleteFile(name) {
    await (await folder()).delete(`/${name}`);
}
