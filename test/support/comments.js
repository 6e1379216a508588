import { pathOf } from './seats.js';

export const comment = (author, activity, body, fields) =>
    author.post(pathOf(activity, 'comments'), { body, ...fields });

/** The text of every comment that the viewer gets, newest first. */
export const threadOf = async (viewer, activity, query) =>
    (await viewer.list(pathOf(activity, 'comments'), query)).map(({ body }) => body);
