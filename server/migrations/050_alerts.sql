create table alerts (
  id uuid primary key,
  seq bigint generated always as identity unique,
  kind text not null,
  text json not null,
  lat double precision,
  lng double precision,
  ref_id uuid,
  ref_kind text,
  link text,
  urgent boolean not null,
  audiences text[] not null,
  created_at timestamptz not null
);
create index on alerts using gin (audiences);
create index on alerts (ref_id);
create index on alerts (created_at, seq);

create table alert_readings (
  id uuid primary key,
  user_id uuid not null references users,
  alert_ids uuid[] not null,
  read_at timestamptz not null
);
create index on alert_readings (user_id);

-- A token belongs to the session that registered it last, and a session has one token.
create table push_devices (
  session_id uuid primary key references sessions on delete cascade,
  token text not null,
  platform text not null
);
create index on push_devices using hash (token);
