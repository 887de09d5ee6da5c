import { randomUUID } from "node:crypto";
import { MINUTE_MS, SECOND_MS, toInstant } from "@domain/clock";
import { userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { fireEvent, screen, within } from "expo-router/testing-library";
import { Platform } from "react-native";
import { PLACE } from "../device/testDevice";
import { documentForm, fileOf, textOf } from "../edits";
import { createWorld, EMAIL, PIN, SAM_PHONE, WRONG_PIN } from "../world";
import { pickDate } from "./datePicker";
import { renderLockedApp, renderUnlockedApp, showApp, wholeTree } from "./showApp";

const PRIVATE = /Maya|Peanuts|Okafor|555.?0187|example\.org|file:/;
const expectText = (text: string | RegExp) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

async function holdToSend({ perform }, duration = SECOND_MS) {
  await userEvent.longPress(screen.getByLabelText(/^Hold to send alert/), { duration });
  await perform();
}

test("a parent creates an account and chooses a PIN", async () => {
  const { open, clock, backend } = createWorld();
  const { press, type, enterPin } = await showApp({ clock, phone: await open("phone") });
  await press("Create account");
  type("Email", " Ada@Example.ORG ");
  await press("Email me a code");
  expectText(/^Enter your name/);
  type("Your name", "Ada Okafor");
  await press("Email me a code");
  type("8-digit code", backend.lastCode(EMAIL).replace(/^..../, "$& "));
  await press("Continue");

  await enterPin("1234", "Continue");
  expectText(/straight run/);
  for (const pin of [PIN, WRONG_PIN]) await enterPin(pin, "Continue");
  expectText(/were different/);
  for (const pin of [PIN, PIN]) await enterPin(pin, "Continue");
  expectText("Add your first family member");
});

test("five wrong PINs lock out for 5 minutes, during which a one-second hold sends the alert", async () => {
  const app = await renderLockedApp();
  for (let tries = 0; tries < 5; tries++) await app.enterPin(WRONG_PIN);
  expectText("Locked for 5 minutes");
  expect(screen.queryByLabelText("Unlock")).toBeNull();

  await holdToSend(app, SECOND_MS / 2);
  expect(app.messages).toEqual([]);
  await app.press("Cancel");
  await holdToSend(app);
  expectText("1 of 1 message went out");
  expect(app.messages).toMatchObject([{ to: SAM_PHONE }]);
  expect(wholeTree()).not.toMatch(PRIVATE);

  await app.press("Done");
  await app.wait(5 * MINUTE_MS);
  await app.enterPin();
  expectText("Your family");
});

test("an alert held with no signal offers the composer, without recipients", async () => {
  const app = await renderLockedApp();
  app.phone.goOffline();
  await holdToSend(app);
  expectText("Alert queued");
  expect(wholeTree()).not.toMatch(PRIVATE);
  await app.press(/text.*phone/i);
  expect(app.phone.device.composedTexts).toEqual([
    { numbers: [], text: expect.stringContaining("47.71234") },
  ]);
  await app.perform(app.phone.goOnline);
  expectText("1 of 1 message went out");
});

test("Send Alert shows the map and the contacts, and then each one's status", async () => {
  const { press, type, messages } = await renderUnlockedApp();
  await press(/^Send Alert, Your location/);
  expect(screen.getByTestId("map", { includeHiddenElements: true }).props).toMatchObject({ lat: PLACE.lat });
  expect(screen.getByLabelText(/^Sam Okafor/)).toBeChecked();
  type("Message", "Car broke down");
  await press("Send to 1 contact");
  ["1 of 1 message went out", "Sam Okafor", "Sent"].forEach(expectText);
  await press("Tell them I’m safe");
  await press("Yes, tell them");
  expect(messages.map(({ text }) => text)).toEqual([
    expect.stringMatching(/Car broke down https:/),
    expect.stringContaining("I am safe"),
  ]);
});

test("a member is added with a date of birth and an allergy, which Responder view shows", async () => {
  const { press, type, perform, serverFamily } = await renderUnlockedApp();
  await press(/^Add member/);
  type("Name", "Theo");
  await press(/^Date of birth/);
  await perform(() => pickDate(new Date(2015, 2, 9, 23, 30)));
  if (Platform.OS === "ios") await press("Done");
  expect(screen.getByLabelText("Clear Date of birth")).toBeOnTheScreen();
  type("Weight (kg)", "18,5");
  await press("Add allergy");
  type("Allergic to", "Penicillin");
  await press("Save");

  expectText("11 years · born 9 March 2015");
  expect(serverFamily().members[1]).toMatchObject({ dateOfBirth: "2015-03-09", weightKg: 18.5 });
  await press("Responder view");
  expect(screen.getPathname()).toMatch(/responder$/);
  ["Penicillin", /18\.5 kg/].forEach(expectText);
});

test("a contact is picked from the address book, and its number shown in full before saving", async () => {
  const { press, serverFamily } = await renderUnlockedApp();
  for (const label of [/^Maya/, "Contacts", "Add contact", "Pick from my contacts"]) await press(label);
  expectText(/\+1 202 555 0143/);
  await press("Save");
  expectText("Aunt Rosa");
  expect(serverFamily().contacts[1]).toMatchObject({ phone: "+12025550143", alertDefault: true });
});

test("a licence is photographed across a lock, which hides everything, and opens in the viewer", async () => {
  const { phone, press, type, perform, enterPin } = await renderUnlockedApp();
  const shoot = (side) =>
    perform(() => fireEvent.press(within(screen.getByLabelText(side)).getByLabelText("Camera")));
  for (const label of [/^Maya/, "Locker", "Add document", "Licence"]) await press(label);
  type("Title", "Learner’s permit");
  phone.device.pick = async () => fileOf("front");
  await shoot("Front");

  let returnFromCamera;
  phone.device.pick = () => new Promise((resolve) => (returnFromCamera = resolve));
  await shoot("Back");
  await perform(() => phone.leaveFor(3 * MINUTE_MS));
  await perform(() => returnFromCamera(fileOf("back")));
  expect(wholeTree()).not.toMatch(PRIVATE);
  expect(wholeTree()).not.toMatch(/permit/);
  expect(phone.device.plainCopies.size).toBe(0);

  await enterPin();
  for (const label of ["Save", /^Learner’s permit/]) await press(label);
  const pictured = () => textOf(phone.device.plainCopies.get(screen.getByTestId("picture").props.uri));
  expect(pictured()).toBe("front");
  await perform(() => fireEvent.press(screen.getByRole("tab", { name: "Back" })));
  expect(pictured()).toBe("back");
});

test("a password is masked until tapped, covered in the app switcher, and masked again on return", async () => {
  const { phone, press, perform, wait, clock } = await renderUnlockedApp();
  const body = { service: "Bank", secret: "hunter2", updatedAt: toInstant(clock.now()) };
  await perform(() => phone.holder.backend.call("passwords.put", { params: { id: randomUUID() }, body }));
  for (const label of ["Passwords", /^Bank/]) await press(label);
  expect(wholeTree()).not.toContain("hunter2");
  await press("Show Password");
  expectText("hunter2");

  await perform(() => phone.device.setPresence("inactive"));
  expect(screen.getByLabelText("Kinflare")).toBeOnTheScreen();
  await perform(() => phone.device.setPresence("active"));
  expect(wholeTree()).not.toContain("hunter2");

  await press("Copy Password");
  expect(phone.device.clipboard).toBe("hunter2");
  await wait(MINUTE_MS);
  expect(phone.device.clipboard).toBe("");
});

test("every screen draws on a phone, and the lock leaves nothing private of any of them", async () => {
  const { phone, memberId, samId, perform } = await renderUnlockedApp();
  const card = documentForm({ memberId, title: "Maya’s card", front: fileOf("front") });
  await perform(() => phone.save(card));
  const addresses = [
    ...["/locker", "/passwords", "/settings", "/alerts", "/alerts/practice", "/assistant", "/export"],
    ...["/export/zip", "/lost-phone", "/membership", "/not-saved", "/passwords/new", `/contacts/${samId}`],
    ...["backup", "delete", "details", "devices", "pin"].map((page) => `/settings/${page}`),
    ...["?tab=profile", "/edit", "/responder"].map((page) => `/members/${memberId}${page}`),
    ...[`/documents/${card.id}`, `/documents/${card.id}/edit`],
  ];
  for (const address of addresses) {
    await perform(() => router.push(address));
    expect(screen.getPathnameWithParams()).toBe(address);
    expect(screen.getSegments()[0]).toBe("(holder)");
  }
  expect(wholeTree()).toMatch(PRIVATE);
  await perform(phone.lock);
  expectText("Enter your PIN");
  expect(wholeTree()).not.toMatch(PRIVATE);
});

test("a screen that crashes still offers the alert", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const app = await renderUnlockedApp({
    Map() {
      throw new Error("The map has no key");
    },
  });
  await app.press(/^Send Alert, Your location/);
  logged.mockRestore();
  expectText("Something went wrong");
  await holdToSend(app);
  expect(app.messages).toMatchObject([{ to: SAM_PHONE }]);
});
