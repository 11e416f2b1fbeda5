DROP TABLE file_deletions;
DROP TABLE uploads;
DROP TYPE media_kind;
