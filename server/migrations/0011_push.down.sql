DROP FUNCTION delete_job_notifications CASCADE;
DROP FUNCTION delete_message_notifications CASCADE;
DROP TABLE queued_pushes, device_tokens;
