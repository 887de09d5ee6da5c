import { randomBytes } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { Client, type DatabaseError, escapeIdentifier } from "pg";
import { readDatabaseUrl } from "../../server/src/config";

const DEFAULT_URL = "postgres://postgres:postgres@127.0.0.1:5432/kinflare_dev";
const ENV_FILE = new URL("../../.env", import.meta.url);
const NO_SUCH_DATABASE = "3D000";

/** DATABASE_URL from the environment, or else from .env, or else a stock PostgreSQL's. */
export function devDatabaseUrl(): string {
  // TextDecoder drops a byte order mark, which would otherwise become part of the first name.
  const saved: NodeJS.Dict<string> = existsSync(ENV_FILE)
    ? { ...parseEnv(new TextDecoder().decode(readFileSync(ENV_FILE))) }
    : {};
  return readDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || saved.DATABASE_URL || DEFAULT_URL });
}

const nameOf = (url: string) => escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
const withDatabase = (url: string, name: string) => Object.assign(new URL(url), { pathname: name }).href;

async function run(url: string, ...statements: string[]): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

function explain(url: string, error: DatabaseError): never {
  const shown = Object.assign(new URL(url), { password: "" }).href;
  throw new Error(
    `Cannot use PostgreSQL at ${shown} (${error.message || error.code}).

Start a PostgreSQL server, and make a role that may create databases:

  CREATE ROLE kinflare LOGIN CREATEDB PASSWORD 'kinflare';

Then set its address, in the environment or in .env:

  DATABASE_URL=postgres://kinflare:kinflare@127.0.0.1:5432/kinflare_dev
`,
  );
}

function runOnServer(url: string, ...statements: string[]): Promise<void> {
  return run(withDatabase(url, "postgres"), ...statements).catch((error) => explain(url, error));
}

/** From template0, since a cluster initialised without a locale defaults to SQL_ASCII. */
function createDatabase(url: string): Promise<void> {
  return runOnServer(url, `CREATE DATABASE ${nameOf(url)} TEMPLATE template0 ENCODING 'UTF8'`);
}

export function ensureDatabase(url: string): Promise<void> {
  return run(url).catch((error: DatabaseError) =>
    error.code === NO_SUCH_DATABASE ? createDatabase(url) : explain(url, error),
  );
}

/** Ends this role's connections to the database. `WITH (FORCE)` would need a superuser to end a vacuum. */
export function dropConnections(url: string): Promise<void> {
  const ours = "datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()";
  return run(url, `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE ${ours}`);
}

export async function dropDatabase(url: string): Promise<void> {
  await dropConnections(url);
  await runOnServer(url, `DROP DATABASE ${nameOf(url)}`);
}

/** A new, empty database beside the development one. */
export async function createThrowawayDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const url = withDatabase(devDatabaseUrl(), `kinflare_test_${randomBytes(6).toString("hex")}`);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
