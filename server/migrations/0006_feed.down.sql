DROP INDEX jobs_feed_idx, jobs_feed_grid_idx;
DROP FUNCTION rank_feed, list_feed_partitions, list_feed_candidates, list_nearby_cells, clamp_to_grid_index, get_grid_index,
  get_pay_bucket, compute_bounding_box, compute_max_age, compute_max_distance_km, compute_feed_score;
DROP TYPE ranked_job, grid_cell;
