-- The latest position of each person, vehicle and drone. Rows are rewritten every few seconds, so
-- only what seldom changes is indexed and pages keep room for the next version: most updates touch
-- no index.
create table positions (
  subject_id uuid primary key,
  subject_kind text not null,
  label text not null,
  department_id uuid not null references departments,
  connector_id uuid,
  audiences text[] not null,
  lat float not null,
  lng float not null,
  -- The square of a fixed grid, about 2 km wide, that holds the position.
  square geometry not null
    generated always as (st_expand(st_snaptogrid(st_point(lng, lat, 4326), 0.02), 0.01)) stored,
  -- A person's, copied here so that one index can tell whom a hazard may concern.
  alert_radius_m integer,
  accuracy_m float not null,
  heading float,
  recorded_at timestamptz not null,
  -- Lets each server process find the rows that were committed since it last looked.
  written_by xid8 not null default pg_current_xact_id()
) with (fillfactor = 50);
create index on positions using gin (audiences) with (fastupdate = off);

create function remove_position_of_session() returns trigger language plpgsql as $$
begin
  delete from positions where subject_id = new.user_id;
  return null;
end $$;

create trigger remove_position after update of ended_at on sessions
  for each row execute function remove_position_of_session();
