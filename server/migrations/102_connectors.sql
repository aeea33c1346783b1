create table connectors (
  id uuid primary key,
  department_id uuid not null references departments,
  name text not null,
  kind text not null,
  format text not null,
  endpoint text not null,
  sealed_secrets text,
  poll_sec integer not null,
  type_id uuid references object_types,
  visibility text not null,
  shared_with uuid[] not null,
  field_map json not null,
  hazard_minutes integer,
  keep_hours integer not null,
  threshold json,
  -- Counts changes of the settings, so that a poll begun under older ones stops.
  revision integer not null,
  paused boolean not null,
  failures integer not null,
  last_fault json,
  last_sync_at timestamptz,
  record_count integer not null,
  refused_count integer not null,
  cursor text
);
create index on connectors (department_id);

create table video_sources (
  id uuid primary key,
  connector_id uuid not null references connectors,
  source json not null
);
create index on video_sources (connector_id);

create table sensors (
  id uuid primary key references objects on delete cascade,
  connector_id uuid not null references connectors on delete cascade,
  -- It has crossed its threshold and not yet clearly returned.
  is_alerting boolean not null,
  last_reading_at timestamptz not null
);
create index on sensors (connector_id);

create table sensor_readings (
  id uuid not null default gen_random_uuid(),
  sensor_id uuid not null references sensors on delete cascade,
  value float8 not null,
  lat float8 not null,
  lng float8 not null,
  at timestamptz not null,
  primary key (sensor_id, at)
);
create index on sensor_readings (at);
