-- name: CreateNotifications :copyfrom
INSERT INTO notifications (recipient_id, sender_id, payload, created_at)
VALUES (@recipient_id, @sender_id, @payload, @created_at);
