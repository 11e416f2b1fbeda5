-- name: LockOrCreateSignInCode :one
INSERT INTO sign_in_codes (phone, expires_at) VALUES (@phone, @now)
ON CONFLICT (phone) DO UPDATE SET phone = excluded.phone
RETURNING *;

-- name: LockSignInCode :one
SELECT * FROM sign_in_codes WHERE phone = @phone FOR UPDATE;

-- name: StoreSignInCode :exec
INSERT INTO sign_in_codes (phone, code_hash, expires_at) VALUES (@phone, @code_hash, @expires_at)
ON CONFLICT (phone) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at;

-- name: IncrementSignInFailures :exec
UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE phone = @phone;

-- name: StartSignInLockout :exec
UPDATE sign_in_codes SET code_hash = NULL, failure_count = 0, locked_until = @locked_until::timestamptz
WHERE phone = @phone;

-- name: DeleteSignInCode :exec
DELETE FROM sign_in_codes WHERE phone = @phone;

-- name: ListSendTimesByPhone :many
SELECT sent_at FROM sms_sends WHERE phone = @phone::text ORDER BY sent_at DESC;

-- name: LockSmsSends :exec
-- Serializes the limits that span several numbers, until the transaction ends.
SELECT pg_advisory_xact_lock(hashtext('sms_sends'));

-- name: ListSendTimesByNetwork :many
SELECT sent_at FROM sms_sends WHERE network_hash = @network_hash AND sent_at > @since ORDER BY sent_at DESC;

-- name: CountRecentSmsSends :one
SELECT count(*)::int FROM sms_sends WHERE sent_at >= @since;

-- name: CreateSmsSend :one
INSERT INTO sms_sends (phone, network_hash, sent_at) VALUES (@phone::text, @network_hash, @sent_at) RETURNING id;

-- name: DeleteSmsSend :exec
DELETE FROM sms_sends WHERE id = @id;

-- name: AnonymizeSmsSends :exec
UPDATE sms_sends SET phone = NULL WHERE phone = @phone::text;

-- name: LockOrCreateUser :one
INSERT INTO users (phone, locale, created_at) VALUES (@phone::text, @locale, @created_at)
ON CONFLICT (phone) DO UPDATE SET phone = excluded.phone
RETURNING *;

-- name: CreateSession :one
INSERT INTO sessions (user_id, expires_at) VALUES (@user_id, @expires_at) RETURNING *;

-- name: GetSession :one
SELECT * FROM sessions WHERE id = @id;

-- name: LockSession :execrows
SELECT FROM sessions WHERE id = @id FOR NO KEY UPDATE;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteExpiredSignInData :exec
WITH deleted_codes AS (DELETE FROM sign_in_codes WHERE sign_in_codes.expires_at < @cutoff),
     deleted_sends AS (DELETE FROM sms_sends WHERE sent_at < @cutoff)
DELETE FROM sessions WHERE sessions.expires_at <= @now;
