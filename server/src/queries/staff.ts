import { type Db, query, queryFirst } from "../db";

export interface Staff {
  id: string;
  email: string;
}

export function findStaff(db: Db, email: string): Promise<Staff | null> {
  return queryFirst(db, "SELECT id, email FROM staff WHERE email = $1", [email]);
}

export async function addStaff(db: Db, email: string): Promise<void> {
  await query(db, "INSERT INTO staff (email) VALUES ($1) ON CONFLICT DO NOTHING", [email]);
}

/** Their sessions and calls go with them. False if there was no such member of staff. */
export async function removeStaff(db: Db, email: string): Promise<boolean> {
  return (await query(db, "DELETE FROM staff WHERE email = $1 RETURNING id", [email])).length > 0;
}
