import { fileURLToPath } from "node:url";
import { DatabaseError, Pool, type PoolClient, TypeOverrides, types } from "pg";
import Postgrator from "postgrator";
import { MINUTE_MS, SECOND_MS } from "@domain/clock";

export type Db = Pool | PoolClient;

/** The database did not answer, or asked to be tried again. Nothing is wrong with the request. */
export class DatabaseUnavailable extends Error {
  constructor(cause: Error & { code?: string }) {
    super(`The database at DATABASE_URL is unavailable: ${cause.message || cause.code}`, { cause });
  }
}

// SQLSTATE classes: connection, transaction state, sign-in, no such database, rollback, resources,
// prerequisite state, operator intervention, system.
const OUTAGE_STATES = /^(08|25|28|3D|40|53|55|57|58)/;

function rethrow(error: Error): never {
  const isRefusal = error instanceof DatabaseError && !OUTAGE_STATES.test(error.code ?? "");
  throw isRefusal ? error : new DatabaseUnavailable(error);
}

export function createPool(connectionString: string, max: number): Pool {
  // Rows come in the API's own forms. As a Date, a calendar day would shift with the time zone.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, String);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  parsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString,
    max,
    min: 2,
    types: parsers,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30 * SECOND_MS,
    idleTimeoutMillis: MINUTE_MS,
    connectionTimeoutMillis: 10 * SECOND_MS,
    idle_in_transaction_session_timeout: 30 * SECOND_MS,
  });
  // A dropped connection fails its own query and is replaced. Unheard, the event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}

const QUERY_TIMEOUT_MS = 30 * SECOND_MS;
const statements = new Map<string, { name: string; keys?: string[] }>();
const camelCase = (column: string) => column.replace(/_(.)/g, (_match, next: string) => next.toUpperCase());

/** Runs a prepared statement, and gives its rows with camelCase keys. `text` never holds a value. */
export async function query<Row = never>(db: Db, text: string, values: unknown[] = []): Promise<Row[]> {
  const statement = statements.get(text) ?? { name: `kinflare_${statements.size}` };
  statements.set(text, statement);
  const config = { name: statement.name, text, values, rowMode: "array", query_timeout: QUERY_TIMEOUT_MS };
  const { fields, rows } = await db.query(config).catch(rethrow);
  const keys = (statement.keys ??= fields.map(({ name }) => camelCase(name)));
  return rows.map((cells) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = cells[index]));
    return row as Row;
  });
}

export async function queryFirst<Row>(db: Db, text: string, values?: unknown[]): Promise<Row | null> {
  return (await query<Row>(db, text, values))[0] ?? null;
}

/** For a statement that always gives one row, such as a count. */
export async function queryOne<Row>(db: Db, text: string, values?: unknown[]): Promise<Row> {
  return (await query<Row>(db, text, values))[0] as Row;
}

export async function transaction<Result>(pool: Pool, work: (db: Db) => Promise<Result>): Promise<Result> {
  const client = await pool.connect().catch(rethrow);
  let broken = false;
  try {
    await query(client, "BEGIN");
    const result = await work(client);
    await query(client, "COMMIT");
    return result;
  } catch (error) {
    broken = error instanceof DatabaseUnavailable;
    if (!broken) await query(client, "ROLLBACK").catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

/** Makes transactions that give the same name take turns, across every server. */
export async function takeTurn(db: Db, name: string): Promise<void> {
  await query(db, "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [name]);
}

export async function ping(db: Db): Promise<void> {
  await query(db, "SELECT 1");
}

/** In another encoding, non-ASCII names are rejected or measured in bytes. */
async function requireUtf8(db: Db): Promise<void> {
  const { serverEncoding } = await queryOne<{ serverEncoding: string }>(db, "SHOW server_encoding");
  if (serverEncoding !== "UTF8") {
    throw new Error(`The database at DATABASE_URL has encoding ${serverEncoding}; expected UTF8.`);
  }
}

export async function migrate(pool: Pool): Promise<void> {
  await requireUtf8(pool);
  const folder = fileURLToPath(new URL("../migrations", import.meta.url)).replaceAll("\\", "/");
  await transaction(pool, async (db) => {
    await takeTurn(db, "migrations");
    await new Postgrator({
      driver: "pg",
      migrationPattern: `${folder}/*.sql`,
      newline: "LF",
      execQuery: (text) => db.query(text),
    }).migrate();
  });
}
