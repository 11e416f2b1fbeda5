-- name: GetPublishedJob :one
-- Any job but a draft, hidden ones included. The caller decides who may read it.
SELECT jobs.id, jobs.title, jobs.trade_id, jobs.type, jobs.city_id, jobs.area, jobs.pay_min, jobs.pay_max,
       jobs.negotiable, jobs.description, jobs.requirements, jobs.openings, jobs.benefits, jobs.hidden_reason,
       jobs.published_at::timestamptz AS published_at, jobs.expires_at::timestamptz AS expires_at,
       resolve_job_state(jobs.state, jobs.expires_at, @now) AS state,
       get_job_cover_key(jobs.id) AS cover_key,
       companies.owner_id AS employer_id, companies.name AS company_name, companies.about AS company_about,
       companies.logo_key, companies.replies_within_day
FROM jobs JOIN companies ON companies.id = jobs.company_id
WHERE jobs.id = @id AND jobs.published_at IS NOT NULL;
