create table photos (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    image bytea not null,
    thumbnail bytea not null,
    created_at timestamptz(3) not null
);
create index on photos (owner_id);
-- JPEG does not compress further.
alter table photos alter image set storage external, alter thumbnail set storage external;

alter table users add foreign key (photo_id) references photos on delete set null;
create index on users (photo_id) where photo_id is not null;

create table activity_photos (
    activity_id uuid not null references activities on delete cascade,
    position integer not null,
    photo_id uuid not null references photos on delete cascade,
    primary key (activity_id, position)
);
create index on activity_photos (photo_id);
