-- name: ListAlerts :many
SELECT * FROM alerts WHERE user_id = @user_id ORDER BY created_at DESC, id DESC;

-- name: CountAlerts :one
SELECT count(*)::int FROM alerts WHERE user_id = @user_id;

-- name: UpsertAlert :one
-- Returns no row when the id belongs to another user's alert.
INSERT INTO alerts (
  id, user_id, query, text_query, trade_ids, city_ids, types, benefits, min_pay, radius_km, lat, lng, active, created_at
) VALUES (
  @id, @user_id, @query, @text_query, @trade_ids, @city_ids, @types, @benefits, @min_pay, @radius_km, @lat, @lng, @active, @now
)
ON CONFLICT (id) DO UPDATE
SET query = excluded.query, text_query = excluded.text_query, trade_ids = excluded.trade_ids, city_ids = excluded.city_ids,
    types = excluded.types, benefits = excluded.benefits, min_pay = excluded.min_pay, radius_km = excluded.radius_km,
    lat = excluded.lat, lng = excluded.lng, active = excluded.active
WHERE alerts.user_id = excluded.user_id
RETURNING *;

-- name: DeleteAlert :exec
DELETE FROM alerts WHERE id = @id AND user_id = @user_id;

-- name: ListDistinctAlertQueries :many
SELECT DISTINCT query FROM alerts;

-- name: UpdateAlertTextQueries :exec
-- Compares the queries as text, because tsquery equality ignores the prefix flag.
WITH compiled AS MATERIALIZED (
  SELECT query, nullif(text_query, '')::tsquery AS text_query
  FROM (SELECT unnest(@queries::text[]) AS query, unnest(@text_queries::text[]) AS text_query) AS pairs
)
UPDATE alerts SET text_query = compiled.text_query FROM compiled
WHERE alerts.query = compiled.query AND alerts.text_query::text IS DISTINCT FROM compiled.text_query::text;
