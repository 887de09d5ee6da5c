import { SECOND_MS } from "@domain/clock";
import { router } from "expo-router";
import { screen } from "expo-router/testing-library";
import { AccessibilityInfo, BackHandler } from "react-native";
import { documentForm, fileOf, healthForm } from "../edits";
import { createWorld, EMAIL, SAM_PHONE } from "../world";
import { pickDate } from "./datePicker";
import { renderLockedApp, renderUnlockedApp, showApp, wholeTree } from "./showApp";

function createTouchEvent(pageX) {
  return {
    persist() {},
    currentTarget: { measure: (callback) => callback(0, 0, 350, 80, 0, 0) },
    nativeEvent: { pageX, pageY: 40, touches: [], changedTouches: [] },
  };
}

test("hold to send completes when the touch moves within the button", async () => {
  const { perform, messages } = await renderLockedApp();
  const { onResponderGrant, onResponderMove } = screen.getByLabelText(/^Hold to send alert/).props;

  await perform(() => onResponderGrant(createTouchEvent(100)));
  await perform(() => onResponderMove(createTouchEvent(130)));
  await perform(() => jest.advanceTimersByTime(SECOND_MS));

  expect(messages).toMatchObject([{ to: SAM_PHONE }]);
});

test("a dialog announces its title to the screen reader", async () => {
  const { press } = await renderLockedApp();
  await press(/^Hold to send alert/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Send an alert now?");
});

test("the password input uses the keyboard type that disables Smart Punctuation", async () => {
  const { perform } = await renderUnlockedApp();
  await perform(() => router.push("/passwords/new"));
  expect(screen.getByLabelText("Password")).toHaveProp("keyboardType", "ascii-capable");
});

test("a reconnect event does not reset an open document's zoom", async () => {
  const { phone, memberId, perform, press } = await renderUnlockedApp();
  const document = documentForm({ memberId, title: "Card", front: fileOf("front") });
  await perform(() => phone.save(document));
  await perform(() => router.push(`/documents/${document.id}`));
  await press("Zoom in");

  await perform(() => phone.device.reconnect());

  expect(screen.getByTestId("picture")).toHaveProp("zoom", 1.5);
});

test("a reconnect event retries a failed load", async () => {
  const { phone, perform, press } = await renderUnlockedApp();
  phone.goOffline();
  await press("Passwords");
  expect(screen.getByText("Passwords need a connection")).toBeOnTheScreen();

  await perform(phone.goOnline);

  expect(screen.getByText("Add your first password")).toBeOnTheScreen();
});

test("the selected tab stays mounted under a pushed screen", async () => {
  const { press } = await renderUnlockedApp();
  await press(/^Maya/);
  expect(wholeTree()).toContain("Your family");
});

test("an invalid date field is also reported next to the Save button", async () => {
  const { perform, press, type } = await renderUnlockedApp();
  await press(/^Add member/);
  type("Name", "Theo");
  await press(/^Date of birth/);
  await perform(() => pickDate(new Date(2040, 0, 1)));

  await press("Save");

  expect(screen.getByText("Check what is marked above, then save again.")).toBeOnTheScreen();
});

test.each(["", "/responder"])("/members/:id%s renders all 30 allergies without input", async (suffix) => {
  const { phone, memberId, perform } = await renderUnlockedApp();
  for (let index = 0; index < 30; index++) {
    await perform(() => phone.save(healthForm({ memberId, text: `Allergen ${index}` })));
  }

  await perform(() => router.push(`/members/${memberId}${suffix}`));

  expect(screen.getAllByText(/^Allergen \d+$/)).toHaveLength(30);
});

test("Responder view shows an allergy that another device added", async () => {
  const { join, memberId, perform, press } = await renderUnlockedApp();
  await press(/^Maya/);
  await perform(async () => {
    const browser = await join("browser");
    await browser.save(healthForm({ memberId, text: "Sesame" }));
  });

  await press("Responder view");

  expect(screen.getByText("Sesame")).toBeOnTheScreen();
});

describe("the hardware Back button", () => {
  let handlers = [];
  let addListenerSpy;

  /** Calls the handlers from newest to oldest until one returns true, as `BackHandler` does on Android. */
  const pressHardwareBack = () => handlers.toReversed().some((handler) => handler());

  beforeEach(() => {
    addListenerSpy = jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, handler) => {
      handlers.push(handler);
      return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
    });
  });
  afterEach(() => addListenerSpy.mockRestore());

  test("returns from the code step to the sign-up form with its values", async () => {
    const { open, clock } = createWorld();
    const { perform, press, type } = await showApp({ clock, phone: await open("phone") });
    await press("Create account");
    type("Your name", "Ada Okafor");
    type("Email", EMAIL);
    await press("Email me a code");

    await perform(pressHardwareBack);

    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Ada Okafor");
  });

  test("returns from Forgot PIN to the PIN pad", async () => {
    const { perform, press } = await renderLockedApp();
    await press("Forgot PIN?");
    await perform(pressHardwareBack);
    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
  });

  test("does not pop the route under the lock overlay", async () => {
    const { phone, perform, press } = await renderUnlockedApp();
    await press(/^Add member/);
    await perform(phone.lock);

    await perform(pressHardwareBack);

    expect(screen.getPathname()).toBe("/members/new");
  });
});
