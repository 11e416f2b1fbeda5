CREATE TYPE interview_status AS ENUM ('pending', 'confirmed', 'declined', 'superseded', 'cancelled');

-- One row for each proposed time. Rescheduling supersedes a row and adds another.
CREATE TABLE interviews (
  -- The invitation's chat message. Its body is the location, so reports and moderation cover that text.
  id uuid PRIMARY KEY REFERENCES messages,
  application_id uuid NOT NULL REFERENCES applications,
  starts_at timestamptz NOT NULL,
  status interview_status NOT NULL DEFAULT 'pending',
  answered_at timestamptz,
  -- NULL once the reminder is processed, and for an invitation sent after its reminder time.
  remind_at timestamptz
);
CREATE INDEX ON interviews (application_id);
CREATE UNIQUE INDEX interviews_latest_idx ON interviews (application_id) WHERE status <> 'superseded';
CREATE INDEX ON interviews (remind_at) WHERE remind_at IS NOT NULL;

-- The status is part of the invitation's message, so devices must replace their cached copy.
CREATE FUNCTION increment_interview_conversation_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE conversations SET revision = revision + 1 WHERE id = (SELECT conversation_id FROM messages WHERE id = NEW.id);
  RETURN NULL;
END $$;
CREATE TRIGGER increment_revision AFTER UPDATE OF status ON interviews
FOR EACH ROW EXECUTE FUNCTION increment_interview_conversation_revision();
