-- name: CountInteractionsByTrade :many
SELECT trade_id, count(*)::int AS interaction_count FROM interactions
WHERE user_id = @user_id AND occurred_at >= @since
GROUP BY trade_id;

-- name: RankFeed :many
SELECT id::uuid, published_at::timestamptz, score::float8 FROM rank_feed(
  @trade_matches::float8[], sqlc.narg(origin_lat)::float8, sqlc.narg(origin_lng)::float8, sqlc.narg(min_pay)::int,
  @ranked_at::timestamptz, @now::timestamptz, sqlc.narg(trade_id)::int, @excluded_company_ids::uuid[],
  @cursor_score::float8, @cursor_time::timestamptz, @cursor_id::uuid, @row_limit::int
);
