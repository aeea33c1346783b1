create table object_types (
  id uuid primary key,
  department_id uuid not null references departments,
  name text not null,
  icon_key text not null,
  color text not null,
  category text not null,
  -- json rather than jsonb, which would lose the order of the fields.
  fields json not null,
  hazard_radius_m integer not null,
  hazard_advice text not null,
  residents_may_report boolean not null,
  archived boolean not null default false,
  -- The audiences that have been shown an object of this type.
  shown_to text[] not null default '{}'
);
create index on object_types (department_id);

-- Keeps a type that an object has had from being deleted. A key on `objects` itself would be checked
-- and indexed for each row of an import.
create table used_types (id uuid primary key references object_types);

create table objects (
  id uuid primary key,
  type_id uuid not null,
  -- Departments and users are never deleted, so an import is spared checking them for each row.
  owner_dept_id uuid not null,
  title text not null,
  notes text not null,
  geometry json not null,
  -- Only a hazard has it. A map view finds objects in `published`.
  shape geometry (geometry, 4326) generated always as (
    case when is_hazard then st_force2d(st_geomfromgeojson(geometry::text)) end) stored,
  props json not null,
  visibility text not null,
  shared_with uuid[] not null,
  is_hazard boolean not null,
  hazard_radius_m integer not null,
  hazard_expires_at timestamptz,
  source text not null,
  connector_id uuid,
  unverified boolean not null,
  public_props text[],
  created_by uuid,
  created_by_name text,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  deleted_at timestamptz
);
create index on objects (created_by) where created_by is not null;
