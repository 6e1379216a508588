create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references users on delete cascade,
    target_type text not null check (target_type in ('user', 'activity', 'comment', 'group')),
    target_id uuid not null,
    reason text not null check (reason in ('spam', 'harassment', 'unsafe', 'other')),
    note text,
    status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
    created_at timestamptz(3) not null
);
create unique index reports_one_open on reports (target_type, target_id, reporter_id)
    where status = 'open';
create index on reports (reporter_id);
