create table tracks (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    -- Of the whole file, before any trimming.
    distance_m float8 not null,
    ascent_m float8,
    -- Lists of { lat, lng, ele }.
    segments json not null,
    is_recording boolean not null,
    trimmed_start boolean not null default false,
    trimmed_end boolean not null default false,
    created_at timestamptz(3) not null
);
create index on tracks (owner_id);

alter table activities add column route_id uuid references tracks on delete set null;
create index on activities (route_id) where route_id is not null;
