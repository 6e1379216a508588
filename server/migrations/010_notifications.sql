-- No foreign keys: a notification outlives its target, and a key on a person would be checked and
-- locked once for each member of a large group. The purge deletes a person's rows itself.
create table notifications (
    user_id uuid not null,
    seq bigint generated always as identity,
    id uuid not null default gen_random_uuid(),
    type text not null,
    actor_id uuid,
    target_id uuid not null,
    activity_id uuid,
    group_id uuid,
    -- What a person who can no longer see the activity already knew of it.
    known_title text,
    known_start_at timestamptz(3),
    read boolean not null default false,
    created_at timestamptz(3) not null,
    primary key (user_id, seq)
);
create index notifications_unread on notifications (user_id, seq) where not read;
