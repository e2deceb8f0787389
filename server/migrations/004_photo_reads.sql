-- Up Migration

-- One row for each charged read, so that a replay is free. Neither the image nor its fields are stored.
CREATE TABLE photo_reads (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  image_sha256 text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, image_sha256)
);

-- Down Migration

DROP TABLE photo_reads;
