-- Up Migration

-- `revision` is the account's revision when the row last changed, and `device_id` is the device that changed it.

CREATE TABLE members (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (account_id, id)
);

CREATE TABLE member_values (
  account_id uuid NOT NULL,
  member_id uuid NOT NULL,
  key text NOT NULL,
  value text NOT NULL,
  source text NOT NULL CHECK (source IN ('typed', 'photoRead')),
  revision bigint NOT NULL,
  device_id uuid NOT NULL,
  PRIMARY KEY (account_id, member_id, key),
  FOREIGN KEY (account_id, member_id) REFERENCES members ON DELETE CASCADE
);

-- The member ids have no foreign key, because a sent or filed case outlives its members.
CREATE TABLE cases (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  procedure_code text NOT NULL,
  member_id uuid NOT NULL,
  sponsor_member_id uuid,
  sponsor_revision bigint NOT NULL DEFAULT 0,
  sponsor_device_id uuid,
  state text NOT NULL DEFAULT 'draft'
    CHECK (state IN ('draft', 'ready', 'sent', 'received', 'filed', 'decided', 'cancelled')),
  office_id uuid,
  outcome text CHECK (outcome IN ('granted', 'denied')),
  milestones jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz NOT NULL,
  created_revision bigint NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (account_id, id)
);

CREATE TABLE answers (
  account_id uuid NOT NULL,
  case_id uuid NOT NULL,
  key text NOT NULL,
  value text NOT NULL,
  source text NOT NULL CHECK (source IN ('typed', 'photoRead')),
  revision bigint NOT NULL,
  device_id uuid NOT NULL,
  PRIMARY KEY (account_id, case_id, key),
  FOREIGN KEY (account_id, case_id) REFERENCES cases ON DELETE CASCADE
);

-- References to files are deferred, because deleting an account cascades to both sides in no fixed order.
CREATE TABLE documents (
  account_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  doc_code text NOT NULL,
  file_id uuid NOT NULL,
  file_name text NOT NULL,
  position integer NOT NULL,
  quality_issues text[],
  read_fields jsonb,
  -- As typed: the check, not the database, reports an invalid date.
  issued_on text,
  issued_on_revision bigint NOT NULL DEFAULT 0,
  issued_on_device_id uuid,
  added_by_device_id uuid NOT NULL,
  added_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (account_id, id),
  FOREIGN KEY (account_id, case_id) REFERENCES cases ON DELETE CASCADE,
  FOREIGN KEY (account_id, file_id) REFERENCES files DEFERRABLE INITIALLY DEFERRED
);

CREATE INDEX ON documents (account_id, case_id);
CREATE INDEX ON documents (account_id, file_id);

CREATE TABLE case_snapshots (
  account_id uuid NOT NULL,
  case_id uuid NOT NULL,
  version integer NOT NULL,
  case_input jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, case_id, version),
  FOREIGN KEY (account_id, case_id) REFERENCES cases ON DELETE CASCADE
);

CREATE TABLE case_snapshot_files (
  account_id uuid NOT NULL,
  case_id uuid NOT NULL,
  version integer NOT NULL,
  file_id uuid NOT NULL,
  PRIMARY KEY (account_id, case_id, version, file_id),
  FOREIGN KEY (account_id, case_id, version) REFERENCES case_snapshots ON DELETE CASCADE,
  FOREIGN KEY (account_id, file_id) REFERENCES files DEFERRABLE INITIALLY DEFERRED
);

CREATE INDEX ON case_snapshot_files (account_id, file_id);

-- A deleted record leaves only its id, so that other devices delete it too and no late write brings it back.
CREATE TABLE tombstones (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  entity text NOT NULL CHECK (entity IN ('member', 'case', 'document')),
  case_id uuid,
  revision bigint NOT NULL,
  PRIMARY KEY (account_id, id)
);

-- A replayed mutation returns its stored result and changes nothing.
CREATE TABLE mutation_results (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  mutation_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('applied', 'conflict', 'rejected')),
  code text,
  PRIMARY KEY (account_id, mutation_id)
);

-- Down Migration

DROP TABLE mutation_results, tombstones, case_snapshot_files, case_snapshots, documents, answers, cases, member_values,
  members;
