-- name: CreateApplication :one
-- Returns no row when the id belongs to another application.
INSERT INTO applications (id, job_id, company_id, seeker_id, note, cv_snapshot, cv_photo_key, created_at, updated_at)
VALUES (@id, @job_id, @company_id, @seeker_id, @note, @cv_snapshot, @cv_photo_key, @now, @now)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: GetApplicationByJobAndSeeker :one
SELECT * FROM applications WHERE job_id = @job_id AND seeker_id = @seeker_id;

-- name: GetSentOrReceivedApplication :one
SELECT applications.* FROM applications JOIN companies ON companies.id = applications.company_id
WHERE applications.id = @id AND @user_id::uuid IN (applications.seeker_id, companies.owner_id);

-- name: GetReceivedApplication :one
SELECT applications.* FROM applications JOIN companies ON companies.id = applications.company_id
WHERE applications.id = @id AND companies.owner_id = @employer_id;

-- name: LockSentApplication :one
SELECT * FROM applications WHERE id = @id AND seeker_id = @seeker_id FOR NO KEY UPDATE;

-- name: LockJobApplications :many
SELECT * FROM applications WHERE job_id = @job_id AND id = ANY (@ids::uuid[]) FOR NO KEY UPDATE;

-- name: CountRecentApplications :one
SELECT count(*)::int FROM applications WHERE seeker_id = @seeker_id AND created_at >= @since;

-- name: CountJobHires :one
SELECT count(*)::int FROM applications WHERE job_id = @job_id AND status = 'hired';

-- name: UpdateApplicationStages :exec
UPDATE applications SET stage = @stage, updated_at = @now, answered_at = coalesce(answered_at, @now)
WHERE id = ANY (@ids::uuid[]);

-- name: MarkApplicationViewed :execrows
UPDATE applications SET viewed_at = @now::timestamptz WHERE id = @id AND viewed_at IS NULL AND withdrawn_at IS NULL;

-- name: WithdrawApplication :exec
UPDATE applications SET updated_at = @now, withdrawn_at = @now WHERE id = @id;

-- name: CreateApplicationEvents :exec
INSERT INTO application_events (application_id, kind, occurred_at)
SELECT unnest(@application_ids::uuid[]), @kind, @occurred_at;

-- name: CreateJobClosedEvents :many
-- Returns the waiting applications that had no such event, so a job that closes twice notifies once.
WITH created AS (
  INSERT INTO application_events (application_id, kind, occurred_at)
  SELECT waiting.id, 'job_closed', @occurred_at FROM applications AS waiting
  WHERE waiting.job_id = @job_id AND waiting.status IN ('applied', 'shortlisted', 'interview')
  ON CONFLICT DO NOTHING
  RETURNING application_id
)
SELECT applications.id, applications.seeker_id FROM created JOIN applications ON applications.id = created.application_id;

-- name: ClaimJobsWithUnannouncedApplications :many
SELECT jobs.id, jobs.title, companies.owner_id AS employer_id
FROM jobs JOIN companies ON companies.id = jobs.company_id
WHERE jobs.id IN (SELECT job_id FROM applications WHERE NOT is_announced)
  AND (jobs.applicants_announced_at IS NULL OR jobs.applicants_announced_at <= @announced_before::timestamptz)
LIMIT 100 FOR NO KEY UPDATE OF jobs SKIP LOCKED;

-- name: MarkApplicationsAnnounced :one
-- Returns how many of the marked applications the employer has not handled yet.
WITH marked AS (
  UPDATE applications SET is_announced = true WHERE job_id = @job_id AND NOT is_announced RETURNING status, viewed_at
)
SELECT count(*)::int FROM marked WHERE status = 'applied' AND viewed_at IS NULL;

-- name: RecordApplicantAnnouncement :exec
UPDATE jobs SET applicants_announced_at = @now::timestamptz WHERE id = @id;
