CREATE TYPE media_kind AS ENUM ('photo', 'video');

CREATE TABLE uploads (
  key text PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  client_id uuid NOT NULL,
  kind media_kind NOT NULL,
  duration_s int,
  created_at timestamptz NOT NULL,
  UNIQUE (owner_id, client_id)
);

-- Keys that may have files in the bucket but have no row in uploads. A row is written before the
-- files are and removed after they are deleted, so a crash at any point leaves no orphan.
CREATE TABLE file_deletions (
  key text PRIMARY KEY,
  due_at timestamptz NOT NULL
);
