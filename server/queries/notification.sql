-- name: CreateNotifications :copyfrom
INSERT INTO notifications (recipient_id, sender_id, payload, created_at)
VALUES (@recipient_id, @sender_id, @payload, @created_at);

-- name: ClaimNotifications :many
-- Schedules the retry in advance. That is also the lease which keeps other replicas away after this statement commits.
WITH due AS MATERIALIZED (
  SELECT id FROM notifications WHERE retry_at IS NULL OR retry_at <= sqlc.arg(now)::timestamptz
  ORDER BY is_bulk, sequence_number LIMIT @row_limit::int FOR UPDATE SKIP LOCKED
), claimed AS (
  UPDATE notifications
  SET attempt_count = attempt_count + 1,
      retry_at = sqlc.arg(now)::timestamptz + interval '30 seconds' * power(2, least(attempt_count, 6))
  WHERE notifications.id = ANY (ARRAY(SELECT due.id FROM due))
  RETURNING notifications.id, sequence_number, recipient_id, sender_id, payload, created_at
)
SELECT claimed.id, claimed.sender_id, claimed.payload, claimed.created_at, sqlc.embed(users)
FROM claimed JOIN users ON users.id = claimed.recipient_id
ORDER BY claimed.sequence_number;

-- name: DeleteNotifications :exec
DELETE FROM notifications WHERE id = ANY (@ids::uuid[]);

-- name: DeleteMessageNotifications :exec
WITH deleted_pushes AS (
  DELETE FROM queued_pushes
  WHERE device_token IN (SELECT token FROM device_tokens WHERE user_id = @recipient_id::uuid)
    AND (content->'payload'->>'message_id')::uuid = ANY (@ids::uuid[])
)
DELETE FROM notifications WHERE NOT is_bulk AND (payload->>'message_id')::uuid = ANY (@ids::uuid[]);

-- name: DeleteStaleNotifications :exec
WITH deleted_pushes AS (DELETE FROM queued_pushes WHERE queued_pushes.created_at < @cutoff)
DELETE FROM notifications WHERE notifications.created_at < @cutoff;
