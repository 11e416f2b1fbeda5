CREATE TYPE report_target_kind AS ENUM ('job', 'message');

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES users,
  target_kind report_target_kind NOT NULL,
  target_id uuid NOT NULL,
  reason report_reason NOT NULL,
  note text NOT NULL,
  -- A copy of the target at created_at, since its author can edit it afterwards.
  author_id uuid NOT NULL REFERENCES users,
  author_name text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  pay_min int,
  pay_max int,
  is_announced boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  -- NULL while the report is open.
  resolved_at timestamptz
);
CREATE UNIQUE INDEX ON reports (target_id, target_kind, reporter_id) WHERE resolved_at IS NULL;
CREATE INDEX ON reports (target_id);
CREATE INDEX ON reports (reporter_id, created_at);
CREATE INDEX ON reports (author_id);

CREATE TABLE moderators (
  phone text PRIMARY KEY,
  email text NOT NULL
);

CREATE TABLE moderator_sessions (
  token_hash bytea PRIMARY KEY,
  phone text NOT NULL REFERENCES moderators ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE TYPE moderator_action AS ENUM (
  'hide_job', 'restore_job', 'dismiss_job_reports', 'hide_message', 'restore_message', 'dismiss_message_reports',
  'close_conversation', 'suspend_account', 'reinstate_account'
);

CREATE TABLE audit_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  -- A copy, so that the entry outlives the moderator's removal.
  moderator_email text NOT NULL,
  action moderator_action NOT NULL,
  -- The job, message, conversation or user that action names.
  target_id uuid NOT NULL,
  reason report_reason,
  note text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (target_id);

-- One row. The replica that advances sent_at sends the digest.
CREATE TABLE report_digest (sent_at timestamptz NOT NULL);
INSERT INTO report_digest VALUES ('epoch');

-- Recently deleted accounts, whose erasure a scheduled task repeats.
CREATE TABLE recent_erasures (
  user_id uuid PRIMARY KEY REFERENCES users,
  repeat_until timestamptz NOT NULL
);

-- The name that the console shows. An account with both roles has both names.
CREATE FUNCTION get_account_name(account_id uuid)
RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN (
  SELECT CASE WHEN users.deleted_at IS NOT NULL THEN 'Deleted user'
              ELSE coalesce(nullif(concat_ws(' / ', companies.name, seeker_profiles.full_name), ''), 'Unnamed user') END
  FROM users
  LEFT JOIN companies ON companies.owner_id = users.id
  LEFT JOIN seeker_profiles ON seeker_profiles.user_id = users.id
  WHERE users.id = account_id
);
