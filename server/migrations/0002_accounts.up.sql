CREATE TYPE locale AS ENUM ('sq', 'en');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE,
  roles text[] NOT NULL DEFAULT '{}' CHECK (roles <@ '{seeker,employer}'),
  locale locale NOT NULL,
  notify_new_jobs boolean NOT NULL DEFAULT true,
  notify_applications boolean NOT NULL DEFAULT true,
  notify_messages boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz,
  CHECK ((phone IS NULL) = (deleted_at IS NOT NULL))
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  phone text PRIMARY KEY,
  -- NULL before the first send and after the lock invalidated the code.
  code_hash bytea,
  expires_at timestamptz NOT NULL,
  failure_count int NOT NULL DEFAULT 0,
  locked_until timestamptz
);

CREATE TABLE sms_sends (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  -- NULL after a successful verification, which resets the number's limits.
  phone text,
  network_hash bytea NOT NULL,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON sms_sends (phone, sent_at);
CREATE INDEX ON sms_sends (network_hash, sent_at);
CREATE INDEX ON sms_sends (sent_at);
