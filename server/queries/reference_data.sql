-- name: UpsertCity :exec
INSERT INTO cities (id, name_sq, name_en, lat, lng) VALUES (@id, @name_sq, @name_en, @lat, @lng)
ON CONFLICT (id) DO UPDATE
SET name_sq = excluded.name_sq, name_en = excluded.name_en, lat = excluded.lat, lng = excluded.lng;

-- name: UpsertTrade :exec
INSERT INTO trades (id, name_sq, name_en) VALUES (@id, @name_sq, @name_en)
ON CONFLICT (id) DO UPDATE SET name_sq = excluded.name_sq, name_en = excluded.name_en;

-- name: ComputeDistanceFromCity :one
SELECT compute_distance_km(lat, lng, @lat, @lng) FROM cities WHERE id = @city_id;
