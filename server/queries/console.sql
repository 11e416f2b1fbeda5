-- name: ListReportGroups :many
-- An empty target_kind or reason disables that filter. Open groups sort oldest first, resolved ones latest first.
SELECT target_kind, target_id, count(*)::int AS report_count, min(created_at)::timestamptz AS first_reported_at,
       array_agg(DISTINCT reason)::text[] AS reasons,
       (array_agg(author_name ORDER BY created_at))[1]::text AS author_name,
       (array_agg(CASE target_kind WHEN 'job' THEN title ELSE body END ORDER BY created_at))[1]::text AS headline
FROM reports
WHERE (resolved_at IS NULL) = @is_open::boolean AND @target_kind::text IN ('', target_kind::text)
GROUP BY target_kind, target_id
HAVING bool_or(@reason::text IN ('', reason::text))
ORDER BY max(resolved_at) DESC, min(created_at), target_id
OFFSET @row_offset::int LIMIT @row_limit::int;

-- name: CountOpenReports :one
SELECT count(*)::int AS report_count,
       count(DISTINCT target_id) FILTER (WHERE target_kind = 'job')::int AS job_count,
       count(DISTINCT target_id) FILTER (WHERE target_kind = 'message')::int AS message_count
FROM reports WHERE resolved_at IS NULL;

-- name: ListTargetReports :many
SELECT reports.*, get_account_name(reporter_id) AS reporter_name FROM reports
WHERE target_kind = @target_kind AND target_id = @target_id
ORDER BY created_at DESC;

-- name: GetAccountSummary :one
SELECT users.id, get_account_name(users.id) AS name, users.created_at, users.suspended_at, users.deleted_at,
       (SELECT count(*) FROM reports WHERE author_id = users.id)::int AS report_count
FROM users WHERE users.id = @id;

-- name: GetReportedMessage :one
SELECT messages.id, messages.sender_id, messages.sequence_number, messages.hidden_at, messages.conversation_id,
       conversations.closed_at, conversations.job_id, jobs.title AS job_title
FROM messages
JOIN conversations ON conversations.id = messages.conversation_id
JOIN jobs ON jobs.id = conversations.job_id
WHERE messages.id = @id AND EXISTS (SELECT FROM reports WHERE target_kind = 'message' AND target_id = messages.id);

-- name: ListContextMessages :many
SELECT id, sender_id, get_account_name(sender_id) AS sender_name, body, sent_at, hidden_at FROM messages
WHERE conversation_id = @conversation_id AND sequence_number BETWEEN @first_sequence_number AND @last_sequence_number
ORDER BY sequence_number;

-- name: ListBlockedConversations :many
SELECT conversations.id, conversations.job_id, jobs.title AS job_title, conversations.closed_at,
       conversations.last_sequence_number AS message_count, blocks.created_at AS blocked_at,
       get_account_name(blocks.blocker_id) AS blocker_name, get_account_name(blocks.blocked_id) AS blocked_name
FROM blocks
JOIN conversations ON (seeker_id, employer_id) IN ((blocker_id, blocked_id), (blocked_id, blocker_id))
JOIN jobs ON jobs.id = conversations.job_id
ORDER BY conversations.closed_at IS NOT NULL, blocks.created_at DESC, conversations.id
OFFSET @row_offset::int LIMIT @row_limit::int;

-- name: ListSuspendedAccounts :many
SELECT id, get_account_name(id) AS name, suspended_at::timestamptz AS suspended_at FROM users
WHERE suspended_at IS NOT NULL AND deleted_at IS NULL
ORDER BY suspended_at DESC, id
OFFSET @row_offset::int LIMIT @row_limit::int;

-- name: ListAuditEntries :many
-- Names are looked up and not stored, so that account deletion erases them here too. NULL target_ids lists every entry.
SELECT audit_entries.*,
       CASE
         WHEN action IN ('suspend_account', 'reinstate_account') THEN get_account_name(target_id)
         WHEN action = 'close_conversation' THEN (
           SELECT get_account_name(seeker_id) || ' and ' || get_account_name(employer_id)
           FROM conversations WHERE conversations.id = target_id
         )
         WHEN action IN ('hide_job', 'restore_job', 'dismiss_job_reports') THEN (
           SELECT jobs.title FROM jobs WHERE jobs.id = target_id
         )
         ELSE (SELECT 'Message from ' || get_account_name(sender_id) FROM messages WHERE messages.id = target_id)
       END::text AS target_name
FROM audit_entries
WHERE sqlc.narg(target_ids)::uuid[] IS NULL OR target_id = ANY (sqlc.narg(target_ids)::uuid[])
ORDER BY audit_entries.id DESC
OFFSET @row_offset::int LIMIT @row_limit::int;
