import { FIX_WAIT_MS } from "@domain/alert";
import { fireEvent, screen } from "expo-router/testing-library";
import "./datePicker";
import { renderUnlockedApp } from "./showApp";

/** Unlike the `press` helper, this does not wait for the double tap interval. */
function pressImmediately({ perform }, label) {
  return perform(() => fireEvent.press(screen.getByLabelText(label)));
}

async function sendAlertWithoutFix() {
  const app = await renderUnlockedApp();
  const neverResolve = () => new Promise(() => {});
  Object.assign(app.phone.app.device.locator, { current: neverResolve, lastKnown: neverResolve });
  await app.press("Send Alert");
  await app.press("Send to 1 contact");
  return app;
}

test("a double tap on the dock's alert button sends nothing", async () => {
  const app = await renderUnlockedApp();
  await app.press("Send Alert");
  await pressImmediately(app, "Send to 1 contact");
  expect(app.messages).toEqual([]);
});

test("the all-clear is not sent without confirmation", async () => {
  const { press, messages } = await renderUnlockedApp();
  await press("Send Alert");
  await press("Send to 1 contact");

  await press("Tell them I’m safe");

  expect(messages).toMatchObject([{ text: expect.stringContaining("I need help") }]);
});

test("an unconfirmed Cancel does not stop an alert that is waiting for a fix", async () => {
  const { press, wait, messages } = await sendAlertWithoutFix();
  await press("Cancel");

  await wait(FIX_WAIT_MS);

  expect(messages).toHaveLength(1);
  expect(screen.queryByText("Cancel this alert?")).toBeNull();
});

test("a confirmed Cancel stops an alert that is waiting for a fix", async () => {
  const { press, wait, messages } = await sendAlertWithoutFix();
  await press("Cancel");
  await press("Cancel the alert");

  await wait(FIX_WAIT_MS);

  expect(messages).toEqual([]);
});
