-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: UpdateUser :one
-- A NULL parameter leaves its column unchanged.
UPDATE users
SET roles = coalesce(sqlc.narg(roles), roles),
    locale = coalesce(sqlc.narg(locale), locale),
    notify_new_jobs = coalesce(sqlc.narg(notify_new_jobs), notify_new_jobs),
    notify_applications = coalesce(sqlc.narg(notify_applications), notify_applications),
    notify_messages = coalesce(sqlc.narg(notify_messages), notify_messages)
WHERE id = @id
RETURNING *;

-- name: LockUser :exec
-- Serializes one user's writes, so that concurrent requests cannot exceed a per-user limit.
SELECT FROM users WHERE id = @id FOR NO KEY UPDATE;
