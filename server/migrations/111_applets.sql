create table applets (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null references departments,
  key text not null,
  enabled boolean not null,
  placement text not null,
  unique (department_id, key)
);
