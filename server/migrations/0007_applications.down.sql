DROP TABLE application_events, applications;
DROP TYPE application_event_kind, application_status;
