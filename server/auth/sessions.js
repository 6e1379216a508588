import { newRow, sql } from '../database/sql.js';
import { forbidden } from '../http/errors.js';
import { KEPT_DAYS } from '../privacy/retention.js';
import { closeSockets } from '../realtime/publish.js';
import { daysAgo } from '../time.js';
import { randomToken, sha256 } from './secrets.js';

const idleCutoff = (db) => daysAgo(db, KEPT_DAYS.idleSession);

/** Makes sign-ins and suspensions of one subject take turns, even before it has an account. */
export async function lockSubject(tx, subjectHash) {
    await tx.run(sql`select pg_advisory_xact_lock(${subjectHash.readBigInt64BE()})`);
}

/** Opens a session for a sign-in subject, with a new account if it has none. */
export async function openSession(tx, subject) {
    const subjectHash = sha256(subject);
    await lockSubject(tx, subjectHash);
    if (await tx.one(sql`select from suspensions where subject_hash = ${subjectHash}`)) {
        throw forbidden('This account is suspended for breaking the community rules.');
    }
    const user = await tx.one(sql`
        insert into users ${newRow({ authSubject: subject, subjectHash, createdAt: tx.now() })}
        on conflict (auth_subject) do update set subject_hash = excluded.subject_hash
        returning id, listed`);
    const token = randomToken();
    await tx.run(sql`
        insert into sessions
        ${newRow({ tokenHash: sha256(token), userId: user.id, lastUsedAt: tx.now() })}`);
    return { token, isNew: !user.listed };
}

/** The person behind a session token, or undefined. */
export async function findViewer(db, token) {
    const viewer = await db.one(sql`
        select u.id, u.listed, u.home_lat, u.home_lng, s.id as session_id, s.last_used_at
        from sessions s join users u on u.id = s.user_id
        where s.token_hash = ${sha256(token)} and s.last_used_at > ${idleCutoff(db)}
            and u.deletion_requested_at is null and u.suspended_at is null`);
    // Once a day is close enough for a 90-day limit, and keeps reads free of writes.
    if (viewer && viewer.lastUsedAt < daysAgo(db, 1)) {
        await db.run(
            sql`update sessions set last_used_at = ${db.now()} where id = ${viewer.sessionId}`,
        );
    }
    return viewer;
}

export async function closeSession(tx, { id, sessionId }) {
    await tx.run(sql`delete from sessions where id = ${sessionId}`);
    await closeSockets(tx, { userId: id, sessionId });
}

export async function closeAllSessions(tx, userId) {
    await tx.run(sql`delete from sessions where user_id = ${userId}`);
    await closeSockets(tx, { userId });
}

export async function removeIdleSessions(db) {
    await db.run(sql`delete from sessions where last_used_at <= ${idleCutoff(db)}`);
}
