DROP TABLE uploads;
DROP TYPE media_kind;
