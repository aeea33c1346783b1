create table import_files (
  id uuid primary key,
  department_id uuid not null references departments,
  name text not null,
  created_at timestamptz not null
);

create table import_file_parts (
  file_id uuid not null references import_files on delete cascade,
  position integer not null,
  content bytea not null,
  primary key (file_id, position)
);
-- A file is kept only for hours, which does not repay compressing it.
alter table import_file_parts alter content set storage external;

create table imports (
  id uuid primary key,
  seq bigint generated always as identity,
  department_id uuid not null references departments,
  type_id uuid not null references object_types on delete cascade,
  file_id uuid not null,
  file_name text not null,
  mapping json not null,
  visibility text not null,
  shared_with uuid[] not null,
  created_by uuid references users on delete set null,
  created_at timestamptz not null,
  state text not null default 'running',
  fault json,
  total integer,
  undo text
);
create index on imports (department_id, seq);
create index on imports (type_id) where state = 'running' or undo = 'running';

-- One row for each chunk that was saved: the import's progress, and what undoing it needs.
create table import_chunks (
  import_id uuid not null references imports on delete cascade,
  position integer not null,
  saved_at timestamptz not null,
  created integer not null default 0,
  updated integer not null default 0,
  unchanged integer not null default 0,
  refused integer not null default 0,
  created_ids uuid[] not null default '{}',
  replaced_objects json not null default '[]',
  -- Both null until the chunk is undone.
  undone integer,
  spared integer,
  primary key (import_id, position)
);
alter table import_chunks alter created_ids set storage external;

create table import_refusals (
  import_id uuid not null references imports on delete cascade,
  "row" integer not null,
  code text not null,
  detail text,
  primary key (import_id, "row")
);
