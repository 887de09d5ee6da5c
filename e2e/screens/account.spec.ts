import { PIN } from "../support/fixtures";
import { test } from "./tour";

test("passwords and the assistant", async ({ phone, family: _, stop }) => {
  await phone.signIn();
  await phone.press("Call Assistant");
  await phone.sees("None yet");
  await stop(phone, "assistant");
  await phone.press("Back");
  await phone.press("Passwords");
  await phone.sees("School portal");
  await stop(phone, "passwords");
  await phone.press("School portal");
  await phone.press("Show Username");
  await phone.press("Copy Password");
  await stop(phone, "password");
  await phone.press("Edit password");
  await phone.isAt("Edit password");
  await stop(phone, "password-edit");
});

test("settings", async ({ phone, family: _, stop }) => {
  await phone.signIn();
  await phone.press("Settings");
  await stop(phone, "settings");
  const pages = [
    ["Change PIN", "Enter your current PIN", "change-pin", "Back"],
    ["Lock after", "How long Kinflare", "lock-after", "Cancel"],
    ["Backup address", "Send a code to it", "backup-address", "Back"],
    ["Devices", "Ada's iPhone", "devices", "Back"],
    ["Export", "Family emergency sheet", "export", "Back"],
    ["Your details", "Alerts say who", "your-details", "Close"],
    ["Sign out", "Sign out?", "sign-out", "Cancel"],
    ["Delete account", "erased for good", "delete-account", "Delete my account"],
  ];
  for (const [row, words, name, next] of pages) {
    await phone.press(row);
    await phone.sees(words);
    await stop(phone, name);
    await phone.press(next);
  }
  await phone.enterPin(PIN, "Enter your PIN to delete");
  await phone.sees("Your account will be erased");
  await stop(phone, "deletion-pending");
});

test("membership", async ({ phone, family: _, stop }) => {
  await phone.signIn();
  await phone.press("Free trial");
  await stop(phone, "membership-trial");
  const statuses = {
    active: "Renews on",
    past_due: "Payment overdue",
    canceled: "Cancelled",
    expired: "Membership ended",
  };
  for (const [status, words] of Object.entries(statuses)) {
    await phone.setMembership(status);
    await phone.sees(words);
    await stop(phone, `membership-${status}`);
  }
  await phone.press("Back");
  await phone.press("Add member");
  await stop(phone, "membership-prompt");
});
