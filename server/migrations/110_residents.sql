-- A report shares its id with its object, and keeps what the reporter sent.
create table reports (
  id uuid primary key references objects on delete cascade,
  reporter_id uuid references users,
  type_id uuid not null,
  owner_dept_id uuid not null references departments,
  title text not null,
  notes text not null,
  lat double precision not null,
  lng double precision not null,
  steps jsonb not null,
  created_at timestamptz not null,
  closed_at timestamptz
);
create index on reports (reporter_id, created_at);
create index on reports (closed_at);

-- An ended alert keeps its row, as the record of who told the city what.
create table public_alerts (
  id uuid primary key,
  org_id uuid not null references organizations,
  department_id uuid not null references departments,
  alert_id uuid not null,
  title text not null,
  message text not null,
  area json not null,
  expires_at timestamptz not null,
  created_by uuid not null references users,
  created_at timestamptz not null,
  ended_at timestamptz
);
create index on public_alerts (org_id, id) where ended_at is null;
