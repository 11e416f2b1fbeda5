DROP INDEX jobs_feed_idx;
DROP FUNCTION compute_feed_score;
