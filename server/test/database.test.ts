import { expect, onTestFinished, test } from "vitest";
import { ensureDatabase } from "../../dev/server/database";
import { startStack } from "../../dev/server/stack";
import { startTestServer } from "./support";

const server = await startTestServer();

test("the server refuses to start on a database that is not UTF-8", async () => {
  const { clock, masterKey, filesDir } = server;
  const url = new URL(server.databaseUrl);
  url.pathname += "_ascii";
  const name = url.pathname.slice(1);
  await server.sql(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'SQL_ASCII' LOCALE 'C'`);
  onTestFinished(() => server.sql(`DROP DATABASE ${name}`));

  const starting = startStack({ clock, masterKey, filesDir, databaseUrl: url.href });

  await expect(starting.then((stack) => stack.close())).rejects.toThrow(/DATABASE_URL.*SQL_ASCII.*UTF8/);
});

test("a development database that refuses the role prints how to create one", async () => {
  const url = Object.assign(new URL(server.databaseUrl), { username: "absent_role" });
  await expect(ensureDatabase(url.href)).rejects.toThrow(/CREATE ROLE[^]*DATABASE_URL=/);
});
