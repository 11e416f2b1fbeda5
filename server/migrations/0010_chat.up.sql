CREATE TABLE conversations (
  -- Derived from job_id and seeker_id, so that a conversation has its id before its first message.
  id uuid PRIMARY KEY,
  job_id uuid NOT NULL REFERENCES jobs,
  seeker_id uuid NOT NULL REFERENCES users,
  employer_id uuid NOT NULL REFERENCES users CHECK (employer_id <> seeker_id),
  creator_id uuid NOT NULL CHECK (creator_id IN (seeker_id, employer_id)),
  last_sequence_number int NOT NULL DEFAULT 1,
  -- Incremented when a stored message changes, which makes devices replace their cached messages.
  revision int NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  last_message_at timestamptz NOT NULL,
  -- Set by a moderator.
  closed_at timestamptz,
  UNIQUE (job_id, seeker_id)
);
CREATE INDEX ON conversations (seeker_id, last_message_at, id);
CREATE INDEX ON conversations (employer_id, last_message_at, id);
CREATE INDEX ON conversations (creator_id, created_at);

CREATE TYPE message_kind AS ENUM ('text', 'interview');

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations,
  sequence_number int NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  kind message_kind NOT NULL,
  body text NOT NULL,
  sent_at timestamptz NOT NULL,
  read_at timestamptz,
  -- Set by a moderator.
  hidden_at timestamptz,
  UNIQUE (conversation_id, sequence_number)
);
CREATE INDEX ON messages (sender_id, sent_at);
CREATE INDEX ON messages (conversation_id, sender_id) WHERE read_at IS NULL;

-- The triggers below publish a realtime.Signal, so that no writer of these tables can omit it.

CREATE FUNCTION signal_session_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('realtime', json_build_object(
    'type', 'session:revoked', 'user_ids', ARRAY[OLD.user_id], 'session_id', OLD.id)::text);
  RETURN NULL;
END $$;
CREATE TRIGGER signal_revocation AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION signal_session_revocation();

CREATE FUNCTION signal_conversation(conversation conversations) RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('realtime', json_build_object(
    'type', 'conversation:updated', 'user_ids', ARRAY[conversation.seeker_id, conversation.employer_id],
    'job_id', conversation.job_id, 'seeker_id', conversation.seeker_id)::text)
$$;

CREATE FUNCTION signal_conversation_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM signal_conversation(NEW);
  RETURN NULL;
END $$;
CREATE TRIGGER signal_update AFTER UPDATE OF closed_at, revision ON conversations
FOR EACH ROW EXECUTE FUNCTION signal_conversation_update();

CREATE FUNCTION signal_block_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  block blocks := coalesce(NEW, OLD);
BEGIN
  PERFORM signal_conversation(conversations) FROM conversations
  WHERE (seeker_id, employer_id) IN ((block.blocker_id, block.blocked_id), (block.blocked_id, block.blocker_id));
  RETURN NULL;
END $$;
CREATE TRIGGER signal_change AFTER INSERT OR DELETE ON blocks
FOR EACH ROW EXECUTE FUNCTION signal_block_change();

CREATE FUNCTION signal_account_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM signal_conversation(conversations) FROM conversations WHERE seeker_id = NEW.id OR employer_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER signal_deletion AFTER UPDATE OF deleted_at ON users
FOR EACH ROW EXECUTE FUNCTION signal_account_deletion();

CREATE FUNCTION signal_job_visibility_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM signal_conversation(conversations) FROM conversations WHERE job_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER signal_visibility_change AFTER UPDATE OF state ON jobs
FOR EACH ROW WHEN ('hidden' IN (OLD.state, NEW.state)) EXECUTE FUNCTION signal_job_visibility_change();

CREATE FUNCTION increment_conversation_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE conversations SET revision = revision + 1 WHERE id = NEW.conversation_id;
  RETURN NULL;
END $$;
CREATE TRIGGER increment_revision AFTER UPDATE OF body, hidden_at ON messages
FOR EACH ROW EXECUTE FUNCTION increment_conversation_revision();
