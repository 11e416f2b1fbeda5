DROP TABLE sms_sends, sign_in_codes, sessions, users;
DROP TYPE locale;
