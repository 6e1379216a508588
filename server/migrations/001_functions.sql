create extension if not exists unaccent;

-- Text as search compares it. Names are qualified so that a restored dump can use it too.
create function search_fold(value text) returns text
    language sql immutable parallel safe
    return regexp_replace(replace(lower(
        public.unaccent('public.unaccent'::regdictionary, normalize(value, nfc)) collate "und-x-icu"
    ), 'ς', 'σ'), '\s+', ' ', 'g');

-- These two mirror rules/geo.js, for filters that have to run inside a query.
create function haversine_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
    language sql immutable parallel safe
    return 2 * 6371 * asin(least(1, sqrt(
        sin(radians(lat2 - lat1) / 2) ^ 2
        + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
    )));

create function round_coordinate(coordinate float8) returns float8
    language sql immutable parallel safe
    return floor(coordinate * 100 + 0.5) / 100;

-- The 0.25 degree grid of server/feed/grid.js. It places the rounded point, so that a cell says
-- nothing more about a hidden meeting point.
create function grid_cell(lat float8, lng float8) returns integer
    language sql immutable parallel safe
    return floor((round_coordinate(lat) + 90) * 4)::integer * 1440
        + floor((round_coordinate(lng) + 180) * 4)::integer % 1440;

-- Rows hold ids, never addresses, so the server can move. Each connection is told its public URL.
create function photo_url(photo_id uuid) returns text
    language sql stable parallel safe
    return current_setting('turnout.public_url') || '/photos/' || photo_id::text;
