-- name: LockEmployerJobs :many
SELECT jobs.id, resolve_job_state(jobs.state, jobs.expires_at, @now) AS state
FROM jobs JOIN companies ON companies.id = jobs.company_id
WHERE companies.owner_id = @employer_id
ORDER BY jobs.id
FOR NO KEY UPDATE OF jobs;

-- name: EraseEmployerData :exec
-- Published jobs keep their rows, without content, because applications and conversations refer to them.
WITH company AS (
  UPDATE companies SET name = '', about = '', logo_key = NULL, cover_key = NULL, replies_within_day = false
  WHERE owner_id = @user_id
  RETURNING id
), drafts AS (
  DELETE FROM jobs WHERE company_id = (SELECT id FROM company) AND published_at IS NULL
), published AS (
  UPDATE jobs
  SET state = 'hidden', title = '', area = '', description = '', requirements = '', benefits = '{}',
      pay_min = NULL, pay_max = NULL, has_map_point = false, lat = cities.lat, lng = cities.lng
  FROM cities
  WHERE cities.id = jobs.city_id AND company_id = (SELECT id FROM company) AND published_at IS NOT NULL
  RETURNING jobs.id
)
DELETE FROM job_media WHERE job_id IN (SELECT id FROM published);

-- name: EraseSeekerData :exec
WITH profile AS (DELETE FROM seeker_profiles WHERE seeker_profiles.user_id = @user_id),
     saves AS (DELETE FROM saved_jobs WHERE saved_jobs.user_id = @user_id),
     searches AS (DELETE FROM alerts WHERE alerts.user_id = @user_id),
     history AS (DELETE FROM interactions WHERE interactions.user_id = @user_id)
UPDATE applications SET note = '', cv_snapshot = NULL, cv_photo_key = NULL, is_announced = true
WHERE seeker_id = @user_id;

-- name: EraseAccountData :exec
WITH sign_ins AS (DELETE FROM sessions WHERE sessions.user_id = @user_id),
     block_list AS (DELETE FROM blocks WHERE blocker_id = @user_id OR blocked_id = @user_id),
     pushes AS (DELETE FROM queued_pushes WHERE queued_pushes.sender_id = @user_id),
     queued AS (DELETE FROM notifications WHERE notifications.recipient_id = @user_id OR notifications.sender_id = @user_id)
UPDATE reports
SET author_name = '', title = replace(title, author_name, '…'), body = replace(body, author_name, '…'),
    note = replace(note, author_name, '…')
WHERE author_id = @user_id;

-- name: IncrementConversationRevisions :exec
-- Makes the other side's devices fetch each conversation again, without the user's name.
UPDATE conversations SET revision = revision + 1 WHERE seeker_id = @user_id OR employer_id = @user_id;

-- name: MarkUserDeleted :exec
WITH erasure AS (INSERT INTO recent_erasures (user_id, repeat_until) VALUES (@id, @repeat_until))
UPDATE users SET phone = NULL, roles = '{}', deleted_at = @now::timestamptz WHERE users.id = @id;

-- name: ListRecentErasures :many
SELECT user_id FROM recent_erasures;

-- name: DeleteFinishedErasure :exec
DELETE FROM recent_erasures WHERE user_id = @user_id AND repeat_until <= @now;
