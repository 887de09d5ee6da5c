CREATE TABLE alerts (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  session_id uuid REFERENCES sessions ON DELETE SET NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('help', 'safe', 'practice')),
  sender_name text NOT NULL,
  sender_phone text,
  message text NOT NULL,
  channels text[] NOT NULL CHECK (cardinality(channels) > 0 AND channels <@ '{sms,email}'),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision,
  approximate boolean NOT NULL,
  fix_age_s double precision,
  waited_s double precision,
  created_at timestamptz(3) NOT NULL,
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON alerts (account_id, created_at);
CREATE INDEX ON alerts (session_id);

-- These rows are the outbox. A pending row is taken by any server once `due_at` has passed; the server
-- that is sending it keeps pushing `due_at` forward, which is its lease.
CREATE TABLE deliveries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
  contact_id uuid NOT NULL,
  channel text NOT NULL CHECK (channel IN ('sms', 'email')),
  -- Null for a contact that the server does not know yet.
  address text,
  status text NOT NULL CHECK (status IN ('pending', 'delivered', 'failed')),
  failed_attempts integer NOT NULL DEFAULT 0,
  due_at timestamptz(3) NOT NULL,
  leased_by uuid,
  provider_id text,
  sent_at timestamptz(3),
  confirmed_at timestamptz(3),
  error text,
  UNIQUE (alert_id, address),
  CHECK (address IS NOT NULL OR status = 'failed')
);
CREATE INDEX ON deliveries (channel, due_at) WHERE status = 'pending';
CREATE INDEX ON deliveries (provider_id) WHERE channel = 'sms' AND status = 'delivered';

-- A carrier's receipt waits here for its delivery: it can arrive first, and at any server.
CREATE TABLE sms_receipts (
  provider_id text PRIMARY KEY,
  reached_handset boolean NOT NULL,
  received_at timestamptz(3) NOT NULL
);
