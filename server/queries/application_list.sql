-- name: ListSentApplications :many
SELECT * FROM applications
WHERE seeker_id = @seeker_id AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListJobApplications :many
SELECT * FROM applications
WHERE job_id = @job_id
  AND (sqlc.narg(status)::application_status IS NULL OR status = sqlc.narg(status))
  AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListReceivedApplications :many
SELECT * FROM applications
WHERE company_id = (SELECT companies.id FROM companies WHERE owner_id = @employer_id)
  AND (sqlc.narg(status)::application_status IS NULL OR status = sqlc.narg(status))
  AND (applications.created_at, applications.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY applications.created_at DESC, applications.id DESC
LIMIT @row_limit::int;

-- name: ListApplicationEvents :many
SELECT * FROM application_events WHERE application_id = ANY (@application_ids::uuid[]) ORDER BY occurred_at, kind;

-- name: CountJobApplicationsByStatus :many
SELECT status, count(*)::int AS application_count FROM applications WHERE job_id = @job_id GROUP BY status;

-- name: CountPendingApplications :one
SELECT count(*) FILTER (WHERE status = 'applied')::int AS applied_count,
       count(*) FILTER (WHERE status = 'interview')::int AS interview_count
FROM applications WHERE company_id = @company_id AND status IN ('applied', 'interview');
