DROP TRIGGER reindex_jobs ON companies;
DROP TRIGGER set_search_vector ON jobs;
DROP FUNCTION match_job, parse_job_types, reindex_company_jobs, set_job_search_vector, split_search_words;
DROP INDEX jobs_newest_idx, jobs_city_idx, jobs_pay_idx, jobs_type_idx, jobs_lat_idx, jobs_lng_idx;
ALTER TABLE jobs DROP COLUMN search_vector, DROP COLUMN search_segment;
DROP SEQUENCE job_numbers;
