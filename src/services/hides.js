import { client } from './client';

export function listHidden(cursor) {
    return client.get('/hides', { params: { cursor } });
}

/** @param {{ targetType: 'activity' | 'user' | 'comment', targetId: string }} target */
export function hideTarget(target) {
    return client.post('/hides', target);
}

export function unhideTarget({ targetType, targetId }) {
    return client.delete(`/hides/${targetType}/${targetId}`);
}
