-- name: HasEquivalentReport :one
SELECT EXISTS (
  SELECT FROM reports
  WHERE reporter_id = @reporter_id
    AND (id = @id OR (target_kind = @target_kind AND target_id = @target_id AND resolved_at IS NULL))
);

-- name: CountRecentReports :one
SELECT count(*)::int FROM reports WHERE reporter_id = @reporter_id AND created_at >= @since;

-- name: CreateReport :execrows
-- Inserts no row when the id belongs to another user's report.
INSERT INTO reports (
  id, reporter_id, target_kind, target_id, reason, note, author_id, author_name, title, body, pay_min, pay_max, created_at
) VALUES (
  @id, @reporter_id, @target_kind, @target_id, @reason, @note, @author_id, @author_name, @title, @body, @pay_min, @pay_max,
  @created_at
)
ON CONFLICT (id) DO NOTHING;

-- name: DeleteOldReports :exec
DELETE FROM reports WHERE resolved_at < @resolved_before::timestamptz;
