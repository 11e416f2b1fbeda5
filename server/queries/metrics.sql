-- name: GetNotificationBacklog :one
SELECT count(*) AS notification_count, coalesce(min(created_at), sqlc.arg(now)::timestamptz)::timestamptz AS oldest_created_at
FROM notifications;
