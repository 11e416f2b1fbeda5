-- The words of an open job. It is empty in every other state.
ALTER TABLE jobs ADD COLUMN search_vector tsvector NOT NULL DEFAULT '';

-- A GIN index lists every match before it returns the first, whatever the LIMIT. So the jobs are divided into
-- segments of 1/9, 2/9 and 6/9, each with its own index, and a search reads only as many as it needs.
-- Of every 450 new jobs, 50, 100 and 300 consecutive ones share a segment, and so do most jobs in a table page.
CREATE SEQUENCE job_numbers;
ALTER TABLE jobs ADD COLUMN search_segment int NOT NULL DEFAULT width_bucket(nextval('job_numbers') % 450, ARRAY[50, 150]);

-- Every scan reads the whole pending list, so its limit is 64 kB instead of the default 4 MB.
CREATE INDEX jobs_text_0_idx ON jobs USING gin (search_vector) WITH (gin_pending_list_limit = 64)
  WHERE state = 'open' AND search_segment = 0;
CREATE INDEX jobs_text_1_idx ON jobs USING gin (search_vector) WITH (gin_pending_list_limit = 64)
  WHERE state = 'open' AND search_segment = 1;
CREATE INDEX jobs_text_2_idx ON jobs USING gin (search_vector) WITH (gin_pending_list_limit = 64)
  WHERE state = 'open' AND search_segment = 2;

-- The included columns let a search without text skip the table. search_segment keeps a search with
-- text from fetching the same jobs again for each segment.
CREATE INDEX jobs_newest_idx ON jobs (published_at DESC, id DESC)
  INCLUDE (company_id, expires_at, trade_id, city_id, type, benefits, pay_max, lat, lng) WHERE state = 'open';
CREATE INDEX jobs_city_idx ON jobs (city_id, trade_id, search_segment)
  INCLUDE (published_at, id, company_id, expires_at) WHERE state = 'open';
CREATE INDEX jobs_pay_idx ON jobs (pay_max, search_segment)
  INCLUDE (published_at, id, company_id, expires_at) WHERE state = 'open';
CREATE INDEX jobs_type_idx ON jobs (type, search_segment)
  INCLUDE (published_at, id, company_id, expires_at, benefits) WHERE state = 'open';
-- A radius search reads a band of latitudes or of longitudes, whichever holds fewer jobs.
CREATE INDEX jobs_lat_idx ON jobs (lat, lng, search_segment)
  INCLUDE (published_at, id, company_id, expires_at) WHERE state = 'open';
CREATE INDEX jobs_lng_idx ON jobs (lng, lat, search_segment)
  INCLUDE (published_at, id, company_id, expires_at) WHERE state = 'open';

-- Splits a document as splitWords in internal/search splits a query: without diacritics, in lower
-- case, at punctuation, and after a rank prefix.
CREATE FUNCTION split_search_words(document text)
RETURNS tsvector LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  document := lower(regexp_replace(normalize(document, NFKD), '[\u0300-\u036f]', '', 'g'));
  document := regexp_replace(document, '[^[:alnum:] ]', ' ', 'g');
  document := replace(replace(' ' || document, ' ndihmes', ' ndihmes '), ' krye', ' krye ');
  RETURN strip(to_tsvector('simple', document));
END $$;

-- The trade and the city are stored by id. No typed word contains '#', so only BuildTextQuery refers to them.
CREATE FUNCTION set_job_search_vector() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_vector := '';
  IF NEW.state = 'open' THEN
    SELECT split_search_words(concat_ws(' ', NEW.title, companies.name, NEW.area, NEW.description))
           || array_to_tsvector(ARRAY['#trade' || NEW.trade_id, '#city' || NEW.city_id])
    INTO NEW.search_vector
    FROM companies WHERE companies.id = NEW.company_id;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER set_search_vector
BEFORE INSERT OR UPDATE OF state, title, trade_id, city_id, area, description, search_vector ON jobs
FOR EACH ROW EXECUTE FUNCTION set_job_search_vector();

-- Assigning search_vector makes set_job_search_vector compute it again.
CREATE FUNCTION reindex_company_jobs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE jobs SET search_vector = DEFAULT WHERE company_id = NEW.id AND state = 'open';
  RETURN NULL;
END $$;

CREATE TRIGGER reindex_jobs AFTER UPDATE OF name ON companies
FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION reindex_company_jobs();

-- Unlike the bare cast, an IMMUTABLE function runs once for a search and not once for each job.
CREATE FUNCTION parse_job_types(types text[]) RETURNS job_type[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN types::job_type[];

-- The one predicate of search and alerts. A NULL or an empty array disables its filter. The planner
-- inlines this function, which it would not do if it were STRICT.
CREATE FUNCTION match_job(
  job jobs, at_time timestamptz, text_query tsquery, trade_ids int[], city_ids int[], types text[],
  benefits text[], min_pay int, radius_km int, origin_lat float8, origin_lng float8
) RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT job.state = 'open' AND job.expires_at > at_time
     AND (cardinality(trade_ids) = 0 OR job.trade_id = ANY (trade_ids))
     AND (cardinality(city_ids) = 0 OR job.city_id = ANY (city_ids))
     AND (cardinality(types) = 0 OR job.type = ANY (parse_job_types(types)))
     AND (cardinality(benefits) = 0 OR job.benefits && benefits)
     AND (min_pay IS NULL OR job.pay_max >= min_pay)
     AND (radius_km IS NULL OR (
       is_in_bounding_box(origin_lat, origin_lng, job.lat, job.lng, radius_km)
       AND compute_distance_km(origin_lat, origin_lng, job.lat, job.lng) <= radius_km
     ))
     AND (text_query IS NULL OR job.search_vector @@ text_query)
$$;
