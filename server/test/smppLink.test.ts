import { once } from "node:events";
import smpp from "smpp";
import { expect, onTestFinished, test } from "vitest";
import { createManualClock } from "../../test/manualClock";
import { openSmppLink } from "../src/delivery/smppLink";

/** Binds a link to a bare gateway, from whose side the test sends requests. */
async function bindLink({ credentials = "id:secret", onMessage = async () => {} } = {}) {
  const gateway = smpp.createServer((session) => session.on("error", () => session.destroy()));
  await once(gateway.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void gateway.close());

  const url = new URL(`smpp://${credentials}@127.0.0.1:${gateway.address().port}`);
  const link = openSmppLink(url, createManualClock(), onMessage);
  onTestFinished(() => link.close());
  const [session] = await once(gateway, "session");
  const [bind] = await once(session, "bind_transceiver");
  session.send(bind.response());

  const sendRequest = (command) => new Promise((resolve) => session.send(new smpp.PDU(command), resolve));
  return { link, bind, session, sendRequest };
}

test.each([
  ["p%2Fss", "p/ss"],
  ["50%off", "50%off"],
])("the password %s in SMPP_URL binds as %s", async (encoded, expected) => {
  const { bind } = await bindLink({ credentials: `id:${encoded}` });
  expect(bind.password).toBe(expected);
});

test.each(["enquire_link", "deliver_sm", "unbind"])("the gateway's %s is acknowledged", async (command) => {
  const { sendRequest } = await bindLink();
  expect(await sendRequest(command)).toMatchObject({ command: `${command}_resp`, command_status: 0 });
});

test("a receipt that cannot be stored is refused with a temporary error, so the gateway retries it", async () => {
  const { sendRequest } = await bindLink({ onMessage: () => Promise.reject(new Error("database outage")) });
  expect(await sendRequest("deliver_sm")).toMatchObject({ command_status: smpp.errors.ESME_RX_T_APPN });
});

test("a malformed PDU fails the pending request as a temporary failure", async () => {
  const { link, session } = await bindLink();
  session.on("enquire_link", () => session.socket.write("HTTP/1.1 400 Bad Request\r\n\r\n"));
  await expect(link.request("enquire_link")).rejects.toMatchObject({ permanent: false });
});
