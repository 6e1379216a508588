-- The 0.25 degree grid of server/feed/grid.js. It places the rounded pin, so that the cell says
-- nothing more about a hidden meeting point.
alter table activities add column cell integer not null generated always as (
    floor((round_coordinate(lat) + 90) * 4)::integer * 1440
    + floor((round_coordinate(lng) + 180) * 4)::integer % 1440
) stored;

-- Each holds every column that the feed's filter reads, so a search never visits the table.
create index activities_by_cell on activities (cell, start_at, id)
    include (lat, lng, host_id, needs_approval, orphaned, taken_down, visibility, sport, group_id)
    where status <> 'completed';

create index activities_by_cell_and_sport on activities (cell, sport, start_at, id)
    include (lat, lng, host_id, needs_approval, orphaned, taken_down, visibility, group_id)
    where status <> 'completed';
