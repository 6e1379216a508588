import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountStorage } from '../../../src/services/accountStorage';
import { findListedActivity, storeActivity } from '../../../src/services/activityCache';
import { client, connectClient } from '../../../src/services/client';
import { queryKeys } from '../../../src/services/queryKeys';
import { createSessionStore } from '../../../src/services/session';
import { memoryReminders } from '../support/memoryReminders';
import { memoryTokenStore } from '../support/memoryTokenStore';
import { refusal, scriptedServer } from '../support/scriptedServer';

const RUN = { id: 'run', title: 'Lakefront run', distanceKm: 2 };
const RUN_KEY = queryKeys.activity(RUN.id);
const FEED = { pages: [{ items: [RUN], nextCursor: null }], pageParams: [null] };

let tokenStore;
let store;

const serve = (routes) => connectClient({ adapter: scriptedServer(routes) });
const settle = () => jest.advanceTimersByTimeAsync(5000);
const cache = () => store.getState().queryClient;
const everythingStored = async () =>
    (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();

async function startWithNoNetwork() {
    serve({});
    const googleSignIn = { requestIdToken: async () => 'id-token' };
    store = createSessionStore(
        { googleSignIn, tokenStore, reminders: memoryReminders() },
        jest.fn(),
    );
    await store.resume();
}

async function restart() {
    await settle();
    store.suspend();
    await startWithNoNetwork();
}

function signInAs(id) {
    serve({
        'POST /auth/google': () => [200, { token: `${id}-token` }],
        'GET /me': () => [200, { id, isNew: false }],
    });
    return store.actions.signIn();
}

async function refresh(queryKey, answer) {
    serve({ 'GET /it': () => answer });
    cache().prefetchQuery({ queryKey, queryFn: () => client.get('/it') });
    await settle();
}

beforeEach(async () => {
    jest.useFakeTimers();
    tokenStore = memoryTokenStore();
    await startWithNoNetwork();
    await signInAs('ana');
    cache().setQueryData(queryKeys.feed, FEED);
    cache().setQueryData(RUN_KEY, RUN);
    await accountStorage.setItem('draft', 'Half a plan');
});

afterEach(() => jest.useRealTimers());

test('a start with no network has the account, the feed and opened activities', async () => {
    await restart();
    expect(store.getState()).toMatchObject({ status: 'signedIn', me: { id: 'ana' } });
    expect(cache().getQueryData(queryKeys.feed)).toEqual(FEED);
    expect(cache().getQueryData(RUN_KEY)).toEqual(RUN);
});

test('a 503 keeps the data and the session, also after a restart', async () => {
    await refresh(RUN_KEY, refusal(503, 'unavailable'));
    expect(cache().getQueryState(RUN_KEY)).toMatchObject({ data: RUN, error: { status: 503 } });
    await restart();
    expect(cache().getQueryState(RUN_KEY)).toMatchObject({ data: RUN, error: null });
});

test.each([403, 404])('a %i removes every copy of the activity', async (status) => {
    cache().setQueryData([...RUN_KEY, 'comments'], ['See you at the Lakefront']);
    await refresh(RUN_KEY, refusal(status, 'gone'));
    expect(findListedActivity(cache(), RUN.id)).toBeUndefined();
    expect(await everythingStored()).not.toContain('Lakefront');
});

test('past a megabyte, the account, the feed and the newest activities are kept', async () => {
    for (let id = 1; id <= 30; id += 1) {
        jest.advanceTimersByTime(1);
        cache().setQueryData(queryKeys.activity(id), '走'.repeat(30_000));
    }
    await restart();
    expect(new TextEncoder().encode(await everythingStored()).length).toBeLessThan(1_010_000);
    expect(store.getState().status).toBe('signedIn');
    expect(cache().getQueryData(queryKeys.feed)).toEqual(FEED);
    expect(cache().getQueryData(queryKeys.activity(30))).toBeDefined();
    expect(cache().getQueryData(queryKeys.activity(1))).toBeUndefined();
});

test('a fresh activity reaches its lists, which keep their own distances', () => {
    storeActivity(cache(), { ...RUN, myStatus: 'going', distanceKm: 9 });
    expect(findListedActivity(cache(), RUN.id)).toEqual({ ...RUN, myStatus: 'going' });
    expect(cache().getQueryData(RUN_KEY).myStatus).toBe('going');
});

test.each([
    ['signing out with no network', () => store.actions.signOut()],
    ['a 401', () => refresh(RUN_KEY, refusal(401, 'unauthorized'))],
])('%s leaves nothing on the device', async (_, end) => {
    await end();
    await accountStorage.setItem('draft', 'Saved as the screen closed');
    await settle();
    expect(store.getState().status).toBe('signedOut');
    expect(await tokenStore.read()).toBeNull();
    expect(await everythingStored()).toBe('');
});

test('signing out revokes the token', async () => {
    const revoke = jest.fn(() => [204]);
    serve({ 'DELETE /auth/session': revoke });
    await store.actions.signOut();
    expect(revoke.mock.lastCall[0].headers.Authorization).toBe('Bearer ana-token');
});

test("the next account gets neither the last one's cache nor its late answers", async () => {
    const anasCache = cache();
    await store.actions.signOut();
    await signInAs('ben');
    AsyncStorage.setItem.mockClear();
    storeActivity(anasCache, RUN);
    expect(cache().getQueryData(RUN_KEY)).toBeUndefined();

    await restart();
    expect(store.getState().me.id).toBe('ben');
    expect(AsyncStorage.setItem.mock.calls.join()).not.toContain('Lakefront');
});

test('a sign-in that fails halfway stores nothing', async () => {
    await store.actions.signOut();
    serve({ 'POST /auth/google': () => [200, { token: 'ben-token' }] });
    await expect(store.actions.signIn()).rejects.toMatchObject({ code: 'unreachable' });
    expect(await tokenStore.read()).toBeNull();
    expect(await everythingStored()).toBe('');
});
