-- name: HideJob :execrows
-- A job that is hidden because its owner is suspended or deleted has no hidden_reason.
UPDATE jobs SET state = 'hidden', hidden_reason = @reason::report_reason
WHERE id = @id AND published_at IS NOT NULL AND hidden_reason IS NULL;

-- name: ClearHiddenReason :execrows
UPDATE jobs SET hidden_reason = NULL WHERE id = @id AND hidden_reason IS NOT NULL;

-- name: HideEmployerJobs :exec
UPDATE jobs SET state = 'hidden' FROM companies WHERE companies.id = jobs.company_id AND companies.owner_id = @employer_id;

-- name: RestoreEmployerJobs :many
-- Restores the jobs that nothing hides any more, and returns the open ones, earliest expiry first.
-- Hiding keeps published_at and close_reason, which imply the previous state.
WITH restored AS (
  UPDATE jobs
  SET state = CASE WHEN published_at IS NULL THEN 'draft' WHEN close_reason IS NULL THEN 'open' ELSE 'closed' END::job_state
  FROM companies JOIN users ON users.id = companies.owner_id
  WHERE companies.id = jobs.company_id AND users.id = @employer_id AND users.suspended_at IS NULL AND users.deleted_at IS NULL
    AND jobs.state = 'hidden' AND jobs.hidden_reason IS NULL
  RETURNING jobs.id, jobs.state, jobs.expires_at
)
SELECT id FROM restored WHERE resolve_job_state(state, expires_at, @now) = 'open' ORDER BY expires_at;

-- name: HideReportedMessage :execrows
UPDATE messages SET hidden_at = @now::timestamptz
WHERE messages.id = @id AND hidden_at IS NULL
  AND EXISTS (SELECT FROM reports WHERE target_kind = 'message' AND target_id = messages.id);

-- name: RestoreMessage :execrows
UPDATE messages SET hidden_at = NULL WHERE id = @id AND hidden_at IS NOT NULL;

-- name: CloseReportedOrBlockedConversation :execrows
UPDATE conversations SET closed_at = @now::timestamptz
WHERE conversations.id = @id AND closed_at IS NULL AND (
  EXISTS (SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((seeker_id, employer_id), (employer_id, seeker_id)))
  OR EXISTS (
    SELECT FROM messages JOIN reports ON reports.target_kind = 'message' AND reports.target_id = messages.id
    WHERE messages.conversation_id = conversations.id
  )
);

-- name: SuspendUser :execrows
UPDATE users SET suspended_at = @now::timestamptz WHERE id = @id AND suspended_at IS NULL AND deleted_at IS NULL;

-- name: ReinstateUser :execrows
UPDATE users SET suspended_at = NULL WHERE id = @id AND suspended_at IS NOT NULL AND deleted_at IS NULL;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = @user_id;

-- name: ResolveReports :execrows
UPDATE reports SET resolved_at = @now::timestamptz
WHERE target_kind = @target_kind AND target_id = @target_id AND resolved_at IS NULL;

-- name: CreateAuditEntry :exec
INSERT INTO audit_entries (moderator_email, action, target_id, reason, note, created_at)
VALUES (@moderator_email, @action, @target_id, @reason, @note, @created_at);
