create table users (
    id uuid primary key default gen_random_uuid(),
    -- Cleared on deletion, so that signing in again starts a new account.
    auth_subject text unique,
    handle text unique,
    display_name text,
    photo_id uuid,
    sports text[] not null default '{}',
    home_lat float8,
    home_lng float8,
    muted_notifications text[] not null default '{}',
    rules_accepted_at timestamptz(3),
    created_at timestamptz(3) not null,
    deletion_requested_at timestamptz(3),
    suspended_at timestamptz(3),
    -- Whether the person exists for anyone else: set up, not deleted and not suspended.
    listed boolean not null generated always as (
        num_nulls(handle, display_name, home_lat, home_lng) = 0
        and deletion_requested_at is null
        and suspended_at is null
    ) stored,
    -- Every word follows a space. The line break keeps a match from spanning name and handle.
    search_text text collate "C" generated always as (
        ' ' || search_fold(display_name) || E'\n ' || handle
    ) stored,
    home_cell integer generated always as (grid_cell(home_lat, home_lng)) stored
);

create function text_pieces(value text, size integer) returns text[]
    language sql immutable parallel safe
    return array(
        select substr(value, start, size) from generate_series(1, length(value) - size + 1) start
    );

-- Unlike pg_trgm's trigrams, these serve one or two characters, in any script and any locale.
create function search_pieces(value text) returns text[]
    language sql immutable parallel safe
    return text_pieces(value, 1) || text_pieces(value, 2) || text_pieces(value, 3);

-- Search reads the first for a rare name, and walks the second for a common one.
create index users_by_pieces on users using gin (search_pieces(search_text))
    with (gin_pending_list_limit = 256) where listed;
create index users_listed on users (id) include (search_text, handle) where listed;

create index users_by_cell on users (home_cell, created_at desc, id)
    include (home_lat, home_lng, sports) where listed;
create index users_gone on users (id) where not listed and handle is not null;

create table sessions (
    id uuid primary key default gen_random_uuid(),
    token_hash bytea not null unique,
    user_id uuid not null references users on delete cascade,
    last_used_at timestamptz(3) not null
);
create index on sessions (user_id);

create table friendships (
    id uuid primary key default gen_random_uuid(),
    requester_id uuid not null references users on delete cascade,
    addressee_id uuid not null references users on delete cascade,
    status text not null check (status in ('pending', 'accepted', 'declined')),
    -- A request that was taken back keeps its row, so that asking again notifies nobody.
    withdrawn boolean not null default false,
    created_at timestamptz(3) not null,
    unique (requester_id, addressee_id),
    check (requester_id <> addressee_id)
);
create index on friendships (addressee_id);
create index friendships_sent on friendships (requester_id, created_at, id)
    where status <> 'accepted' and not withdrawn;
create index friendships_received on friendships (addressee_id, created_at, id)
    where status <> 'accepted' and not withdrawn;

-- Each accepted friendship, once in each direction, so that "my friends" is one index range.
create table friends (
    user_id uuid not null references users on delete cascade,
    friend_id uuid not null references users on delete cascade,
    primary key (user_id, friend_id)
);
create index on friends (friend_id);

create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    created_at timestamptz(3) not null,
    primary key (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table hides (
    user_id uuid not null references users on delete cascade,
    target_type text not null check (target_type in ('activity', 'user', 'comment')),
    target_id uuid not null,
    created_at timestamptz(3) not null,
    primary key (user_id, target_type, target_id)
);
create index on hides (target_id);
