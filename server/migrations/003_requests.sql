create table idempotency_keys (
    user_id uuid not null references users on delete cascade,
    key text not null,
    request_hash bytea not null,
    created_id uuid not null,
    created_at timestamptz(3) not null,
    primary key (user_id, key)
);

-- The layout is rate-limiter-flexible's. Unlogged, since a crash may forget a minute's counts.
create unlogged table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
);
