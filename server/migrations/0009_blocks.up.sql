CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
  -- The name by which the blocker knew the user: their company's if is_company, else their own.
  blocked_name text NOT NULL DEFAULT '',
  is_company boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);
