import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@domain/clock";
import { ROUTES } from "@domain/routes";
import { describe, expect, test } from "vitest";
import { documentForm, fileOf, healthForm, memberForm } from "../edits";
import { startFamily } from "../world";

const WRITES = Object.keys(ROUTES).filter((name) => ROUTES[name].method !== "GET");
const namesSent = ({ network }) =>
  network.requests
    .splice(0)
    .map(({ name }) => name)
    .sort();

test("a launch, an unlock and an edit each cost a few requests, and an idle app none", async () => {
  const { phone, memberId, clock } = await startFamily();
  await phone.launch();
  expect(namesSent(phone)).toEqual(["pin.lock", "session.get"]);
  await phone.enter();
  expect(phone.network.sent("family.get")[0].etag).toBeDefined();
  expect(namesSent(phone)).toEqual(["family.get", "pin.unlock", "session.get"]);
  await phone.save(healthForm({ memberId, text: "Latex" }));
  expect(namesSent(phone)).toEqual(["family.get", "healthItems.put"]);
  await clock.advance(HOUR_MS);
  expect(namesSent(phone)).toEqual([]);
});

describe.each([
  ["no signal", ["unreachable"]],
  ["a proxy that blocks every write", ["proxy 403", ...WRITES]],
  ["a failing server", ["INTERNAL_ERROR"]],
  ["a server that keeps asking for the PIN", ["LOCKED"]],
])("with %s", (_name, fault) => {
  test("twenty waiting documents cost a few requests a minute", async () => {
    const { phone, memberId, clock } = await startFamily();
    phone.network.fail(...fault);
    for (let count = 0; count < 20; count++)
      await phone.save(documentForm({ memberId, title: "Card", front: fileOf("front") }));
    await phone.save(healthForm({ memberId, text: "Latex" }));
    namesSent(phone);
    await clock.advance(HOUR_MS);
    expect(namesSent(phone).length).toBeLessThan(10 * 60);
  });

  test("a lockout sends next to nothing", async () => {
    const { phone, clock } = await startFamily();
    await phone.lock();
    await phone.enterWrong(5);
    namesSent(phone);
    phone.network.fail(...fault);
    await phone.launch();
    await clock.advance(4 * MINUTE_MS);
    expect(namesSent(phone).length).toBeLessThan(20);
  });
});

test("a file that the server does not have is asked for once, not at every edit", async () => {
  const { phone, memberId } = await startFamily();
  phone.network.fail("NOT_FOUND", "files.preview");
  await phone.save(documentForm({ memberId, title: "Card", front: fileOf("front") }));
  for (const text of ["Latex", "Bees"]) await phone.save(healthForm({ memberId, text }));
  expect(phone.network.sent("files.preview")).toHaveLength(1);
});

test("a photo backs off while the server's clock is behind the member's stamp", async () => {
  const { phone, clock, serverFamily } = await startFamily();
  clock.setNow(clock.now() - MINUTE_MS);
  await phone.save(memberForm({ photoKey: fileOf("face") }, phone.family.members[0]));
  await clock.advance(3 * MINUTE_MS);
  expect(phone.network.sent("members.put").length).toBeLessThan(12);
  expect(serverFamily().members[0].photoKey).not.toBeNull();
});

test("an upload that keeps stalling lets the one behind it go", async () => {
  const { phone, memberId, clock, serverFamily } = await startFamily();
  phone.app.http.interceptors.request.use((request) =>
    request.data?.get?.("file").size > 100 ? Promise.reject(new Error("Stalled")) : request,
  );
  await phone.save(documentForm({ memberId, title: "Large", front: fileOf("x".repeat(101)) }));
  await phone.save(documentForm({ memberId, title: "Small", front: fileOf("x") }));
  await clock.advance(5 * SECOND_MS);
  expect(serverFamily().documents).toMatchObject([{ title: "Small" }]);
});
