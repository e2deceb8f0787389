-- Up Migration

ALTER TABLE mutation_results ADD expires_at timestamptz NOT NULL DEFAULT now() + interval '90 days';
ALTER TABLE mutation_results ALTER expires_at DROP DEFAULT;
CREATE INDEX ON mutation_results (expires_at);

-- A device erases its unsent work only on this evidence. An absent account could also mean a wrong DATABASE_URL.
CREATE TABLE deleted_accounts (
  account_id_sha256 bytea PRIMARY KEY
);

-- Down Migration

DROP TABLE deleted_accounts;
ALTER TABLE mutation_results DROP expires_at;
