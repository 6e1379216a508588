create table pace_groups (
    id uuid primary key default gen_random_uuid(),
    activity_id uuid not null references activities on delete cascade,
    -- The same for a group's copies on every date of a series.
    lineage_id uuid not null default gen_random_uuid(),
    position integer not null,
    label text not null,
    pace text not null,
    leader_id uuid references users on delete set null
);
create index on pace_groups (activity_id, position);
create index on pace_groups (leader_id) where leader_id is not null;

create sequence participation_turns;

create table participations (
    activity_id uuid not null references activities on delete cascade,
    user_id uuid not null references users on delete cascade,
    status text not null check (
        status in ('going', 'waiting', 'invited', 'requested', 'declined', 'left', 'removed')
    ),
    -- Order of arrival, drawn again on each new attempt. Clocks differ between instances.
    turn bigint not null default nextval('participation_turns'),
    joined_at timestamptz(3) not null,
    is_cohost boolean not null default false,
    pace_group_id uuid references pace_groups on delete set null,
    message text,
    -- Invited by someone who could approve them, so joining needs no request.
    pre_approved boolean not null default false,
    -- Null until roll call is taken.
    attended boolean,
    primary key (activity_id, user_id),
    check (not is_cohost or status = 'going')
);
create index on participations (activity_id, status, turn) include (user_id);
create index on participations (user_id, status) include (activity_id);
create index on participations (pace_group_id) where pace_group_id is not null;

create table held_seats (
    id uuid primary key default gen_random_uuid(),
    activity_id uuid not null references activities on delete cascade,
    name text not null,
    attended boolean,
    created_at timestamptz(3) not null
);
create index on held_seats (activity_id);

-- What each inviter did, delivered or not. Inviters read this rather than the invitee's
-- participation, which would give away a block or a removal.
create table invitations (
    activity_id uuid not null references activities on delete cascade,
    invitee_id uuid not null references users on delete cascade,
    inviter_id uuid not null references users on delete cascade,
    primary key (activity_id, invitee_id, inviter_id)
);
create index on invitations (invitee_id);
create index on invitations (inviter_id);
