-- Notifications that wait for delivery to the push gateway.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recipient_id uuid NOT NULL REFERENCES users,
  -- The user whose name or text is in the payload, for account deletion.
  sender_id uuid REFERENCES users,
  -- The API's NotificationPayload schema.
  payload jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
