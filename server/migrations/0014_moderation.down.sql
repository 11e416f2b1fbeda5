DROP FUNCTION get_account_name;
DROP TABLE recent_erasures, report_digest, audit_entries, moderator_sessions, moderators, reports;
DROP TYPE moderator_action, report_target_kind;
