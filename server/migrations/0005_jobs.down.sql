DROP FUNCTION get_job_cover_key, resolve_job_state;
DROP TABLE interactions, saved_jobs, job_media, jobs;
DROP TYPE interaction_kind, report_reason, close_reason, job_state, job_type;
