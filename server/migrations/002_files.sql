-- Up Migration

CREATE TABLE files (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  storage_key uuid NOT NULL,
  sha256 text NOT NULL,
  mime text NOT NULL CHECK (mime IN ('application/pdf', 'image/jpeg')),
  byte_count integer NOT NULL,
  pages integer NOT NULL,
  pixel_width integer,
  pixel_height integer,
  uploaded_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, id)
);

-- Objects to remove from file storage. Storage has no transactions, so this queue makes removal survive a crash.
CREATE TABLE storage_deletions (
  storage_key uuid PRIMARY KEY,
  due_at timestamptz NOT NULL DEFAULT '-infinity'
);

CREATE FUNCTION enqueue_storage_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO storage_deletions (storage_key) VALUES (OLD.storage_key);
  RETURN NULL;
END;
$$;

CREATE TRIGGER enqueue_storage_deletion AFTER DELETE ON files
FOR EACH ROW EXECUTE FUNCTION enqueue_storage_deletion();

-- Down Migration

DROP TABLE storage_deletions, files;
DROP FUNCTION enqueue_storage_deletion;
