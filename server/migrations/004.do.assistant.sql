-- One row an account, so a new code voids the old one.
CREATE TABLE assistant_codes (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  tries integer NOT NULL CHECK (tries <= 5),
  used boolean NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE calls (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  staff_id uuid NOT NULL REFERENCES staff ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  expires_at timestamptz(3) NOT NULL
);

-- The log outlives the member of staff, the call and the documents, so it refers to none of their rows.
CREATE TABLE assistant_actions (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  staff_id uuid NOT NULL,
  staff_email text NOT NULL,
  call_id uuid,
  type text NOT NULL CHECK (type IN ('opened', 'refused', 'viewed', 'send')),
  document_ids uuid[] NOT NULL,
  document_titles text[] NOT NULL,
  channel text CHECK (channel IN ('email', 'fax')),
  destination text,
  status text CHECK (status IN ('sending', 'sent', 'failed')),
  error text,
  at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(channel, destination, status) = CASE type WHEN 'send' THEN 3 ELSE 0 END)
);
CREATE INDEX ON assistant_actions (account_id, position);
CREATE INDEX ON assistant_actions (call_id);
CREATE INDEX ON assistant_actions (at) WHERE status = 'sending';
