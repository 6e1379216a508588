import { client } from './client';

export function listBlocked(cursor) {
    return client.get('/blocks', { params: { cursor } });
}

export function blockPerson(userId) {
    return client.post('/blocks', { userId });
}

export function unblockPerson(userId) {
    return client.delete(`/blocks/${userId}`);
}
