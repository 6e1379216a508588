import { restoreActivities } from '../activities/orphan.js';
import { lockSubject } from '../auth/sessions.js';
import { pagedBy } from '../database/paging.js';
import { newRow, sql } from '../database/sql.js';
import { personJson } from '../people/person.js';
import { withdrawPerson } from '../privacy/withdraw.js';

const LATEST_SUSPENSION_FIRST = pagedBy(
    [
        ['createdAt', 's.created_at', 'timestamptz'],
        ['id', 's.id', 'uuid'],
    ],
    'desc',
);

/** Suspends the sign-in behind an account, and so any account that has since replaced it. */
export async function suspend(tx, userId) {
    const { subjectHash } = await tx.one(sql`select subject_hash from users where id = ${userId}`);
    await lockSubject(tx, subjectHash);
    await tx.run(sql`
        insert into suspensions ${newRow({ subjectHash, createdAt: tx.now() })}
        on conflict do nothing`);
    const current = await tx.one(sql`
        update users set suspended_at = ${tx.now()}
        where subject_hash = ${subjectHash}
            and deletion_requested_at is null and suspended_at is null
        returning id`);
    if (current) await withdrawPerson(tx, current.id);
}

export async function liftSuspension(tx, suspensionId) {
    const restored = await tx.one(sql`
        with lifted as (delete from suspensions where id = ${suspensionId} returning subject_hash)
        update users set suspended_at = null
        where subject_hash = (select subject_hash from lifted) and deletion_requested_at is null
        returning id`);
    if (restored) await restoreActivities(tx, restored.id);
}

export async function listSuspensions(db, page) {
    const rows = await db.many(sql`
        select s.id, s.created_at, (
            select ${personJson('u')} from users u
            where u.subject_hash = s.subject_hash and u.display_name is not null
            order by u.created_at desc limit 1
        ) as person
        from suspensions s
        where ${LATEST_SUSPENSION_FIRST.after(page)} ${LATEST_SUSPENSION_FIRST.take(page)}`);
    return LATEST_SUSPENSION_FIRST.toPage(rows, page);
}
