-- An agreement's row goes when it ends. The audit log keeps its history.
create table agreements (
  id uuid primary key,
  proposer_dept_id uuid not null references departments,
  partner_dept_id uuid not null references departments,
  state text not null,
  expires_at timestamptz,
  created_at timestamptz not null
);
create unique index on agreements (
  least(proposer_dept_id, partner_dept_id), greatest(proposer_dept_id, partner_dept_id));
create index on agreements (proposer_dept_id);
create index on agreements (partner_dept_id);
-- An ended agreement finds every other object in `published`.
create index on objects (owner_dept_id) where deleted_at is not null and shared_with <> '{}';

create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  department_id uuid not null references departments,
  action text not null,
  actor_id uuid references users,
  member_id uuid references users,
  subject text,
  role text,
  department_ids uuid[] not null,
  count integer not null,
  at timestamptz not null
);
create index on audit_entries (department_id, action, seq);
create index on audit_entries (at);
create index on audit_entries (coalesce(member_id, actor_id))
  where action in ('signed_in', 'device_revoked');

create table icons (
  id uuid primary key default gen_random_uuid(),
  department_id uuid not null references departments,
  png bytea not null,
  created_at timestamptz not null
);

create index on join_codes (department_id);
