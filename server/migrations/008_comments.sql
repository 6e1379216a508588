create table comments (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    activity_id uuid not null references activities on delete cascade,
    author_id uuid not null references users on delete cascade,
    body text not null,
    is_announcement boolean not null default false,
    -- Hidden by reports or by staff.
    hidden boolean not null default false,
    created_at timestamptz(3) not null
);
create index on comments (activity_id, seq);
create index comments_pinned on comments (activity_id, seq) where is_announcement;
create index on comments (author_id, activity_id);

-- When each person last commented, newest first. Apart from the comments, so that removing one
-- does not buy another.
create table comment_times (
    author_id uuid primary key references users on delete cascade,
    latest timestamptz(3)[] not null
);

create table comment_mentions (
    comment_id uuid not null references comments on delete cascade,
    user_id uuid not null references users on delete cascade,
    -- As it stands in the text, which outlasts a change of handle.
    handle text not null,
    primary key (comment_id, user_id)
);
create index on comment_mentions (user_id);

create table cheers (
    seq bigint generated always as identity,
    activity_id uuid not null references activities on delete cascade,
    user_id uuid not null references users on delete cascade,
    target_user_id uuid references users on delete cascade,
    -- A cheer that was taken back keeps its row, so that cheering again notifies nobody.
    withdrawn boolean not null default false,
    created_at timestamptz(3) not null,
    primary key (activity_id, seq),
    unique nulls not distinct (activity_id, user_id, target_user_id)
);
create index on cheers (user_id);
create index on cheers (target_user_id) where target_user_id is not null;
