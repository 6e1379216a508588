create table series (
    id uuid primary key default gen_random_uuid(),
    host_id uuid not null references users on delete cascade,
    weekdays integer[] not null,
    until_date date not null,
    -- The local start that new dates get. A date's own may have moved, or fallen in a skipped hour.
    clock_time time(3) not null,
    time_zone text not null,
    -- Whether the host has yet to be told that it is running out.
    ending_notice_due boolean not null default true
);
create index on series (host_id);
create index on series (until_date) where ending_notice_due;

-- Adding minutes, unlike adding days, does not depend on the session's zone, so it can be indexed.
create function ends_at(start_at timestamptz, duration_min integer) returns timestamptz
    language sql immutable parallel safe
    return (start_at at time zone 'UTC' + make_interval(mins => duration_min)) at time zone 'UTC';

create table activities (
    id uuid primary key default gen_random_uuid(),
    host_id uuid not null references users on delete cascade,
    -- A group-only activity whose group is gone matches no member, so it never widens.
    group_id uuid references groups on delete set null,
    series_id uuid references series on delete set null,
    sport text not null,
    other_label text,
    title text not null,
    description text,
    start_at timestamptz(3) not null,
    time_zone text not null,
    duration_min integer not null,
    lat float8 not null,
    lng float8 not null,
    place_label text not null,
    pace_level text not null,
    pace_text text,
    capacity integer,
    visibility text not null
        check (visibility in ('friends', 'friends_of_friends', 'public', 'group')),
    needs_approval boolean not null default false,
    status text not null default 'scheduled'
        check (status in ('scheduled', 'cancelled', 'completed')),
    -- Its host's account or its only audience, a group, is gone: just the people going see it.
    orphaned boolean not null default false,
    -- Nobody sees it, its host included.
    taken_down boolean not null default false,
    -- Edited apart from its series, so not a model for new dates.
    edited_alone boolean not null default false,
    -- Rises with each edit and cancellation; calendars read it as SEQUENCE.
    revision integer not null default 0,
    updated_at timestamptz(3) not null
);
create index on activities (host_id, start_at, id);
create index on activities (group_id, start_at, id) where group_id is not null;
create index on activities (series_id, start_at, id) where series_id is not null;
create index activities_to_complete on activities (ends_at(start_at, duration_min))
    where status = 'scheduled';

create table activity_shares (
    group_id uuid not null references groups on delete cascade,
    activity_id uuid not null references activities on delete cascade,
    -- 'withdrawn' by the host's audience change, or 'removed' by a moderator. An inactive row is
    -- kept so that sharing again sends no second notification.
    status text not null default 'active' check (status in ('active', 'withdrawn', 'removed')),
    primary key (group_id, activity_id)
);
create index on activity_shares (activity_id);
