CREATE TABLE seeker_profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  full_name text NOT NULL,
  birth_year int,
  city_id int NOT NULL REFERENCES cities,
  photo_key text REFERENCES uploads,
  skills text[] NOT NULL,
  desired_trades int[] NOT NULL,
  desired_types text[] NOT NULL CHECK (desired_types <@ '{full,part,seasonal}'),
  min_pay_all int
);
CREATE INDEX ON seeker_profiles (photo_key) WHERE photo_key IS NOT NULL;

CREATE TABLE experiences (
  user_id uuid NOT NULL REFERENCES seeker_profiles ON DELETE CASCADE,
  sort_order int NOT NULL,
  title text NOT NULL,
  employer text NOT NULL,
  start_month date NOT NULL,
  end_month date CHECK (end_month >= start_month),
  PRIMARY KEY (user_id, sort_order)
);

CREATE TYPE language_level AS ENUM ('basic', 'good', 'fluent');

CREATE TABLE languages (
  user_id uuid NOT NULL REFERENCES seeker_profiles ON DELETE CASCADE,
  code text NOT NULL,
  level language_level NOT NULL,
  PRIMARY KEY (user_id, code)
);

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  logo_key text REFERENCES uploads,
  cover_key text REFERENCES uploads,
  trade_id int NOT NULL REFERENCES trades,
  city_id int NOT NULL REFERENCES cities,
  about text NOT NULL,
  -- Refreshed by a scheduled task, so that job lists compute no reply statistics.
  replies_within_day boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON companies (logo_key) WHERE logo_key IS NOT NULL;
CREATE INDEX ON companies (cover_key) WHERE cover_key IS NOT NULL;
