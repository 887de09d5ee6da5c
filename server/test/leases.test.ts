import { expect, onTestFinished, test } from "vitest";
import { SECOND_MS, toInstant } from "@domain/clock";
import { startStack } from "../../dev/server/stack";
import { addMember, alertBody, newPhone, soon, startTestServer } from "./support";

const server = await startTestServer();
const { clock } = server;
const LEASE_MS = 5 * SECOND_MS;

/** A second server on the same database and clock, with its own inbox. */
async function startPeer() {
  const { databaseUrl, masterKey, filesDir } = server;
  const peer = await startStack({ clock, databaseUrl, masterKey, filesDir });
  onTestFinished(peer.close);
  return peer;
}

async function createSender() {
  const api = await server.newHolder();
  const { id: memberId } = await addMember(api);
  await api.save("contacts", { memberId, name: "Sam", phone: newPhone(), alertDefault: true });
  return api;
}

async function getLeaseExpiry(alertId) {
  const [delivery] = await server.sql("SELECT due_at FROM deliveries WHERE alert_id = $1", [alertId]);
  return delivery?.due_at;
}

test("a peer does not resend a delivery whose outcome cannot be saved yet", async () => {
  const [api, peer] = [await createSender(), await startPeer()];
  await server.sql("ALTER TABLE deliveries ADD CONSTRAINT outage CHECK (status = 'pending') NOT VALID");
  onTestFinished(() => server.sql("ALTER TABLE deliveries DROP CONSTRAINT outage"));
  await api.call("alerts.send", { body: alertBody() });

  for (let elapsedMs = 0; elapsedMs <= LEASE_MS; elapsedMs += SECOND_MS) {
    await server.pass(SECOND_MS);
    await peer.server.context.outbox.drain();
  }

  expect(peer.inbox.messages).toEqual([]);
});

test("a peer does not take over a send that outlasts its first lease", async () => {
  server.sms.setState("silent");
  const [api, peer] = [await createSender(), await startPeer()];
  const body = alertBody();
  const waitForLease = () => soon(() => getLeaseExpiry(body.id)).toBe(toInstant(clock.now() + LEASE_MS));
  const response = api.call("alerts.send", { body });
  await waitForLease();

  for (let elapsedMs = 0; elapsedMs <= LEASE_MS; elapsedMs += SECOND_MS) {
    clock.jump(SECOND_MS);
    // Not awaited: `drain` also waits for the stalled send.
    void server.server.context.outbox.drain();
    await waitForLease();
    await peer.server.context.outbox.drain();
  }
  await response;

  expect(peer.inbox.messages).toEqual([]);
});
