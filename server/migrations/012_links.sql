-- Unlike a session's token, these are kept as they are: their owners come back to copy them.
create table links (
    token text primary key,
    activity_id uuid unique references activities on delete cascade,
    group_id uuid unique references groups on delete cascade,
    check (num_nonnulls(activity_id, group_id) = 1)
);

create table calendar_feeds (
    token text primary key,
    user_id uuid not null unique references users on delete cascade
);
