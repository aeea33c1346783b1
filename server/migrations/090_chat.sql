create table channels (
  id uuid primary key,
  name text not null,
  scope text not null,
  org_id uuid not null references organizations,
  owner_dept_id uuid not null references departments,
  department_ids uuid[] not null,
  member_ids uuid[] not null,
  dispatcher_ids uuid[],
  -- The audiences that the columns above amount to.
  readers text[] not null,
  created_by uuid references users,
  created_at timestamptz not null,
  closed boolean not null
);
create index on channels (closed, created_at, id);
create index on channels using gin (readers);
create index on channels (owner_dept_id) where scope = 'cross_agency';

create table messages (
  id uuid primary key,
  channel_id uuid not null references channels,
  seq integer not null,
  author_id uuid not null references users,
  author_name text not null,
  author_dept_id uuid not null references departments,
  text text not null,
  attachment_url text,
  object_id uuid,
  call jsonb,
  sent_at timestamptz not null,
  unique (channel_id, seq)
);
create index on messages (object_id) where object_id is not null;
create index on messages (author_id);

-- Each message of a large incident names a thousand readers, and random ids do not repay compressing.
alter table published alter audiences set storage external, alter view_audiences set storage external;
alter table changes alter audiences set storage external;
alter table socket_io_attachments alter payload set storage external;

create table message_photos (
  message_id uuid primary key references messages,
  content bytea not null
);

-- The subject is a channel or a board post.
create table read_marks (
  id uuid primary key default gen_random_uuid(),
  subject_id uuid not null,
  user_id uuid not null references users on delete cascade,
  read_seq integer not null,
  muted boolean not null,
  unique (subject_id, user_id)
);
create index on read_marks (user_id);
