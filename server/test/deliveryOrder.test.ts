import { expect, test } from "vitest";
import { MINUTE_MS } from "@domain/clock";
import { acceptReceipt } from "../src/delivery/receipts";
import { addMember, alertBody, newPhone, startTestServer } from "./support";

const server = await startTestServer();

const SMPP_SYSTEM_ERROR = 0x08;

async function createSender() {
  const [api, phone] = [await server.newHolder(), newPhone()];
  await api.save("contacts", { memberId: (await addMember(api)).id, name: "Sam", phone, alertDefault: true });
  return { api, phone };
}

test.each([
  ["help", 0],
  ["practice", 1],
])("after a newer %s alert, a pending all-clear is sent %i times", async (kind, expectedCount) => {
  const { api, phone } = await createSender();
  server.sms.nextAnswers.push(SMPP_SYSTEM_ERROR);
  await api.call("alerts.send", { body: alertBody({ kind: "safe", message: "No need to come" }) });
  await api.call("alerts.send", { body: alertBody({ kind }) });

  await server.pass(MINUTE_MS);

  expect(server.inbox.find({ to: phone, text: "No need to come" })).toHaveLength(expectedCount);
});

test("an all-clear that follows a help alert is sent", async () => {
  const { api } = await createSender();
  await api.call("alerts.send", { body: alertBody() });
  expect(await api.call("alerts.send", { body: alertBody({ kind: "safe" }) })).toMatchObject({
    status: "sent",
  });
});

test("a receipt stored before its text's provider id is applied in the next outbox round", async () => {
  const { api, phone } = await createSender();
  server.sms.receipts.set(phone, null);
  const { id } = await api.call("alerts.send", { body: alertBody() });

  const receipt = { providerId: "early", reachedHandset: false };
  await acceptReceipt(server.server.context.pool, receipt, server.clock.now());
  await server.sql("UPDATE deliveries SET provider_id = $2 WHERE alert_id = $1", [id, receipt.providerId]);
  await server.pass(0);

  expect(await api.call("alerts.get", { params: { id } })).toMatchObject({ status: "failed" });
});
