CREATE TYPE application_status AS ENUM ('applied', 'shortlisted', 'interview', 'hired', 'rejected', 'withdrawn');

CREATE TABLE applications (
  id uuid PRIMARY KEY,
  job_id uuid NOT NULL REFERENCES jobs,
  company_id uuid NOT NULL REFERENCES companies,
  seeker_id uuid NOT NULL REFERENCES users,
  note text NOT NULL,
  stage application_status NOT NULL DEFAULT 'applied' CHECK (stage <> 'withdrawn'),
  status application_status NOT NULL
    GENERATED ALWAYS AS (CASE WHEN withdrawn_at IS NULL THEN stage ELSE 'withdrawn' END) STORED,
  -- The API's CvSnapshot schema. NULL after the seeker deleted their account.
  cv_snapshot jsonb,
  -- Keeps the snapshot's photo attached after the profile photo changes.
  cv_photo_key text REFERENCES uploads,
  is_announced boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  viewed_at timestamptz,
  -- The first stage change or employer message.
  answered_at timestamptz,
  withdrawn_at timestamptz,
  UNIQUE (job_id, seeker_id)
);
CREATE INDEX ON applications (job_id, status, created_at, id) INCLUDE (viewed_at);
CREATE INDEX ON applications (company_id, status, created_at, id) INCLUDE (answered_at);
CREATE INDEX ON applications (seeker_id, created_at, id);
CREATE INDEX ON applications (job_id) WHERE NOT is_announced;
CREATE INDEX ON applications (cv_photo_key) WHERE cv_photo_key IS NOT NULL;

CREATE TYPE application_event_kind AS ENUM (
  'applied', 'viewed', 'shortlisted', 'interview', 'hired', 'rejected', 'withdrawn', 'job_closed'
);

CREATE TABLE application_events (
  application_id uuid NOT NULL REFERENCES applications,
  kind application_event_kind NOT NULL,
  occurred_at timestamptz NOT NULL,
  PRIMARY KEY (application_id, kind)
);
