-- A counter repeats after a restore from backup, and a phone would take a different family for the one it has.
ALTER TABLE accounts
  ALTER revision DROP DEFAULT,
  ALTER revision TYPE uuid USING gen_random_uuid(),
  ALTER revision SET DEFAULT gen_random_uuid();
