DROP TABLE companies, languages, experiences, seeker_profiles;
DROP TYPE language_level;
