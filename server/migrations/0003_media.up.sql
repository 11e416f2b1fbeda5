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
