-- name: CreateSavedJob :exec
INSERT INTO saved_jobs (user_id, job_id, saved_at) VALUES (@user_id, @job_id, @saved_at) ON CONFLICT DO NOTHING;

-- name: DeleteSavedJob :exec
DELETE FROM saved_jobs WHERE user_id = @user_id AND job_id = @job_id;

-- name: ListSavedJobKeys :many
SELECT saved_at AS time, job_id AS id FROM saved_jobs
WHERE user_id = @user_id AND (saved_at, job_id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY saved_at DESC, job_id DESC
LIMIT @row_limit::int;
