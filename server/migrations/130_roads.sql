-- Each row runs between two junctions, `source` and `target`. A one-way road is driven in that order.
-- pgRouting itself is enabled by `import-roads`, so a server without roads does not need it.
create table roads (
  id bigint not null,
  source bigint not null,
  target bigint not null,
  name text not null,
  is_one_way boolean not null,
  speed_kph float not null,
  length_m float not null,
  line geometry (linestring, 4326) not null,
  primary key (id)
);
create index on roads using gist (line);
