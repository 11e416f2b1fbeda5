-- name: CreateInterview :exec
INSERT INTO interviews (id, application_id, starts_at, remind_at) VALUES (@id, @application_id, @starts_at, @remind_at);

-- name: ListInterviewsByID :many
SELECT * FROM interviews WHERE id = ANY (@ids::uuid[]);

-- name: ListLatestInterviews :many
SELECT sqlc.embed(interviews), sqlc.embed(messages) FROM interviews JOIN messages ON messages.id = interviews.id
WHERE interviews.application_id = ANY (@application_ids::uuid[]) AND interviews.status <> 'superseded';

-- name: HasEqualInterview :one
SELECT EXISTS (
  SELECT FROM interviews JOIN messages ON messages.id = interviews.id
  WHERE interviews.application_id = @application_id AND interviews.status IN ('pending', 'confirmed')
    AND interviews.starts_at = @starts_at AND messages.body = @location
);

-- name: GetInvitedApplication :one
SELECT applications.* FROM interviews JOIN applications ON applications.id = interviews.application_id
WHERE interviews.id = @interview_id AND applications.seeker_id = @seeker_id;

-- name: LockInterview :one
SELECT * FROM interviews WHERE id = @id FOR NO KEY UPDATE;

-- name: AnswerInterview :exec
UPDATE interviews SET status = @status, answered_at = @now::timestamptz WHERE id = @id;

-- name: SupersedeInterview :execrows
UPDATE interviews SET status = 'superseded' WHERE application_id = @application_id AND status <> 'superseded';

-- name: CancelUpcomingInterviews :exec
UPDATE interviews SET status = 'cancelled'
WHERE application_id = ANY (@application_ids::uuid[]) AND status NOT IN ('superseded', 'cancelled') AND starts_at > @now;

-- name: ListInterviewStageApplicationIDs :many
-- Returns the applications that the user sent or received.
SELECT applications.id FROM applications
WHERE status = 'interview'
  AND (seeker_id = @user_id OR company_id = (SELECT companies.id FROM companies WHERE owner_id = @user_id));

-- name: EraseInterviewLocations :exec
UPDATE messages SET body = '' WHERE sender_id = @employer_id AND kind = 'interview';

-- name: ClaimInterviewReminders :many
-- Clearing remind_at in the transaction that queues the notifications makes one replica send them, once.
WITH due AS MATERIALIZED (
  SELECT id FROM interviews WHERE remind_at <= @now::timestamptz LIMIT 100 FOR NO KEY UPDATE SKIP LOCKED
)
UPDATE interviews SET remind_at = NULL WHERE interviews.id IN (SELECT due.id FROM due) RETURNING interviews.id;

-- name: ListInterviewsToRemind :many
-- Omits an interview that will not take place or has started, and one whose participants may not contact each other.
SELECT interviews.application_id, interviews.starts_at, conversations.job_id, conversations.seeker_id,
       conversations.employer_id, jobs.title AS job_title, companies.name AS company_name,
       seeker_profiles.full_name AS seeker_name
FROM interviews
JOIN messages ON messages.id = interviews.id
JOIN conversations ON conversations.id = messages.conversation_id
JOIN jobs ON jobs.id = conversations.job_id
JOIN companies ON companies.id = jobs.company_id
JOIN seeker_profiles ON seeker_profiles.user_id = conversations.seeker_id
WHERE interviews.id = ANY (@ids::uuid[]) AND interviews.status IN ('pending', 'confirmed') AND interviews.starts_at > @now
  AND messages.hidden_at IS NULL AND conversations.closed_at IS NULL AND jobs.state <> 'hidden'
  AND NOT EXISTS (
    SELECT FROM blocks
    WHERE (blocker_id, blocked_id) IN (
      (conversations.seeker_id, conversations.employer_id), (conversations.employer_id, conversations.seeker_id)
    )
  );
