-- name: DeleteReplacedDeviceTokens :exec
-- Deletes the token's binding to another user, with that user's queue, and the session's previous token.
DELETE FROM device_tokens
WHERE (token = @token AND user_id <> @user_id) OR (token <> @token AND session_id = @session_id);

-- name: UpsertDeviceToken :exec
INSERT INTO device_tokens (token, user_id, session_id) VALUES (@token, @user_id, @session_id)
ON CONFLICT (token) DO UPDATE SET user_id = excluded.user_id, session_id = excluded.session_id;

-- name: QueuePushes :many
-- Queues each element of a JSON array of push.Message for every device of its recipient, and returns the recipients.
INSERT INTO queued_pushes (device_token, notification_id, recipient_id, sender_id, content, created_at)
SELECT device_tokens.token, (message->'content'->>'id')::uuid, device_tokens.user_id, (message->>'sender_id')::uuid,
       message->'content', (message->'content'->>'created_at')::timestamptz
FROM jsonb_array_elements(@messages::jsonb) AS message
JOIN device_tokens ON device_tokens.user_id = (message->>'recipient_id')::uuid
-- Skips a token that a concurrent sign-out deletes, which would otherwise fail the whole batch.
FOR KEY SHARE OF device_tokens
ON CONFLICT DO NOTHING
RETURNING recipient_id;

-- name: ListQueuedPushes :many
SELECT content FROM queued_pushes WHERE device_token = @device_token AND recipient_id = @recipient_id
ORDER BY created_at, notification_id LIMIT @row_limit::int;

-- name: DeleteQueuedPushes :exec
DELETE FROM queued_pushes
WHERE device_token = @device_token AND recipient_id = @recipient_id AND notification_id = ANY (@ids::uuid[]);
