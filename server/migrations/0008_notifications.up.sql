-- Notifications that wait for delivery to the push gateway.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  recipient_id uuid NOT NULL REFERENCES users,
  -- The user whose name or text is in the payload, for account deletion.
  sender_id uuid REFERENCES users,
  -- The API's NotificationPayload schema.
  payload jsonb NOT NULL,
  -- Bulk notifications are delivered last, so that a burst of them delays no message.
  is_bulk boolean NOT NULL GENERATED ALWAYS AS (payload->>'kind' = 'alert_match') STORED,
  attempt_count int NOT NULL DEFAULT 0,
  -- NULL before the first attempt.
  retry_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (is_bulk, sequence_number);
