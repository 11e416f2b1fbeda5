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

-- name: LockExistingUser :one
-- LockUser that returns no row for a deleted account, so that a write cannot follow the erasure.
SELECT * FROM users WHERE id = @id AND deleted_at IS NULL FOR NO KEY UPDATE;

-- name: GetUserByPhone :one
SELECT * FROM users WHERE phone = @phone::text;
