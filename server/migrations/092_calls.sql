-- Calls and broadcasts that are under way. One that ends is deleted.
create table calls (
  id uuid primary key,
  channel_id uuid not null references channels,
  kind text not null,
  author_id uuid not null references users,
  author_name text not null,
  author_dept_id uuid not null references departments,
  started_at timestamptz not null,
  answered_at timestamptz,
  responded_ids uuid[] not null,
  is_relayed boolean not null,
  revision integer not null
);
create unique index on calls (channel_id, (kind = 'broadcast'));

create table call_seats (
  id uuid primary key,
  call_id uuid not null references calls,
  -- Neither is a foreign key: a seat outlives its session until it has been told and cut off.
  user_id uuid not null,
  session_id uuid not null,
  name text not null,
  is_host boolean not null,
  is_muted boolean not null,
  is_camera_on boolean not null,
  joined_at timestamptz not null,
  -- When a server process last held the seat's socket.
  seen_at timestamptz not null,
  -- Shown to the media relay, which shows it back when it asks who this is.
  relay_token uuid not null unique,
  relay_session_url text
);
create index on call_seats (call_id);
create index on call_seats (user_id);
