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

-- name: GetReceivedMessage :one
SELECT messages.sender_id, messages.body, coalesce(companies.name, seeker_profiles.full_name, '')::text AS sender_name
FROM messages
JOIN conversations ON conversations.id = messages.conversation_id
LEFT JOIN companies ON companies.owner_id = messages.sender_id AND messages.sender_id = conversations.employer_id
LEFT JOIN seeker_profiles ON seeker_profiles.user_id = messages.sender_id
WHERE messages.id = @id AND messages.sender_id <> @recipient_id
  AND @recipient_id IN (conversations.seeker_id, conversations.employer_id);

-- name: ListUnannouncedReports :many
SELECT * FROM reports WHERE NOT is_announced AND resolved_at IS NULL ORDER BY created_at;

-- name: ClaimReportDigest :execrows
UPDATE report_digest SET sent_at = @now WHERE sent_at <= @sent_by;

-- name: MarkReportsAnnounced :exec
UPDATE reports SET is_announced = true WHERE id = ANY (@ids::uuid[]);
