import { PIN } from "../support/fixtures";
import { protectedPdf } from "../support/files";
import { test } from "./tour";

test("the web account", async ({ web, family, stop }) => {
  const fileKeys = [await family.upload(await protectedPdf("open sesame"))];
  await family.save("documents", {
    memberId: family.idOf("Ada Okafor"),
    title: "Test results",
    category: "medical",
    fileKeys,
  });
  await web.open();
  await web.sees("Ready before");
  await stop(web, "web-welcome");
  await web.signIn();
  await stop(web, "web-home");
  await web.press("Mia");
  await web.seesPicture("Photo of Mia Okafor");
  await stop(web, "web-member");
  await web.press("Add document");
  await stop(web, "web-document-new");
  await web.press("Locker");
  await stop(web, "web-locker");
  await web.press("Debit card");
  await web.press("Show Number");
  await stop(web, "web-document");
  await web.press("Back");
  await web.press("Test results");
  await web.sees("This PDF has a password");
  await stop(web, "web-protected-pdf");
  await web.press("Lost phone");
  await web.sees("Ada's iPhone");
  await stop(web, "web-lost-phone");

  await web.press("Download ZIP");
  await stop(web, "web-export-pin");
  const heldBack = new Promise((resolve) => web.page.route("**/v1/export*", resolve, { times: 1 }));
  await web.enterPin(PIN, "Enter your PIN to export");
  await web.sees("Downloading");
  await stop(web, "web-export-running");
  await (await heldBack).abort();
  await web.sees("The download stopped");
  await stop(web, "web-export-failed");
  await web.press("Try again");
  await web.enterPin(PIN, "Enter your PIN to export");
  await web.sees("Your ZIP is ready");
  await stop(web, "web-export-done");

  await web.press("Settings");
  await stop(web, "web-settings");
  await web.press("Membership");
  await stop(web, "web-membership");
  await web.press("Lock");
  await stop(web, "web-unlock");
});

test("the assistant console", async ({ web, phone, family, stop }) => {
  await web.open("/console");
  await web.isAt("Assistant console");
  await stop(web, "console-sign-in");
  await web.signInAsStaff();
  await stop(web, "console-confirm");

  const { assistantId, code } = await family.call("assistant.code");
  await web.fill({ "Assistant ID": assistantId, "One-time code": code });
  await web.press("Open locker");
  await web.tick("Health insurance card");
  await web.tick("Dental plan");
  await web.choose("Fax");
  await web.fill({ "Fax number the caller states": "202 555 0147" });
  await web.tick("I read it back and the caller agreed");
  await web.press("Send fax");
  await web.sees("On this call");
  await stop(web, "console-call");
  await web.press("View Passport");
  await web.seesPicture("Passport");
  await stop(web, "console-view");

  await phone.signIn();
  await phone.press("Call Assistant");
  await phone.sees("Locker opened");
  await stop(phone, "assistant-actions");

  const { items } = await family.call("sessions.list");
  await family.call("sessions.delete", { params: { id: items.find(({ current }) => !current).id } });
  await phone.comeBackAfter(0);
  await phone.sees("This phone was signed out");
  await stop(phone, "signed-out-remotely");
});
