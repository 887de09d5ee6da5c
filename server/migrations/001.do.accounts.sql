-- One value sealed with the master key, so that a server with another key refuses to start.
CREATE TABLE master_key_check (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  sealed bytea NOT NULL
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  name text NOT NULL,
  country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
  phone text CHECK (phone ~ '^\+\d+$'),
  backup_address text CHECK (backup_address <> email),
  assistant_id text NOT NULL UNIQUE CHECK (length(assistant_id) = 8),
  wrapped_key bytea NOT NULL,
  pin_hash text,
  pin_version integer NOT NULL DEFAULT 0,
  pin_reset_at timestamptz(3),
  pin_hash_before_reset text,
  -- Regenerated at each change to the account's records; the family's ETag is derived from it.
  -- Random, because a counter would repeat its values after a restore from backup.
  revision uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz(3) NOT NULL,
  delete_requested_at timestamptz(3),
  CHECK ((pin_hash IS NULL) = (pin_version = 0)),
  CHECK ((pin_reset_at IS NULL) = (pin_hash_before_reset IS NULL))
);
CREATE INDEX ON accounts (delete_requested_at) WHERE delete_requested_at IS NOT NULL;

CREATE TABLE memberships (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('trial', 'active', 'past_due', 'expired', 'canceled')),
  plan text CHECK (plan IN ('monthly', 'yearly')),
  trial_ends_at timestamptz(3) NOT NULL,
  current_period_end timestamptz(3),
  billing_customer_id text
);

CREATE TABLE pin_tries (
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  counter text,
  failures integer NOT NULL CHECK (failures BETWEEN 1 AND 10),
  locked_until timestamptz(3),
  started_at timestamptz(3) NOT NULL,
  PRIMARY KEY (account_id, counter)
);

CREATE TABLE staff (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email))
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  staff_id uuid REFERENCES staff ON DELETE CASCADE,
  client text NOT NULL CHECK (client IN ('phone', 'web', 'console')),
  device_name text NOT NULL,
  via_backup boolean NOT NULL,
  unlocked_until timestamptz(3),
  pin_exhausted boolean NOT NULL DEFAULT false,
  -- It has presented the PIN while no reset was in doubt, which a thief's new sessions cannot have done.
  knew_pin boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  last_seen_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3),
  CHECK ((client = 'console') = (staff_id IS NOT NULL)),
  CHECK ((client = 'console') = (account_id IS NULL)),
  CHECK ((client = 'phone') = (expires_at IS NULL))
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE challenges (
  id uuid PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('signIn', 'backupSignIn', 'newBackup')),
  email text NOT NULL,
  destination text,
  ip_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  sign_up jsonb,
  tries integer NOT NULL DEFAULT 0 CHECK (tries <= 5),
  used boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON challenges (email);
CREATE INDEX ON challenges (ip_hash);

-- Security notices that have not left yet.
CREATE TABLE notices (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  address text NOT NULL,
  topic text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  due_at timestamptz(3) NOT NULL
);
