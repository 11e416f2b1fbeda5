DROP TABLE interviews;
DROP FUNCTION increment_interview_conversation_revision;
DROP TYPE interview_status;
