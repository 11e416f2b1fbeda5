-- name: GetJob :one
SELECT companies.owner_id AS employer_id, jobs.description, jobs.requirements, jobs.openings,
       jobs.lat, jobs.lng, jobs.has_map_point, jobs.close_reason, jobs.hidden_reason,
       resolve_job_state(jobs.state, jobs.expires_at, @now) AS state
FROM jobs JOIN companies ON companies.id = jobs.company_id
WHERE jobs.id = @id AND (jobs.published_at IS NOT NULL OR companies.owner_id = @viewer_id);

-- name: GetOwnedJobID :one
SELECT jobs.id FROM jobs JOIN companies ON companies.id = jobs.company_id
WHERE jobs.id = @id AND companies.owner_id = @employer_id;

-- name: LockJob :one
SELECT jobs.id, jobs.company_id, companies.owner_id AS employer_id, companies.name AS company_name,
       jobs.title, jobs.description, jobs.pay_min, jobs.pay_max, jobs.negotiable, jobs.openings,
       jobs.published_at, jobs.expires_at, resolve_job_state(jobs.state, jobs.expires_at, @now) AS state
FROM jobs JOIN companies ON companies.id = jobs.company_id
WHERE jobs.id = @id
FOR NO KEY UPDATE OF jobs;

-- name: UpsertJob :exec
-- Changes nothing when the id belongs to another company's job.
INSERT INTO jobs (
  id, company_id, title, trade_id, type, city_id, area, lat, lng, has_map_point, pay_min, pay_max, negotiable,
  description, requirements, openings, benefits, created_at, updated_at
) VALUES (
  @id, @company_id, @title, @trade_id, @type, @city_id, @area, @lat, @lng, @has_map_point, @pay_min, @pay_max, @negotiable,
  @description, @requirements, @openings, @benefits, @now, @now
)
ON CONFLICT (id) DO UPDATE
SET title = excluded.title, trade_id = excluded.trade_id, type = excluded.type, city_id = excluded.city_id,
    area = excluded.area, lat = excluded.lat, lng = excluded.lng, has_map_point = excluded.has_map_point,
    pay_min = excluded.pay_min, pay_max = excluded.pay_max, negotiable = excluded.negotiable,
    description = excluded.description, requirements = excluded.requirements, openings = excluded.openings,
    benefits = excluded.benefits, updated_at = excluded.updated_at
WHERE jobs.company_id = excluded.company_id;

-- name: DeleteJob :exec
DELETE FROM jobs WHERE id = @id;

-- name: OpenJob :exec
UPDATE jobs
SET state = 'open', close_reason = NULL, is_expiry_announced = false, updated_at = @now,
    published_at = @published_at::timestamptz, expires_at = @expires_at::timestamptz
WHERE id = @id;

-- name: CloseJob :exec
UPDATE jobs SET state = 'closed', close_reason = @close_reason::close_reason, updated_at = @now WHERE id = @id;

-- name: CountOpenJobs :one
SELECT count(*)::int FROM jobs WHERE company_id = @company_id AND resolve_job_state(state, expires_at, @now) = 'open';

-- name: ClaimExpiredJobs :many
SELECT id FROM jobs WHERE state = 'open' AND expires_at <= @now::timestamptz
LIMIT 100 FOR NO KEY UPDATE SKIP LOCKED;

-- name: ClaimExpiringJobs :many
UPDATE jobs SET is_expiry_announced = true
FROM companies
WHERE companies.id = jobs.company_id AND jobs.id IN (
  SELECT expiring.id FROM jobs AS expiring
  WHERE expiring.state = 'open' AND NOT expiring.is_expiry_announced
    AND expiring.expires_at > @now::timestamptz AND expiring.expires_at <= @expires_by::timestamptz
  LIMIT 100 FOR NO KEY UPDATE SKIP LOCKED
)
RETURNING jobs.id, jobs.title, companies.owner_id AS employer_id;

-- name: ListJobMedia :many
SELECT uploads.key, uploads.kind, uploads.duration_s
FROM job_media JOIN uploads ON uploads.key = job_media.key
WHERE job_media.job_id = @job_id
ORDER BY job_media.sort_order;

-- name: DeleteJobMedia :exec
DELETE FROM job_media WHERE job_id = @job_id;

-- name: CreateJobMedia :exec
INSERT INTO job_media (job_id, key, sort_order)
SELECT @job_id, unnest(@keys::text[]), generate_subscripts(@keys::text[], 1);

-- name: RecordInteraction :exec
INSERT INTO interactions (user_id, job_id, kind, trade_id, occurred_at)
VALUES (@user_id, @job_id, @kind, (SELECT jobs.trade_id FROM jobs WHERE jobs.id = @job_id), @occurred_at)
ON CONFLICT (job_id, kind, user_id) DO UPDATE SET trade_id = excluded.trade_id, occurred_at = excluded.occurred_at;
