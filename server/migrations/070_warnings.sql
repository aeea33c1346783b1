-- Each user's latest warning of each hazard. Its id is that of its alert.
create table warnings (
  user_id uuid not null references users,
  hazard_id uuid not null,
  id uuid not null,
  level text not null,
  whereabouts text not null,
  has_left boolean not null,
  is_approximate boolean not null,
  is_delivered boolean not null,
  fired_at timestamptz not null,
  sounded_at timestamptz not null,
  acknowledged_at timestamptz,
  primary key (user_id, hazard_id)
);
create index on warnings (hazard_id);

-- A box that holds all that lies within so many metres of a shape.
create function box_around(shape geometry, metres float) returns geometry
  language sql immutable parallel safe
  return st_expand(
    shape,
    metres / 111000 / cosd(least(89.99, greatest(-st_ymin(shape), st_ymax(shape)) + metres / 111000)),
    metres / 111000);

create index hazard_zones on objects using gist (box_around(shape, hazard_radius_m))
  where is_hazard and deleted_at is null;
create index hazard_expiries on objects (hazard_expires_at) where is_hazard and deleted_at is null;
create index lookouts on positions using gist (box_around(square, alert_radius_m));
create index followers on users using gin (followed_type_ids);
