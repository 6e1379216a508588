create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references users on delete cascade,
    target_type text not null check (target_type in ('user', 'activity', 'comment', 'group')),
    target_id uuid not null,
    -- The person, or the target's host, author or owner.
    reported_user_id uuid references users on delete cascade,
    -- What the reporter saw, since the target may be edited or removed before anyone looks.
    reported_text text,
    reason text not null check (reason in ('spam', 'harassment', 'unsafe', 'other')),
    note text,
    status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
    created_at timestamptz(3) not null
);
create unique index reports_one_open on reports (target_type, target_id, reporter_id)
    where status = 'open';
create index on reports (status, created_at, id);
create index on reports (created_at, id);
create index on reports (target_id);
create index on reports (reporter_id);
create index on reports (reported_user_id);

-- Outlasts auth_subject until the purge, so that deleting an account does not outrun a report.
alter table users add column subject_hash bytea;
create index on users (subject_hash);
create index users_to_purge on users (deletion_requested_at)
    where deletion_requested_at is not null;

create table suspensions (
    id uuid primary key default gen_random_uuid(),
    subject_hash bytea not null unique,
    created_at timestamptz(3) not null
);
