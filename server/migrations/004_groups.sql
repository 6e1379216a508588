create table groups (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    description text not null,
    type text not null check (type in ('open', 'moderated')),
    lat float8 not null,
    lng float8 not null,
    created_at timestamptz(3) not null,
    search_text text not null generated always as (search_fold(name || ' ' || description)) stored
);
create index on groups (lat) include (lng, id);

create table group_members (
    group_id uuid not null references groups on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null default 'member' check (role in ('owner', 'moderator', 'member')),
    role_rank integer not null generated always as (
        case role when 'owner' then 0 when 'moderator' then 1 else 2 end
    ) stored,
    status text not null check (status in ('requested', 'active', 'removed')),
    -- Marks the request of a removed person, whom nothing but approval lets back in.
    was_removed boolean not null default false,
    -- When the person asked, until they are let in.
    joined_at timestamptz(3) not null,
    primary key (group_id, user_id),
    check (role = 'member' or status = 'active')
);
create index on group_members (user_id, group_id) include (status, role);
create unique index group_members_one_owner on group_members (group_id) where role = 'owner';
create index group_members_by_seniority on group_members (group_id, role_rank, joined_at, user_id)
    where status = 'active';
create index group_members_requests on group_members (group_id, joined_at, user_id)
    where status = 'requested';
