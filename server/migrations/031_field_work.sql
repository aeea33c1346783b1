create table field_notes (
  id uuid primary key,
  seq bigint generated always as identity,
  object_id uuid not null references objects on delete cascade,
  text text not null,
  result text,
  photo bytea,
  has_photo boolean not null generated always as (photo is not null) stored,
  author_id uuid not null references users,
  author_name text not null,
  created_at timestamptz not null
);
create index on field_notes (object_id, seq);
create index on field_notes (object_id, seq) where result is not null;
create index on field_notes (author_id);

create table attachments (
  id uuid primary key,
  seq bigint generated always as identity,
  object_id uuid not null references objects on delete cascade,
  kind text not null,
  name text not null,
  content bytea not null,
  added_by uuid references users,
  created_at timestamptz not null
);
create index on attachments (object_id, seq);
-- JPEG and PDF are compressed already.
alter table attachments alter content set storage external;

-- An object's creation has no row, as the object itself says who added it and when.
create table object_history (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  object_id uuid not null references objects on delete cascade,
  action text not null,
  changes jsonb not null,
  actor_id uuid references users,
  actor_name text,
  made_at timestamptz not null
);
create index on object_history (object_id, seq);
create index on object_history (object_id, made_at);
create index on object_history (actor_id) where actor_id is not null;

create table edit_notices (
  id uuid primary key,
  user_id uuid not null references users,
  editor_id uuid not null references users,
  object_id uuid not null references objects on delete cascade
);
create index on edit_notices (user_id);
create index on edit_notices (editor_id);
create index on edit_notices (object_id);

create index on objects (deleted_at) where deleted_at is not null and source = 'user';
