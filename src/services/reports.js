import { client } from './client';

/** @param {{ targetType: string, targetId: string, reason: string, note?: string }} report */
export function sendReport(report) {
    return client.post('/reports', report);
}
