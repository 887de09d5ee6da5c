import { PDFDocument } from "@cantoo/pdf-lib";
import { DAY_MS, MINUTE_MS } from "@domain/clock";
import { readdir, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { signIn } from "../dev/server/apiClient";
import { EMAIL, expect, PIN, test } from "./support/fixtures";

const LINK = "https://www.google.com/maps/search/?api=1&query=38.90972,-77.04339";
const SAM = "+12025550112";
const RUTH = "ruth@example.org";

async function addMia(account, fields = {}) {
  const { id: memberId } = await account.save("members", { kind: "person", name: "Mia", ...fields });
  await account.save("contacts", { memberId, name: "Sam", phone: SAM, alertDefault: true });
  await account.save("contacts", { memberId, name: "Ruth", email: RUTH, alertDefault: true });
}

async function addLicence(phone) {
  await phone.press("Mia");
  await phone.tab("Locker");
  await phone.sees("No documents yet");
  await phone.press("Add document");
  await phone.photograph("Front");
  await phone.photograph("Back");
  await phone.fill({ Title: "Cycling licence" });
  await phone.choose("Licence");
  await expect(phone.text("Added")).toHaveCount(2);
  await phone.press("Save");
}

const savedFileKeys = async (account) =>
  (await account.call("family.get")).documents.flatMap(({ fileKeys }) => fileKeys);
const alertsIn = (stack) =>
  stack.inbox.find({ text: "I need help" }).sort((a, b) => a.kind.localeCompare(b.kind));

test("1. Member limit", async ({ phone, account }) => {
  for (const name of ["Ada", "Sam", "Mia", "Theo"]) await account.save("members", { kind: "person", name });
  await phone.signIn();
  await phone.press("Add member");
  await phone.isAt("Add a pet");
  await expect(phone.control("radio", "Person")).toHaveCount(0);
  await phone.fill({ Name: "Biscuit", Vet: "Elm Street Vets" });
  await phone.press("Save");
  await phone.press("Back");
  await phone.sees("Biscuit");
  await expect(phone.button("Add member")).toHaveCount(0);

  await expect.poll(async () => (await account.call("family.get")).members).toHaveLength(5);
  await expect(account.save("members", { kind: "person", name: "One too many" })).rejects.toMatchObject({
    status: 409,
    message: "limit reached",
  });
});

test("2. PIN lockout", async ({ phone, account: _, stack }) => {
  const otherDevice = await signIn(stack, { email: EMAIL });
  await phone.signIn();
  await phone.press("Lock");
  for (let tries = 0; tries < 4; tries++) await phone.enterPin("1397");
  await phone.sees("1 try left");
  await phone.visit("/", "1397");
  await phone.isAt("Locked for 5 minutes");

  await phone.page.keyboard.type(`${PIN}\n`);
  await phone.comeBackAfter(4);
  await phone.isAt("Locked for 5 minutes");
  await expect.poll(async () => (await otherDevice.call("session.get")).lockedUntil).not.toBeNull();
  await expect(otherDevice.call("pin.unlock", { body: { pin: PIN } })).rejects.toMatchObject({
    code: "PIN_LOCKOUT",
  });

  stack.skip(5 * MINUTE_MS);
  await phone.comeBackAfter(5);
  await phone.enterPin(PIN);
  await phone.isAt("Your family");
});

test("3. Date of birth display", async ({ phone, account }) => {
  await addMia(account, { dateOfBirth: "2015-03-09" });
  await phone.signIn();
  const devtools = await phone.page.context().newCDPSession(phone.page);
  await devtools.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Honolulu" });

  // Either side of the midnight, at UTC-10, that starts her twelfth birthday.
  for (const [now, age] of [
    ["2027-03-09T09:59:00Z", "11 years"],
    ["2027-03-09T10:01:00Z", "12 years"],
  ]) {
    await phone.page.clock.setFixedTime(now);
    await phone.visit("/");
    await phone.press("Mia");
    await phone.sees(`${age} · born 9 March 2015`);
  }
});

test("4. Locker document", async ({ phone, account, stack }) => {
  await addMia(account);
  await phone.signIn();
  await addLicence(phone);

  await expect(phone.control("heading", "Licence")).toBeVisible();
  await phone.press("Cycling licence");
  expect((await phone.seesPicture("Front of Cycling licence")).width).toBe(2000);
  await phone.tab("Back");
  expect((await phone.seesPicture("Back of Cycling licence")).width).toBe(2000);

  await expect.poll(() => savedFileKeys(account)).toHaveLength(2);
  const names = await readdir(stack.filesDir, { recursive: true });
  for (const key of await savedFileKeys(account)) {
    const { size } = await stat(
      join(
        stack.filesDir,
        names.find((name) => name.endsWith(key)),
      ),
    );
    expect(size).toBeLessThan(15_000_000);
  }
});

test("5. Alert with location", async ({ phone, account, stack }) => {
  await addMia(account);
  await phone.signIn();
  await phone.press("Send Alert");
  await phone.sees("Within 12 m");
  await phone.press("Send to 2 contacts");
  await phone.isAt("Sent");

  expect(alertsIn(stack)).toMatchObject([
    { kind: "email", to: RUTH, text: expect.stringContaining(LINK) },
    { kind: "sms", to: SAM, text: `Ada Okafor: I need help, my location: ${LINK}`, parts: 1 },
  ]);
  expect((await account.call("alerts.list")).items).toMatchObject([{ status: "sent" }]);
});

test("6. Alert without location permission", async ({ phone, account, stack }) => {
  await addMia(account);
  await phone.set({ location: "denied" });
  await phone.signIn();
  await phone.press("Send Alert");
  await phone.sees("Kinflare needs it to add a map link");
  await phone.press("Send to 2 contacts");
  await phone.isAt("Sent");
  await phone.sees("not allowed to use your location");

  const withoutLink = { text: expect.not.stringContaining("google.com") };
  expect(alertsIn(stack)).toMatchObject([withoutLink, withoutLink]);
});

test("7. Offline alert", async ({ phone, account, stack }) => {
  await addMia(account);
  await phone.signIn();
  await phone.set({ airplane: true });
  await phone.press("Send Alert");
  await phone.press("Send to 2 contacts");
  await phone.isAt("Alert queued");
  await phone.press("Text it from this phone");
  await expect(phone.control("dialog", "Messages")).toContainText(SAM);
  await expect(phone.control("dialog", "Messages")).toContainText(`I need help, my location: ${LINK}`);

  await phone.page.reload();
  await phone.sees("An alert is queued");
  await phone.comeBackAfter(25);
  expect(alertsIn(stack)).toEqual([]);

  await phone.set({ airplane: false });
  await stack.inbox.waitFor({ text: "I need help" }, 2);
  await phone.enterPin(PIN);
  await phone.isAt("Sent");
  const late = { text: expect.stringMatching(/raised 25 min ago/i) };
  expect(alertsIn(stack)).toMatchObject([late, late]);
});

test("8. Password masking", async ({ phone, account }) => {
  const secret = " Pencil-Orbit 2290 ";
  const clipboard = () => phone.page.evaluate(() => navigator.clipboard.readText());
  await account.save("passwords", { service: "School portal", secret });
  await phone.page.clock.install();
  await phone.signIn();
  await phone.press("Passwords");
  await phone.press("School portal");
  await phone.sees("••••");
  expect(await phone.page.content()).not.toContain("Pencil");
  await phone.press("Show Password");
  await phone.sees(secret);

  await phone.press("Copy Password");
  await phone.sees("Clears in 60 seconds");
  await phone.page.clock.fastForward(40_000);
  expect(await clipboard()).toBe(secret);
  await phone.page.clock.fastForward(20_000);
  await expect.poll(clipboard).toBe("");

  // In another app the timer stops, and the switcher shows only the cover.
  await phone.press("Copy Password");
  await expect.poll(clipboard).toBe(secret);
  await phone.set({ background: true });
  await expect(phone.control("img", "Kinflare")).toBeVisible();
  await phone.comeBackAfter(61 / 60);
  await expect.poll(clipboard).toBe("");
  await expect(phone.text(secret)).toHaveCount(0);
});

test("9. Assistant code", async ({ phone, web, family: _, stack }) => {
  async function copyCodeToConsole() {
    const assistantId = await phone.text(/^\w{4} \w{4}$/).innerText();
    await web.fill({
      "Assistant ID": assistantId,
      "One-time code": await phone.text(/^\d{3} \d{3}$/).innerText(),
    });
  }
  await web.signInAsStaff();
  await phone.signIn();
  await phone.press("Call Assistant");
  await phone.sees(" left");
  await copyCodeToConsole();
  stack.skip(10 * MINUTE_MS);
  await web.press("Open locker");
  await expect(web.page.getByRole("alert")).toContainText("code");
  await web.isAt("Confirm the caller");

  await phone.comeBackAfter(0);
  await phone.sees("This code has expired");
  await phone.press("Get a new code");
  await copyCodeToConsole();
  await web.press("Open locker");
  await web.tick("Driving licence");
  await web.choose("Fax");
  await web.fill({ "Fax number the caller states": "(202) 555-0147" });
  await web.press("Send fax");
  await web.sees("Read the destination back");
  await web.tick("I read it back and the caller agreed");
  await web.press("Send fax");

  const { attachments } = await stack.inbox.waitFor({ kind: "fax", to: "+12025550147" });
  expect(attachments).toHaveLength(1);
  await writeFile(test.info().outputPath("fax.pdf"), attachments[0].content);
  const pages = (await PDFDocument.load(attachments[0].content)).getPages();
  expect(
    pages.flatMap(({ node }) => node.normalizedEntries().XObject.keys()),
    "front and back",
  ).toHaveLength(2);
  await phone.sees("Driving licence faxed");
  await phone.sees("+1 202 555 0147");
  await phone.sees("code was refused");
  await phone.sees("This code is used up");
});

test("10. Expired membership", async ({ phone, family: _, stack }) => {
  stack.skip(30 * DAY_MS);
  await phone.signIn();
  await phone.sees("Membership ended");
  await phone.press("Mia Okafor");
  await phone.tab("Locker");
  await phone.press("Add document");
  await phone.sees("Your membership has ended");
  await expect(phone.field("Title")).toHaveCount(0);
  await phone.press("Close");

  await phone.press("Passport");
  await phone.seesPicture("Front of Passport");
  await phone.visit("/alert");
  await phone.press("Send to 3 contacts");
  await phone.isAt("Sent");
  expect(alertsIn(stack)).toHaveLength(4);

  await phone.press("Close");
  await phone.press("Add member");
  await phone.press("See membership");
  await phone.press("Buy yearly");
  await phone.sees("Renews on");
  await phone.press("Back");
  await phone.isAt("Add a person");
});

test("11. Web access", async ({ phone, web, account }) => {
  await phone.signIn();
  await phone.press("Add member");
  await phone.fill({ Name: "Mia" });
  await phone.press("Save");
  await phone.press("Back");
  await addLicence(phone);
  await phone.press("Cycling licence");
  const front = await phone.download(() => phone.press("Share front"));
  await phone.tab("Back");
  const back = await phone.download(() => phone.press("Share back"));
  await expect.poll(() => savedFileKeys(account)).toHaveLength(2);

  await web.signIn();
  await web.press("Mia");
  await web.press("Cycling licence");
  await web.seesPicture("Front of Cycling licence");
  const webFront = await web.download(() => web.press("Download front"));
  await web.tab("Back");
  const webBack = await web.download(() => web.press("Download back"));

  expect([webFront.name, webBack.name]).toEqual([
    "Mia - Cycling licence - front.jpg",
    "Mia - Cycling licence - back.jpg",
  ]);
  expect([
    webFront.bytes.equals(front.bytes),
    webBack.bytes.equals(back.bytes),
    front.bytes.equals(back.bytes),
  ]).toEqual([true, true, false]);
});
