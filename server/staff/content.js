// What staff see of the target of the report `r`. No visibility rule applies to them.
import { sql } from '../database/sql.js';
import { personJson } from '../people/person.js';
import { TARGET_TEXT } from '../reports/targets.js';

const EARLIER_COMMENTS = 3;
const GROUP_NAME = sql`(select name from groups where id = a.group_id)`;

const PERSON = sql`
    select json_build_object(
        'text', ${TARGET_TEXT.user}, 'hidden', not u.listed,
        'photoUrls', array_remove(array[case when u.listed then photo_url(u.photo_id) end], null))
    from users u where u.id = r.target_id and u.deletion_requested_at is null`;

const ACTIVITY = sql`
    select json_build_object(
        'text', ${TARGET_TEXT.activity}, 'hidden', a.taken_down,
        'groupName', ${GROUP_NAME}, 'startAt', a.start_at, 'placeLabel', a.place_label,
        'photoUrls', array(
            select photo_url(photo_id) from activity_photos
            where activity_id = a.id and not a.taken_down order by position))
    from activities a where a.id = r.target_id`;

const COMMENT = sql`
    select json_build_object(
        'text', ${TARGET_TEXT.comment}, 'hidden', c.hidden,
        'groupName', ${GROUP_NAME}, 'activityTitle', a.title,
        'earlierComments', array(
            select json_build_object('author', ${personJson('u')}, 'body', earlier.body)
            from (
                select * from comments where activity_id = a.id and seq < c.seq
                order by seq desc limit ${EARLIER_COMMENTS}
            ) earlier
            join users u on u.id = earlier.author_id order by earlier.seq))
    from comments c join activities a on a.id = c.activity_id where c.id = r.target_id`;

const GROUP = sql`
    select json_build_object('text', ${TARGET_TEXT.group}, 'hidden', false)
    from groups g where g.id = r.target_id`;

/** The target as it stands now, or null once it is gone. */
export const REPORTED_CONTENT = sql`case r.target_type
    when 'user' then (${PERSON})
    when 'activity' then (${ACTIVITY})
    when 'comment' then (${COMMENT})
    else (${GROUP})
end`;
