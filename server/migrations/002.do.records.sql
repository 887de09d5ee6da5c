CREATE TABLE members (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('person', 'pet')),
  slot smallint NOT NULL,
  name text NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  date_of_birth date,
  height_cm double precision CHECK (height_cm > 0),
  weight_kg double precision CHECK (weight_kg > 0),
  marks text,
  photo_key uuid,
  blood_type text,
  insurer text,
  policy_number text,
  physician text,
  last_physical date,
  sort_order integer NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (account_id, id),
  -- Four people and one pet: each takes a numbered slot, and there are no more slots than that.
  CONSTRAINT member_limit_slot_free UNIQUE (account_id, kind, slot),
  CONSTRAINT member_limit_slot_exists CHECK (slot BETWEEN 1 AND CASE kind WHEN 'person' THEN 4 ELSE 1 END)
);

CREATE FUNCTION take_member_slot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT min(candidate) INTO NEW.slot FROM generate_series(1, 5) candidate
  WHERE NOT EXISTS (
    SELECT FROM members
    WHERE account_id = NEW.account_id AND kind = NEW.kind AND slot = candidate AND id <> NEW.id
  );
  RETURN NEW;
END $$;
CREATE TRIGGER take_slot BEFORE INSERT OR UPDATE OF kind ON members
  FOR EACH ROW EXECUTE FUNCTION take_member_slot();

CREATE TABLE health_items (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL,
  member_id uuid NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN ('allergy', 'condition', 'medication')),
  text text NOT NULL CHECK (length(text) BETWEEN 1 AND 120),
  detail text,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  FOREIGN KEY (account_id, member_id) REFERENCES members (account_id, id) ON DELETE CASCADE
);
CREATE INDEX ON health_items (account_id, member_id);

CREATE TABLE contacts (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL,
  member_id uuid NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  relation text,
  phone text CHECK (phone ~ '^\+\d+$'),
  email text,
  alert_default boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CHECK (phone IS NOT NULL OR email IS NOT NULL),
  FOREIGN KEY (account_id, member_id) REFERENCES members (account_id, id) ON DELETE CASCADE
);
CREATE INDEX ON contacts (account_id, member_id);

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL,
  member_id uuid NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  category text NOT NULL
    CHECK (category IN ('id', 'licence', 'insurance', 'membership', 'payment_card', 'medical', 'other')),
  expiry date,
  -- Sealed apart, so that a list never has to open a number.
  sealed_number bytea,
  sealed_notes bytea,
  file_keys uuid[] NOT NULL,
  mime text,
  size_bytes integer NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CHECK (cardinality(file_keys) <= CASE mime WHEN 'application/pdf' THEN 1 ELSE 2 END),
  FOREIGN KEY (account_id, member_id) REFERENCES members (account_id, id) ON DELETE CASCADE
);
CREATE INDEX ON documents (account_id, member_id);

CREATE TABLE passwords (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  service text NOT NULL,
  sealed_fields bytea NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON passwords (account_id);

-- What a delete leaves behind, so that an older edit cannot bring the record back.
CREATE TABLE delete_markers (
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  kind text,
  id uuid,
  deleted_at timestamptz(3) NOT NULL,
  PRIMARY KEY (account_id, kind, id)
);

CREATE TABLE files (
  key uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  member_id uuid REFERENCES members ON DELETE CASCADE,
  document_id uuid REFERENCES documents ON DELETE CASCADE,
  mime text NOT NULL CHECK (mime IN ('image/jpeg', 'image/png', 'application/pdf')),
  size_bytes integer NOT NULL CHECK (size_bytes BETWEEN 1 AND 15000000),
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT one_record_per_file CHECK (member_id IS NULL OR document_id IS NULL)
);
CREATE INDEX ON files (account_id);
CREATE INDEX ON files (member_id);
CREATE INDEX ON files (document_id);
CREATE INDEX ON files (created_at) WHERE member_id IS NULL AND document_id IS NULL;

-- Bytes on disk that no row of `files` accounts for: a deleted file, or an upload that has not finished.
-- However a row goes, and whenever a server dies, its bytes are listed here until they are gone too.
CREATE TABLE stray_files (
  key uuid PRIMARY KEY,
  remove_at timestamptz(3) NOT NULL
);

CREATE FUNCTION list_stray_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO stray_files (key, remove_at) VALUES (OLD.key, '-infinity');
  RETURN NULL;
END $$;
CREATE TRIGGER list_stray AFTER DELETE ON files FOR EACH ROW EXECUTE FUNCTION list_stray_file();
