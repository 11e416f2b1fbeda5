-- name: UpsertModerator :exec
INSERT INTO moderators (phone, email) VALUES (@phone, @email) ON CONFLICT (phone) DO UPDATE SET email = excluded.email;

-- name: DeleteModerator :execrows
DELETE FROM moderators WHERE phone = @phone;

-- name: ListModeratorEmails :many
SELECT DISTINCT email FROM moderators ORDER BY email;

-- name: CreateModeratorSession :execrows
-- Inserts no row unless phone is a moderator's. It also deletes the expired sessions.
WITH expired AS (DELETE FROM moderator_sessions WHERE moderator_sessions.expires_at <= @now)
INSERT INTO moderator_sessions (token_hash, phone, expires_at)
SELECT @token_hash, moderators.phone, @expires_at FROM moderators WHERE moderators.phone = @phone;

-- name: GetSessionModeratorEmail :one
SELECT moderators.email FROM moderator_sessions JOIN moderators ON moderators.phone = moderator_sessions.phone
WHERE token_hash = @token_hash AND expires_at > @now;

-- name: DeleteModeratorSession :exec
DELETE FROM moderator_sessions WHERE token_hash = @token_hash;
