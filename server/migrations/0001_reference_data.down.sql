DROP FUNCTION compute_distance_km;
DROP TABLE trades, cities;
