import { PIN } from "../support/fixtures";
import { test } from "./tour";

test("sending an alert", async ({ phone, family: _, stack, stop }) => {
  stack.mail.refusals.set("sam@example.org", 550);
  await phone.signIn();
  await phone.press("Send Alert");
  await phone.sees("Location found");
  await stop(phone, "alert");
  await phone.press("Send to 3 contacts");
  await phone.sees("Delivered");
  await stop(phone, "alert-partly-sent");
  await phone.press("Close");
  await phone.press("Recent alerts and practice");
  await phone.sees("Partly sent");
  await stop(phone, "alerts");
  await phone.press("Try a practice alert");
  await stop(phone, "alert-practice");

  stack.mail.refusals.clear();
  await phone.set({ fix: "old" });
  await phone.visit("/alert");
  await phone.sees("Approximate location");
  await stop(phone, "alert-old-fix");
  await phone.set({ location: "denied" });
  await phone.visit("/alert");
  await phone.sees("Location is not allowed");
  await stop(phone, "alert-no-permission");
  stack.sms.receipts.set("+12025550165", "UNDELIV");
  await phone.press("Send to 3 contacts");
  await phone.sees("1 text has not gone out");
  await stop(phone, "alert-text-failed");
});

test("the all-clear confirmation", async ({ phone, family: _, stop }) => {
  await phone.signIn();
  await phone.press("Send Alert");
  await phone.press(/^Send to/);
  await phone.press("Tell them I’m safe");
  await stop(phone, "alert-safe-dialog");
});

test("an alert from the lock, and one with no signal", async ({ phone, family: _, stop }) => {
  await phone.signIn();
  await phone.press("Lock");
  await phone.press("Hold to send alert");
  await stop(phone, "alert-confirm");
  await phone.press("Send alert");
  await phone.isAt("Sent");
  await stop(phone, "alert-locked-sent");

  await phone.set({ airplane: true, fix: "silent" });
  await phone.visit("/alert");
  await phone.press("Send to 3 contacts");
  await phone.isAt("Finding you");
  await stop(phone, "alert-locating");
  await phone.comeBackAfter(0);
  await phone.isAt("Alert queued");
  await stop(phone, "alert-queued");
  await phone.open();
  await phone.sees("An alert is queued");
  await stop(phone, "unlock-alert-queued");
  await phone.enterPin(PIN);
  await phone.sees("No connection");
  await stop(phone, "home-offline");
  await phone.press("Passwords");
  await phone.sees("Passwords need a connection");
  await stop(phone, "passwords-offline");
  await phone.comeBackAfter(25 * 60);
  await phone.press("An alert was not sent");
  await stop(phone, "alert-failed");
});

test("a screen that has crashed still sends the alert", async ({ phone, family: _, stack, stop }) => {
  await phone.signIn();
  // Searching is the first thing to need it, so the Locker tab fails as it renders.
  await phone.page.evaluate(() => {
    const normalize = String.prototype.normalize;
    Object.assign(String.prototype, {
      normalize(form) {
        if (form === "NFKD") throw new Error("a fault in a screen");
        return normalize.call(this, form);
      },
    });
  });
  await phone.press("Locker");
  await phone.isAt("Something went wrong");
  await stop(phone, "crash");
  await phone.holdToSend();
  await stack.inbox.waitFor({ kind: "sms", text: "I need help" });
  phone.faults.length = 0;
});
