-- The rows of cities and trades are copied from the referencedata package after each migration run.
CREATE TABLE cities (
  id int PRIMARY KEY,
  name_sq text NOT NULL,
  name_en text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL
);

CREATE TABLE trades (
  id int PRIMARY KEY,
  name_sq text NOT NULL,
  name_en text NOT NULL
);

-- Equirectangular approximation, within 1% of the great-circle distance inside Albania.
CREATE FUNCTION compute_distance_km(origin_lat float8, origin_lng float8, lat float8, lng float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 111.195 * sqrt((lat - origin_lat) ^ 2 + ((lng - origin_lng) * cos(radians(origin_lat))) ^ 2);

-- True for every point within radius_km of the origin. Unlike the distance, an index on lat and lng can serve it.
CREATE FUNCTION is_in_bounding_box(origin_lat float8, origin_lng float8, lat float8, lng float8, radius_km float8)
RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lat BETWEEN origin_lat - radius_km / compute_distance_km(0, 0, 1, 0)
               AND origin_lat + radius_km / compute_distance_km(0, 0, 1, 0)
   AND lng BETWEEN origin_lng - radius_km / compute_distance_km(origin_lat, 0, origin_lat, 1)
               AND origin_lng + radius_km / compute_distance_km(origin_lat, 0, origin_lat, 1);
