-- Which object each record of a source became. The scope is a connector, or an imported type.
create table source_records (
  scope_id uuid not null,
  key text collate "C" not null,
  -- Null for an official warning that has no shape.
  object_id uuid,
  -- Digests of the record, and of the settings that it was saved with.
  content text collate "C" not null,
  stamp text not null,
  first_seen_at timestamptz not null,
  keep_until timestamptz,
  gone_at timestamptz,
  primary key (key, scope_id)
);
create index on source_records using hash (content);
create index on source_records (scope_id) where gone_at is null;
create index on source_records (gone_at) where gone_at is not null;

-- Null for a shape that is invalid, or that lies outside its coordinate system.
create function valid_shape_in_degrees(geojson text, epsg integer, repairs boolean) returns json
language plpgsql stable as $$
declare
  shape geometry;
begin
  shape := st_transform(st_setsrid(st_geomfromgeojson(geojson), epsg), 4326);
  if repairs then
    shape := st_makevalid(shape, 'method=structure keepcollapsed=false');
  end if;
  if not (st_isvaliddetail(shape)).valid then
    return null;
  end if;
  return st_asgeojson(shape);
exception when internal_error then
  return null;
end $$;
