-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  language text NOT NULL CHECK (language IN ('ja', 'en', 'vi', 'zh', 'ne')),
  -- The last day of the paid tier, in Asia/Tokyo.
  vip_until date,
  -- Incremented under the row lock by every synced change, so revisions follow commit order.
  revision bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

CREATE TABLE identities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  channel text NOT NULL CHECK (channel IN ('email', 'phone')),
  -- A lower-case e-mail address or an E.164 phone number.
  recipient text NOT NULL UNIQUE,
  position bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON identities (account_id);

CREATE TABLE quota_usage (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  kind text NOT NULL,
  period_start date NOT NULL,
  used_count integer NOT NULL,
  PRIMARY KEY (account_id, kind, period_start)
);

CREATE TABLE offices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL UNIQUE,
  license_type text NOT NULL CHECK (license_type IN ('scrivener', 'lawyer', 'inHouse')),
  price_from_jpy integer NOT NULL CHECK (price_from_jpy >= 0),
  languages text[] NOT NULL
);

CREATE TABLE staff (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  role text NOT NULL CHECK (role IN ('office', 'advisor')),
  office_id uuid REFERENCES offices,
  name text NOT NULL,
  email text NOT NULL,
  language text NOT NULL,
  -- Former staff keep their row, because file access records refer to it.
  is_active boolean NOT NULL DEFAULT true,
  CHECK ((role = 'office') = (office_id IS NOT NULL))
);
CREATE UNIQUE INDEX ON staff (email) WHERE is_active;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  staff_id uuid REFERENCES staff,
  device_name text NOT NULL,
  created_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  CHECK (num_nonnulls(account_id, staff_id) = 1)
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE sign_in_codes (
  -- An HMAC of the purpose and the recipient.
  key text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
  -- An HMAC of the limit's name and its subject.
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Required by @socket.io/postgres-adapter, which deletes each row within a minute.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);

-- Down Migration

DROP TABLE socket_io_attachments, rate_limits, sign_in_codes, sessions, staff, offices, quota_usage, identities, accounts;
