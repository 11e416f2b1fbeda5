DROP FUNCTION increment_conversation_revision, signal_block_change, signal_conversation_update, signal_conversation,
  signal_account_deletion, signal_job_visibility_change, signal_session_revocation CASCADE;
DROP TABLE messages, conversations;
DROP TYPE message_kind;
