-- name: GetCompany :one
SELECT companies.* FROM companies JOIN users ON users.id = companies.owner_id
WHERE companies.id = @id AND users.deleted_at IS NULL AND users.suspended_at IS NULL;

-- name: GetCompanyByOwner :one
SELECT * FROM companies WHERE owner_id = @owner_id;

-- name: GetCompanyOwnerID :one
SELECT owner_id FROM companies WHERE id = @id;

-- name: LockCompany :exec
SELECT FROM companies WHERE id = @id FOR NO KEY UPDATE;

-- name: UpsertCompany :one
INSERT INTO companies (owner_id, name, logo_key, cover_key, trade_id, city_id, about, created_at)
VALUES (@owner_id, @name, @logo_key, @cover_key, @trade_id, @city_id, @about, @created_at)
ON CONFLICT (owner_id) DO UPDATE
SET name = excluded.name, logo_key = excluded.logo_key, cover_key = excluded.cover_key,
    trade_id = excluded.trade_id, city_id = excluded.city_id, about = excluded.about
RETURNING *;

-- name: CountCompanyHires :one
SELECT count(*)::int FROM applications WHERE company_id = @company_id AND status = 'hired';

-- name: ListCompanyIDs :many
SELECT id FROM companies ORDER BY id;

-- name: ListReplyCounts :many
-- An application is due once it is answered or older than due_before.
SELECT company_id,
       count(*)::int AS due_count,
       count(answered_at)::int AS answered_count,
       coalesce(date_part('epoch', percentile_cont(0.5) WITHIN GROUP (ORDER BY answered_at - created_at)), 0)::int
         AS median_reply_seconds
FROM applications
WHERE company_id = ANY (@company_ids::uuid[])
  AND created_at >= @since
  AND (answered_at IS NOT NULL OR created_at < @due_before)
GROUP BY company_id;

-- name: UpdateReplyBadges :exec
UPDATE companies SET replies_within_day = (id = ANY (@qualifying_ids::uuid[]))
WHERE id = ANY (@company_ids::uuid[]) AND replies_within_day <> (id = ANY (@qualifying_ids::uuid[]));

-- name: LockOpenCompanyJobs :exec
SELECT FROM jobs JOIN companies ON companies.id = jobs.company_id
WHERE companies.owner_id = @owner_id AND jobs.state = 'open'
ORDER BY jobs.id FOR NO KEY UPDATE OF jobs;
