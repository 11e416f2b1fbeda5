CREATE TYPE job_type AS ENUM ('full', 'part', 'seasonal');
CREATE TYPE job_state AS ENUM ('open', 'draft', 'hidden', 'closed');
-- over_limit: a moderator restored the job while its company had the maximum of open jobs.
CREATE TYPE close_reason AS ENUM ('manual', 'filled', 'expired', 'over_limit');
CREATE TYPE report_reason AS ENUM (
  'scam', 'asks_for_money', 'discrimination', 'harassment', 'wrong_pay', 'already_filled', 'other'
);

CREATE TABLE jobs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  title text NOT NULL,
  trade_id int NOT NULL REFERENCES trades,
  type job_type NOT NULL,
  city_id int NOT NULL REFERENCES cities,
  area text NOT NULL,
  -- The employer's map point if has_map_point, else the city centre.
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  has_map_point boolean NOT NULL,
  pay_min int,
  pay_max int CHECK (pay_max >= pay_min),
  negotiable boolean NOT NULL,
  description text NOT NULL,
  requirements text NOT NULL,
  openings int NOT NULL,
  benefits text[] NOT NULL CHECK (benefits <@ '{accommodation,meals,transport,insurance}'),
  state job_state NOT NULL DEFAULT 'draft',
  close_reason close_reason,
  hidden_reason report_reason,
  is_expiry_announced boolean NOT NULL DEFAULT false,
  applicants_announced_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  published_at timestamptz,
  expires_at timestamptz,
  CHECK (state <> 'open' OR (published_at IS NOT NULL AND expires_at IS NOT NULL))
);
CREATE INDEX ON jobs (company_id);
CREATE INDEX ON jobs (expires_at) WHERE state = 'open';

-- A job past expires_at is closed for every reader, whether or not the scheduled task has run.
CREATE FUNCTION resolve_job_state(state job_state, expires_at timestamptz, at_time timestamptz)
RETURNS job_state LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN state = 'open' AND expires_at <= at_time THEN 'closed' ELSE state END;

CREATE TABLE job_media (
  job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
  key text NOT NULL REFERENCES uploads,
  sort_order int NOT NULL,
  PRIMARY KEY (job_id, key)
);
CREATE INDEX ON job_media (key);

-- Returns the key of the job's first photo, or '' if it has none. PL/pgSQL keeps its plan between statements.
CREATE FUNCTION get_job_cover_key(target_job_id uuid) RETURNS text LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
  RETURN coalesce((
    SELECT job_media.key FROM job_media JOIN uploads ON uploads.key = job_media.key
    WHERE job_media.job_id = target_job_id AND uploads.kind = 'photo'
    ORDER BY job_media.sort_order LIMIT 1
  ), '');
END $$;

CREATE TABLE saved_jobs (
  user_id uuid NOT NULL REFERENCES users,
  job_id uuid NOT NULL REFERENCES jobs,
  saved_at timestamptz NOT NULL,
  PRIMARY KEY (job_id, user_id)
);
CREATE INDEX ON saved_jobs (user_id, saved_at, job_id);

CREATE TYPE interaction_kind AS ENUM ('view', 'save', 'apply');

CREATE TABLE interactions (
  user_id uuid NOT NULL REFERENCES users,
  job_id uuid NOT NULL REFERENCES jobs,
  kind interaction_kind NOT NULL,
  -- The job's trade at occurred_at, so that the feed's trade weights need no join.
  trade_id int NOT NULL,
  occurred_at timestamptz NOT NULL,
  PRIMARY KEY (job_id, kind, user_id)
);
CREATE INDEX ON interactions (user_id, occurred_at) INCLUDE (trade_id);
