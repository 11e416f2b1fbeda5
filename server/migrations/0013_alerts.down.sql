DROP FUNCTION count_firings_since;
DROP TABLE alert_matches, alert_job_queue, alerts;
