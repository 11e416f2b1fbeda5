-- name: CountInteractionsByTrade :many
SELECT trade_id, count(*)::int AS interaction_count FROM interactions
WHERE user_id = @user_id AND occurred_at >= @since
GROUP BY trade_id;

-- name: RankFeed :many
SELECT id, published_at::timestamptz, score::float8 FROM (
  SELECT id, published_at,
         compute_feed_score(
           (@trade_matches::float8[])[trade_id],
           compute_distance_km(sqlc.narg(origin_lat), sqlc.narg(origin_lng), lat, lng),
           sqlc.arg(ranked_at)::timestamptz - published_at,
           sqlc.narg(min_pay)::int IS NULL OR pay_max >= sqlc.narg(min_pay)
         ) AS score
  FROM jobs
  WHERE state = 'open' AND expires_at > @now::timestamptz AND published_at <= @ranked_at
    AND (sqlc.narg(trade_id)::int IS NULL OR trade_id = sqlc.narg(trade_id))
    AND company_id <> ALL (@excluded_company_ids::uuid[])
) AS scored
WHERE (score, published_at, id) < (@cursor_score::float8, @cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY score DESC, published_at DESC, id DESC
LIMIT @row_limit::int;
