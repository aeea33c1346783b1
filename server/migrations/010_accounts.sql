create extension if not exists postgis;

create table organizations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  kind text not null,
  emergency_number text not null default '911',
  home_view jsonb,
  base_map jsonb,
  created_at timestamptz not null
);
create unique index on organizations (lower(name));

create table departments (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  name text not null,
  discipline text not null
);
create unique index on departments (org_id, lower(name));

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text not null,
  is_named boolean not null default false,
  role text not null default 'resident',
  department_id uuid references departments,
  org_id uuid references organizations,
  active boolean not null default true,
  language text not null default 'en',
  share_location boolean not null default false,
  alert_radius_m integer not null default 1000,
  followed_type_ids uuid[] not null default '{}',
  check ((role = 'resident') = (department_id is null))
);
create index on users (department_id, role);
create index on users (org_id, role);

create table sign_in_codes (
  id bigint generated always as identity primary key,
  email text not null,
  code_hash text not null,
  tries_left integer not null,
  expires_at timestamptz not null
);
create index on sign_in_codes (email);

-- An ended session keeps its row, so that a phone that was offline is still told to wipe its copy.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash text not null unique,
  device_name text,
  created_at timestamptz not null,
  last_seen_at timestamptz not null,
  ended_at timestamptz
);
create index on sessions (user_id);

create table join_codes (
  id uuid primary key,
  code text not null unique,
  department_id uuid not null references departments,
  role text not null,
  expires_at timestamptz not null
);

-- Every server process rechecks the user's open sockets, whichever code made the change.
create function notify_access_changed() returns trigger language plpgsql as $$
begin
  perform pg_notify('access_changed', to_jsonb(new) ->> tg_argv[0]);
  return null;
end $$;

create trigger user_changed after update on users
  for each row execute function notify_access_changed('id');
create trigger session_ended after update of ended_at on sessions
  for each row execute function notify_access_changed('user_id');
