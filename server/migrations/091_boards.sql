create table posts (
  id uuid primary key,
  scope text not null,
  org_id uuid not null references organizations,
  owner_dept_id uuid not null references departments,
  department_ids uuid[] not null,
  -- The audiences that the columns above amount to.
  readers text[] not null,
  author_id uuid not null references users,
  author_name text not null,
  author_dept_id uuid not null references departments,
  title text not null,
  body text not null,
  pinned boolean not null,
  reply_count integer not null,
  last_seq integer not null,
  created_at timestamptz not null,
  active_at timestamptz not null,
  archived boolean not null
);
create index on posts (active_at, id);
create index on posts using gin (readers);
create index on posts (active_at, id) where not archived;
create index on posts (owner_dept_id) where scope = 'cross_agency';
create index on posts (author_id);

create table replies (
  id uuid primary key,
  parent_id uuid not null references posts on delete cascade,
  scope text not null,
  title text not null,
  author_id uuid not null references users,
  author_name text not null,
  author_dept_id uuid not null references departments,
  body text not null,
  created_at timestamptz not null
);
create index on replies (parent_id, created_at, id);
create index on replies (author_id);
