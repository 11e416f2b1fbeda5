CREATE TABLE device_tokens (
  token uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  -- Sign-out, suspension and account deletion remove the token with the session.
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON device_tokens (user_id);

-- Notifications that a device has not acknowledged yet.
CREATE TABLE queued_pushes (
  device_token uuid NOT NULL REFERENCES device_tokens ON DELETE CASCADE,
  notification_id uuid NOT NULL,
  recipient_id uuid NOT NULL,
  -- The user whose name or text is in the content, for account deletion.
  sender_id uuid,
  -- The API's Push schema.
  content jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (device_token, notification_id)
);
CREATE INDEX ON queued_pushes (sender_id) WHERE sender_id IS NOT NULL;

-- The text of a hidden message must not reach a device in a notification either.
CREATE FUNCTION delete_message_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE NOT is_bulk AND payload->>'message_id' = NEW.id::text;
  DELETE FROM queued_pushes WHERE sender_id = NEW.sender_id AND content->'payload'->>'message_id' = NEW.id::text;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_notifications AFTER UPDATE OF hidden_at ON messages
FOR EACH ROW WHEN (NEW.hidden_at IS NOT NULL) EXECUTE FUNCTION delete_message_notifications();

-- Likewise the title of a hidden job. Its owner keeps their own notifications.
CREATE FUNCTION delete_job_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  employer_id uuid := (SELECT owner_id FROM companies WHERE id = NEW.company_id);
BEGIN
  DELETE FROM notifications
  WHERE sender_id = employer_id AND payload->>'job_id' = NEW.id::text AND payload->>'job_title' IS NOT NULL;
  DELETE FROM queued_pushes
  WHERE sender_id = employer_id AND content->'payload'->>'job_id' = NEW.id::text
    AND content->'payload'->>'job_title' IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_notifications AFTER UPDATE OF state ON jobs
FOR EACH ROW WHEN (NEW.state = 'hidden' AND OLD.state <> 'hidden') EXECUTE FUNCTION delete_job_notifications();
