-- Targets have no foreign keys: a notification outlives its target, and then says that it is gone.
create table notifications (
    user_id uuid not null references users on delete cascade,
    seq bigint generated always as identity,
    id uuid not null default gen_random_uuid(),
    type text not null,
    -- The purge deletes by it. A foreign key would be checked once per member of a large group.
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
