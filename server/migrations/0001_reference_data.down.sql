DROP FUNCTION is_in_bounding_box, compute_distance_km;
DROP TABLE trades, cities;
