DROP INDEX jobs_feed_idx, jobs_feed_grid_idx;
DROP FUNCTION rank_feed, list_partition_jobs, compute_max_age, compute_max_distance_km, compute_partition_score,
  list_feed_partitions, list_nearby_cells, clamp_to_grid_index, get_grid_index, get_pay_bucket,
  compute_feed_score, get_freshness_period, get_proximity_range_km;
DROP TYPE ranked_job, feed_partition, grid_cell;
