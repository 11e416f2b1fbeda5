CREATE TABLE alerts (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  query text NOT NULL,
  -- Caches search.BuildTextQuery(query). RefreshAlertQueries keeps it current across releases.
  text_query tsquery,
  trade_ids int[] NOT NULL,
  city_ids int[] NOT NULL,
  types text[] NOT NULL CHECK (types <@ '{full,part,seasonal}'),
  benefits text[] NOT NULL CHECK (benefits <@ '{accommodation,meals,transport,insurance}'),
  min_pay int,
  radius_km int,
  -- The centre of radius_km.
  lat float8,
  lng float8,
  active boolean NOT NULL,
  created_at timestamptz NOT NULL,
  -- The time of the last firing, and the number of firings on that day.
  last_run_at timestamptz,
  firing_count int NOT NULL DEFAULT 0,
  CHECK (num_nulls(radius_km, lat, lng) IN (0, 3))
);
CREATE INDEX ON alerts (user_id);

CREATE FUNCTION count_firings_since(alert alerts, day_start timestamptz)
RETURNS int LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE WHEN alert.last_run_at >= day_start THEN alert.firing_count ELSE 0 END
$$;

-- Newly published jobs that have not been compared with the alerts yet.
CREATE TABLE alert_job_queue (
  job_id uuid PRIMARY KEY REFERENCES jobs ON DELETE CASCADE
);

-- Matches that wait for their alert's next firing.
CREATE TABLE alert_matches (
  alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
  job_id uuid NOT NULL REFERENCES jobs,
  due_at timestamptz NOT NULL,
  PRIMARY KEY (alert_id, job_id)
);
CREATE INDEX ON alert_matches (due_at);
CREATE INDEX ON alert_matches (job_id);
