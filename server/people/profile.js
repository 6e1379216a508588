import { isUpcoming } from '../activities/phase.js';
import { listActivities } from '../activities/view.js';
import { sql } from '../database/sql.js';
import { relatedPersonColumns } from '../friends/status.js';
import { found } from '../http/errors.js';
import { requirePerson } from './access.js';
import { personJson } from './person.js';
import { hasHidden, seesPerson } from './relations.js';
import { friendsOf, hostedCount, mutualFriends } from './standing.js';

const MUTUAL_FRIENDS_SHOWN = 20;

export async function readProfile(db, viewer, userId) {
    return found(
        await db.one(sql`
            select ${relatedPersonColumns(viewer.id)}, u.sports, u.created_at as member_since,
                ${hostedCount('u')} as hosted_count,
                ${hasHidden(viewer.id, 'user', sql`u.id`)} as hidden,
                (select count(*) from (${friendsOf(sql`u.id`)}) friend) as friend_count,
                array_to_json(array(
                    select ${personJson('mutual')}
                    from (${mutualFriends(viewer.id, 'u')} limit ${MUTUAL_FRIENDS_SHOWN}) shown
                    join users mutual on mutual.id = shown.friend_id
                    order by mutual.search_text
                )) as mutual_friends
            from users u where u.id = ${userId} and ${seesPerson(viewer.id, 'u')}`),
    );
}

export async function listHosted(db, viewer, userId, page) {
    await requirePerson(db, viewer, userId);
    return listActivities(db, viewer, {
        where: sql`a.host_id = ${userId} and ${isUpcoming(db.now())}`,
        page,
    });
}
