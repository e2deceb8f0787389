-- Up Migration

-- A pull reads the changed answers only, however many the account has.
CREATE INDEX answers_by_revision ON answers (account_id, revision);

-- Counting a request does not wait for the disk. A crash of PostgreSQL starts every window again.
ALTER TABLE rate_limits SET UNLOGGED;

-- Down Migration

ALTER TABLE rate_limits SET LOGGED;
DROP INDEX answers_by_revision;
