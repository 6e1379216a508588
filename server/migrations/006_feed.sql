alter table activities add column cell integer not null
    generated always as (grid_cell(lat, lng)) stored;

-- Each holds every column that the feed's filter reads, so a search never visits the table. As
-- keys, lat and lng rule a row out before it leaves the index.
create index activities_by_cell on activities (cell, start_at, id, lat, lng)
    include (host_id, needs_approval, orphaned, taken_down, visibility, sport, group_id)
    where status <> 'completed';

create index activities_by_cell_and_sport on activities (cell, sport, start_at, id, lat, lng)
    include (host_id, needs_approval, orphaned, taken_down, visibility, group_id)
    where status <> 'completed';
