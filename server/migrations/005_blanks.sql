-- Up Migration

-- Official blank forms. They are public documents, so they are not encrypted.
CREATE TABLE blanks (
  sha256 text PRIMARY KEY,
  bytes bytea NOT NULL
);

-- Down Migration

DROP TABLE blanks;
