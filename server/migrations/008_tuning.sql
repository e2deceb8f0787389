-- Up Migration

-- A pull reads the changed answers only, however many the account has.
CREATE INDEX answers_by_revision ON answers (account_id, revision);

-- For the state filter of the console's inbox.
CREATE INDEX cases_by_state ON cases (state);

-- Counting a request does not wait for the disk. A crash of PostgreSQL starts every window again.
ALTER TABLE rate_limits SET UNLOGGED;

-- Down Migration

ALTER TABLE rate_limits SET LOGGED;
DROP INDEX cases_by_state, answers_by_revision;
