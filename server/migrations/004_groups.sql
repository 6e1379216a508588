create table groups (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    description text not null,
    type text not null check (type in ('open', 'moderated')),
    lat float8 not null,
    lng float8 not null,
    created_at timestamptz(3) not null
);

create table group_members (
    group_id uuid not null references groups on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null default 'member' check (role in ('owner', 'moderator', 'member')),
    status text not null check (status in ('requested', 'active', 'removed')),
    joined_at timestamptz(3) not null,
    primary key (group_id, user_id),
    check (role = 'member' or status = 'active')
);
create index on group_members (user_id, group_id) include (status, role);
create unique index group_members_one_owner on group_members (group_id) where role = 'owner';
