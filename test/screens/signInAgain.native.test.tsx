import { screen } from "expo-router/testing-library";
import "./datePicker";
import { renderLockedApp } from "./showApp";

const OTHER_EMAIL = "other@example.org";

test("Forgot PIN with another account's email reports the account switch", async () => {
  const { open, backend, perform, press, type } = await renderLockedApp();
  await perform(async () => {
    const browser = await open("browser");
    await browser.signUp(OTHER_EMAIL);
  });
  await press("Forgot PIN?");
  type("Email", OTHER_EMAIL);
  await press("Email me a code");
  type("8-digit code", backend.lastCode(OTHER_EMAIL));

  await press("Continue");

  expect(screen.getByText(/belongs to a different account/)).toBeOnTheScreen();
});
