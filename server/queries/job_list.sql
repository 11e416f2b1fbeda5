-- name: ListJobCards :many
SELECT jobs.id, jobs.title, jobs.trade_id, jobs.type, jobs.city_id, jobs.area, jobs.has_map_point,
       jobs.pay_min, jobs.pay_max, jobs.negotiable, jobs.benefits, jobs.published_at, jobs.expires_at,
       get_job_cover_key(jobs.id) AS cover_key,
       resolve_job_state(jobs.state, jobs.expires_at, @now) AS state,
       compute_distance_km(@origin_lat, @origin_lng, jobs.lat, jobs.lng) AS distance_km,
       jobs.company_id, companies.owner_id AS employer_id, companies.name AS company_name,
       companies.logo_key, companies.replies_within_day,
       applications.id AS application_id, applications.status AS application_status,
       EXISTS (SELECT FROM saved_jobs WHERE saved_jobs.job_id = jobs.id AND saved_jobs.user_id = @viewer_id) AS is_saved
FROM jobs
JOIN companies ON companies.id = jobs.company_id
LEFT JOIN applications ON applications.job_id = jobs.id AND applications.seeker_id = @viewer_id
WHERE jobs.id = ANY (@job_ids::uuid[])
ORDER BY array_position(@job_ids::uuid[], jobs.id);

-- name: ListCompanyJobKeys :many
SELECT published_at::timestamptz AS time, id FROM jobs
WHERE company_id = @company_id AND resolve_job_state(state, expires_at, @now) = 'open'
  AND (published_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY published_at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListEmployerJobs :many
-- Sorts by state in the order that job_state declares.
WITH resolved AS (
  SELECT jobs.id, jobs.title, jobs.trade_id, jobs.city_id, jobs.close_reason, jobs.hidden_reason,
         jobs.openings, jobs.expires_at, jobs.created_at, jobs.updated_at,
         resolve_job_state(jobs.state, jobs.expires_at, @now) AS state
  FROM jobs JOIN companies ON companies.id = jobs.company_id
  WHERE companies.owner_id = @employer_id
), page AS (
  SELECT * FROM resolved
  WHERE (sqlc.narg(state)::job_state IS NULL OR state = sqlc.narg(state))
    AND (state > @cursor_state::job_state
         OR (state = @cursor_state AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)))
  ORDER BY state, created_at DESC, id DESC
  LIMIT @row_limit::int
)
SELECT page.*, counts.applicant_count, counts.new_applicant_count, counts.hired_count,
       get_job_cover_key(page.id) AS cover_key,
       (SELECT count(*) FROM interactions WHERE job_id = page.id AND kind = 'view')::int AS view_count
FROM page, LATERAL (
  SELECT count(*) FILTER (WHERE status <> 'withdrawn')::int AS applicant_count,
         count(*) FILTER (WHERE status = 'applied' AND viewed_at IS NULL)::int AS new_applicant_count,
         count(*) FILTER (WHERE status = 'hired')::int AS hired_count
  FROM applications WHERE job_id = page.id
) AS counts
ORDER BY page.state, page.created_at DESC, page.id DESC;
