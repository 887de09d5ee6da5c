import { MINUTE_MS } from "@domain/clock";
import { waitForCode } from "../../dev/server/inbox";
import { EMAIL, PIN } from "../support/fixtures";
import { test } from "./tour";

test("a new account and its empty screens", async ({ phone, stack, stop }) => {
  await phone.open();
  await phone.sees("Ready before");
  await stop(phone, "welcome");
  await phone.press("Create account");
  await stop(phone, "create-account");
  await phone.fill({ Country: "united" });
  await phone.press("Email me a code");
  await phone.sees("Choose your country.");
  await stop(phone, "create-account-errors");

  await phone.press("United States");
  await phone.fill({ Email: EMAIL, "Your name": "Ada Okafor" });
  await phone.press("Email me a code");
  await phone.isAt("Enter your code");
  await stop(phone, "code");
  await phone.fill({ "8-digit code": await waitForCode(stack.inbox, EMAIL, 0) });
  await phone.press("Continue");
  await phone.enterPin("1234", "Choose a PIN");
  await phone.sees("too easy to guess");
  await stop(phone, "pin-setup");
  await phone.choosePin(PIN, "Choose a PIN");

  await phone.sees("Add your first family member");
  await stop(phone, "home-empty");
  await phone.press("Locker");
  await stop(phone, "locker-empty");
  await phone.press("Passwords");
  await phone.sees("Add your first password");
  await stop(phone, "passwords-empty");
  await phone.press("Send Alert");
  await phone.sees("Location found");
  await stop(phone, "alert-no-contacts");
  await phone.press("Recent alerts and practice");
  await phone.sees("No alerts so far");
  await stop(phone, "alerts-empty");
});

test("the lock, a lockout and a reset", async ({ phone, family, stack, stop }) => {
  await phone.open("/sign-in");
  await phone.isAt("Sign in");
  await stop(phone, "sign-in");
  await phone.signIn();
  await phone.press("Lock");
  await phone.sees("3 contacts");
  for (const digit of "258") await phone.press(digit);
  await stop(phone, "unlock");

  for (let tries = 0; tries < 5; tries++) await phone.enterPin("1397");
  await phone.isAt("Locked for 5 minutes");
  await stop(phone, "lockout");
  stack.skip(6 * MINUTE_MS);
  await phone.comeBackAfter(6);
  for (let tries = 0; tries < 5; tries++) await phone.enterPin("1397");
  await phone.isAt("Sign in again");
  await stop(phone, "sign-in-again");

  await phone.press("Forgot PIN?");
  await stop(phone, "forgot-pin");
  await phone.signInByEmail();
  await phone.choosePin("8316");
  await phone.sees("Your PIN was reset");
  await stop(phone, "home-after-reset");
  await phone.press("Passwords");
  await phone.sees("Closed for now");
  await stop(phone, "passwords-held");
  await phone.visit(`/documents/${family.idOf("Debit card")}`, "8316");
  await phone.sees("Your PIN was reset");
  await stop(phone, "document-held");
  await phone.open();
  await phone.press("I didn’t reset it");
  await stop(phone, "undo-reset");
  await phone.set({ background: true });
  await stop(phone, "app-switcher");
});
