-- name: PublishSignal :exec
SELECT pg_notify('realtime', @payload::text);
