-- name: ExportUserData :one
-- Returns the company and the lists of the API's DataExport schema.
SELECT jsonb_build_object(
  'company', (
    SELECT to_jsonb(item) FROM (
      SELECT name, trade_id, city_id, about, logo_key, cover_key FROM companies WHERE companies.owner_id = @user_id
    ) AS item
  ),
  'jobs', ARRAY(
    SELECT to_jsonb(item) FROM (
      SELECT jobs.id, title, jobs.trade_id, type, jobs.city_id, area, lat, lng, pay_min, pay_max, negotiable, description,
             requirements, openings, benefits, hidden_reason, jobs.created_at, published_at, expires_at,
             resolve_job_state(state, expires_at, sqlc.arg(now)::timestamptz) AS state
      FROM jobs JOIN companies ON companies.id = jobs.company_id
      WHERE companies.owner_id = @user_id ORDER BY jobs.created_at
    ) AS item
  ),
  'applications', ARRAY(
    SELECT to_jsonb(item) FROM (
      SELECT id, job_id, note, status, cv_snapshot, created_at, updated_at, viewed_at
      FROM applications WHERE applications.seeker_id = @user_id ORDER BY created_at
    ) AS item
  ),
  'interviews', ARRAY(
    SELECT to_jsonb(item) FROM (
      SELECT interviews.id, application_id, starts_at, interviews.status, interviews.answered_at
      FROM interviews JOIN applications ON applications.id = interviews.application_id
      WHERE applications.seeker_id = @user_id
         OR applications.company_id = (SELECT companies.id FROM companies WHERE companies.owner_id = @user_id)
      ORDER BY starts_at
    ) AS item
  ),
  'saved_jobs', ARRAY(
    SELECT to_jsonb(item) FROM (
      SELECT job_id, saved_at FROM saved_jobs WHERE saved_jobs.user_id = @user_id ORDER BY saved_at
    ) AS item
  ),
  'interactions', ARRAY(
    SELECT to_jsonb(item) FROM (
      SELECT job_id, kind, occurred_at FROM interactions WHERE interactions.user_id = @user_id ORDER BY occurred_at
    ) AS item
  ),
  'alerts', ARRAY(
    SELECT to_jsonb(item) FROM (
      SELECT query, trade_ids, city_ids, types, benefits, min_pay, radius_km, lat, lng, active, created_at
      FROM alerts WHERE alerts.user_id = @user_id ORDER BY created_at
    ) AS item
  ),
  'messages', ARRAY(
    SELECT to_jsonb(item) FROM (
      SELECT id, conversation_id, body, sent_at, read_at, hidden_at
      FROM messages WHERE messages.sender_id = @user_id ORDER BY sent_at
    ) AS item
  ),
  'uploads', ARRAY(
    SELECT to_jsonb(item) FROM (
      SELECT key, kind, created_at FROM uploads WHERE uploads.owner_id = @user_id ORDER BY created_at
    ) AS item
  ),
  'blocks', ARRAY(
    SELECT to_jsonb(item) FROM (
      SELECT blocked_id, blocked_name, created_at FROM blocks WHERE blocks.blocker_id = @user_id ORDER BY created_at
    ) AS item
  ),
  'reports', ARRAY(
    SELECT to_jsonb(item) FROM (
      SELECT target_kind, target_id, reason, note, created_at, resolved_at
      FROM reports WHERE reports.reporter_id = @user_id ORDER BY created_at
    ) AS item
  )
)::jsonb;
