create table incident_counters (
  org_id uuid not null references organizations,
  year integer not null,
  issued integer not null,
  primary key (org_id, year)
);

create table incidents (
  id uuid primary key,
  seq bigint generated always as identity unique,
  org_id uuid not null references organizations,
  number text not null,
  title text not null,
  severity integer not null,
  state text not null,
  lat double precision not null,
  lng double precision not null,
  lead_dept_id uuid not null references departments,
  department_ids uuid[] not null,
  participant_ids uuid[] not null,
  participants jsonb not null,
  removed_ids uuid[] not null default '{}',
  commander_id uuid references users,
  -- A deleted object keeps its place here, unseen, as a feed's record may return.
  object_ids uuid[] not null,
  dismiss_reason text,
  created_by uuid not null references users,
  created_at timestamptz not null,
  resolved_at timestamptz,
  closed_at timestamptz,
  archived boolean not null
);
create index on incidents (org_id, seq);
create index on incidents (state, seq);
create index on incidents using gin (department_ids);
create index on incidents using gin (participant_ids) where state <> 'closed';
create index on incidents using gin (participants jsonb_path_ops);

create table timeline_entries (
  id uuid primary key,
  seq bigint generated always as identity,
  incident_id uuid not null references incidents,
  kind text not null,
  actor_id uuid references users,
  actor_name text,
  actor_dept_id uuid references departments,
  subject text,
  value text,
  -- Whose name the entry holds: in its value if it has one, and else in its subject.
  named_id uuid references users,
  object_id uuid references objects,
  done_at timestamptz not null,
  arrived_at timestamptz not null
);
create index on timeline_entries (incident_id, done_at, seq);
create index on timeline_entries (object_id) where object_id is not null;
create index on timeline_entries (actor_id);
create index on timeline_entries (named_id) where named_id is not null;

create table tasks (
  id uuid primary key,
  seq bigint generated always as identity unique,
  incident_id uuid references incidents,
  department_id uuid not null references departments,
  -- Who sees it: its incident's departments or, without an incident, its own.
  reader_ids uuid[] not null,
  title text not null,
  object_id uuid references objects,
  assignee_id uuid references users,
  assignee_name text,
  state text not null,
  due_at timestamptz,
  created_by uuid not null references users,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  -- Finished so long ago that phones no longer keep it.
  archived boolean not null default false
);
create index on tasks using gin (reader_ids);
create index on tasks (incident_id, seq);
create index on tasks (assignee_id, seq);
create index on tasks (assignee_id) where not archived;
create index on tasks (object_id) where not archived;

create table roll_calls (
  id uuid primary key,
  seq bigint generated always as identity,
  incident_id uuid not null references incidents,
  started_by uuid not null references users,
  started_by_name text not null,
  started_at timestamptz not null,
  asked jsonb not null,
  answers jsonb not null
);
create index on roll_calls (incident_id, seq);
create index on roll_calls (started_by);
create index on roll_calls using gin (asked jsonb_path_ops);
