import { z } from 'zod';
import { optionalText } from './text.js';
import { id } from './values.js';

export const REPORT_NOTE_LENGTH = { max: 500 };
export const REPORTERS_TO_HIDE_A_COMMENT = 3;

const targetType = z.enum(
    ['user', 'activity', 'comment', 'group'],
    'Use user, activity, comment or group',
);
const reason = z.enum(['spam', 'harassment', 'unsafe', 'other'], 'Pick a reason');

export const reportStatus = z.enum(
    ['open', 'actioned', 'dismissed'],
    'Use open, actioned or dismissed',
);

export const reportInput = z.object({
    targetType,
    targetId: id,
    reason,
    note: optionalText(REPORT_NOTE_LENGTH),
});

export const report = z.object({
    id: z.string(),
    reporterId: z.string(),
    targetType,
    targetId: z.string(),
    reason,
    note: z.string().nullable(),
    status: reportStatus,
    createdAt: z.date(),
});
