create table emergencies (
  id uuid primary key,
  user_id uuid not null references users,
  display_name text not null,
  department_id uuid not null references departments,
  raised_at timestamptz not null,
  fix jsonb,
  acknowledged_by jsonb not null,
  ended_at timestamptz
);
create index on emergencies (user_id, ended_at);
create index on emergencies using gin (acknowledged_by jsonb_path_ops);
