import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { noop, partialMatchKey, timeoutManager } from '@tanstack/react-query';
import {
    persistQueryClientRestore,
    persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { firstPages } from '../utils/queries';
import { accountStorage } from './accountStorage';
import { CACHE_LIFETIME_MS } from './queryClient';
import { queryKeys } from './queryKeys';

// Change this when a release can no longer read what the last one cached.
const CACHE_VERSION = '1';
// Android cannot read back a stored value much past 2 MB.
const MAX_BYTES = 1_000_000;
const MAX_PAGES = 5;
const SAVE_DELAY_MS = 300;
const SAVED_FIRST = [queryKeys.me, queryKeys.plans, queryKeys.feed];

function rank({ queryKey }) {
    const index = SAVED_FIRST.findIndex((root) => partialMatchKey(queryKey, root));
    return index === -1 ? SAVED_FIRST.length : index;
}

const byWorth = (a, b) => rank(a) - rank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** A query as the next start should find it: its data, no old failure, and due for a refresh. */
function forNextStart({ state, ...query }) {
    const data = state.data?.pages ? firstPages(state.data, MAX_PAGES) : state.data;
    return {
        ...query,
        state: { ...state, data, status: 'success', error: null, isInvalidated: true },
    };
}

function serializeWithinLimit({ clientState, ...stamp }) {
    const encoder = new TextEncoder();
    const queries = [];
    let room = MAX_BYTES;
    for (const query of clientState.queries.map(forNextStart).sort(byWorth)) {
        const bytes = encoder.encode(JSON.stringify(query)).length;
        if (bytes > room) continue;
        room -= bytes;
        queries.push(query);
    }
    return JSON.stringify({ ...stamp, clientState: { ...clientState, queries } });
}

/** A save falls due on the tap that changes something, and must not hold up that tap's frame. */
async function serializeSoon(client) {
    await new Promise((resolve) => timeoutManager.setTimeout(resolve, SAVE_DELAY_MS));
    return serializeWithinLimit(client);
}

/**
 * Fills a query client from the device, then keeps the device's copy up to date.
 * @returns {Promise<() => void>} Stops saving.
 */
export async function restoreAndKeepSaved(queryClient) {
    let stopped = false;
    const storage = {
        ...accountStorage,
        // Saves are throttled, so the last one can fall due when the next account is signed in.
        setItem: (key, value) => (stopped ? undefined : accountStorage.setItem(key, value)),
    };
    const options = {
        queryClient,
        persister: createAsyncStoragePersister({
            storage,
            key: 'cache',
            serialize: serializeSoon,
        }),
        maxAge: CACHE_LIFETIME_MS,
        buster: CACHE_VERSION,
        dehydrateOptions: {
            shouldDehydrateQuery: (query) => query.state.data !== undefined,
            shouldDehydrateMutation: () => false,
        },
    };
    // An unreadable copy is discarded, and the app starts from the network.
    await persistQueryClientRestore(options).catch(noop);
    const unsubscribe = persistQueryClientSubscribe(options);

    return () => {
        stopped = true;
        unsubscribe();
    };
}
