-- Each record that phones keep, as each of its audiences sees it.
create table published (
  kind text collate "C" not null,
  id uuid not null,
  audiences text[] not null,
  former_audiences text[] not null default '{}',
  -- Its views, fullest first. Each record is JSON, kept as text that PostgreSQL need not parse.
  view_audiences json not null,
  view_records text[] not null,
  urgent boolean not null,
  -- Where it lies, so that a map view finds a record and its JSON in one row.
  shape geometry (geometry, 4326),
  primary key (kind, id)
);
create index on published (kind) where urgent;
-- SP-GiST is a little quicker to fill, but takes quadratic time for points that come along a line.
create index on published using gist (shape) where shape is not null;

-- `audiences` holds who could see the record before the change or after it.
-- A cursor carries the `stamp`, so a number reused after a restore is not mistaken for the original.
create table changes (
  seq bigint primary key,
  stamp uuid not null default gen_random_uuid(),
  kind text not null,
  record_id uuid not null,
  audiences text[] not null,
  made_at timestamptz not null default now()
);
insert into changes (seq, kind, record_id, audiences) values (0, 'start', gen_random_uuid(), '{}');

create table change_counter (seq bigint not null);
insert into change_counter values (0);

-- Changes wait here until their transaction commits. The counter row's lock, taken only then, numbers
-- them in commit order: a reader that has seen a number has seen all that come before it.
create unlogged table uncommitted_changes (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  record_ids uuid[] not null,
  -- Each record's list, as text, since lists in an array would have to be of one length.
  audiences text[] not null
);
-- A row lives for a moment, which does not repay compressing it.
alter table uncommitted_changes
  alter record_ids set storage external, alter audiences set storage external;

create function number_changes() returns trigger language plpgsql as $$
declare
  size integer := cardinality(new.record_ids);
  previous bigint;
begin
  update change_counter set seq = seq + size returning seq - size into previous;
  insert into changes (seq, stamp, kind, record_id, audiences)
  select previous + ordinality, new.id, new.kind, changed.id, changed.audiences::text[]
  from unnest(new.record_ids, new.audiences) with ordinality as changed (id, audiences);
  delete from uncommitted_changes where id = new.id;
  notify changes_committed;
  return null;
end $$;

create constraint trigger number_at_commit after insert on uncommitted_changes
  deferrable initially deferred for each row execute function number_changes();

-- The answer to each write that carried an Idempotency-Key, kept for its replays.
create table answered_writes (
  user_id uuid not null references users,
  key uuid not null,
  answer json,
  made_at timestamptz not null,
  primary key (user_id, key)
);

create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
