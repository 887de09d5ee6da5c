import { expect, test } from "vitest";
import { acceptReceipt } from "../src/delivery/receipts";
import { addMember, alertBody, newPhone, startTestServer } from "./support";

const server = await startTestServer();

test("a receipt stored before its text's provider id is applied in the next outbox round", async () => {
  const [api, phone] = [await server.newHolder(), newPhone()];
  await api.save("contacts", { memberId: (await addMember(api)).id, name: "Sam", phone, alertDefault: true });
  server.sms.receipts.set(phone, null);
  const { id } = await api.call("alerts.send", { body: alertBody() });

  const receipt = { providerId: "early", reachedHandset: false };
  await acceptReceipt(server.server.context.pool, receipt, server.clock.now());
  await server.sql("UPDATE deliveries SET provider_id = $2 WHERE alert_id = $1", [id, receipt.providerId]);
  await server.pass(0);

  expect(await api.call("alerts.get", { params: { id } })).toMatchObject({ status: "failed" });
});
