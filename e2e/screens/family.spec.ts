import { test } from "./tour";

const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre";

test("profiles and contacts", async ({ phone, family: _, stop }) => {
  await phone.signIn();
  await stop(phone, "home");
  await phone.press("Add member");
  await stop(phone, "member-new");
  await phone.fill({ "Weight (kg)": "heavy" });
  await phone.press("Save");
  await phone.sees("Enter a name.");
  await stop(phone, "member-errors");
  await phone.press("Close");
  await stop(phone, "discard-dialog");
  await phone.press("Discard");

  await phone.press("Mia Okafor");
  await stop(phone, "member-health");
  await phone.tab("Profile");
  await phone.seesPicture("Photo of Mia Okafor");
  await stop(phone, "member-profile");
  await phone.press("Responder view");
  await stop(phone, "responder");
  await phone.press("Close");
  await phone.press("Edit profile");
  await stop(phone, "member-edit");
  await phone.field("Allergic to").scrollIntoViewIfNeeded();
  await stop(phone, "member-edit-health");
  await phone.press("Delete member");
  await stop(phone, "member-delete");
  await phone.press("Cancel");
  await phone.press("Close");

  await phone.tab("Contacts");
  await stop(phone, "member-contacts");
  await phone.press("Sam Okafor");
  await stop(phone, "contact-edit");
  await phone.press("Close");
  await phone.set({ contacts: "denied" });
  await phone.press("Add contact");
  await phone.press("Pick from my contacts");
  await phone.sees("Contacts are not allowed");
  await stop(phone, "contact-new");
});

test("the locker", async ({ phone, family: _, stop }) => {
  await phone.signIn();
  await phone.press("Mia Okafor");
  await phone.tab("Locker");
  await phone.sees("On this phone");
  await stop(phone, "member-locker");
  await phone.press("Passport");
  await phone.seesPicture("Front of Passport");
  await stop(phone, "document");
  await phone.press("Edit document");
  await stop(phone, "document-edit");
  await phone.press("Close");
  await phone.press("Back");
  await phone.press("Allergy action plan");
  await phone.sees("Page 1 of");
  await stop(phone, "document-pdf");
  await phone.press("Back");

  await phone.set({ airplane: true });
  await phone.press("Add document");
  await stop(phone, "document-new");
  await phone.photograph("Front");
  await phone.sees("Added");
  await phone.set({ camera: "denied" });
  await phone.press("Camera");
  await phone.sees("The camera is not allowed");
  await stop(phone, "document-camera-refused");
  await phone.fill({ Title: "School ID" });
  await phone.choose("ID");
  await phone.press("Save");
  await phone.press("Back");
  await phone.press("Locker");
  await phone.sees("Pending upload");
  await stop(phone, "locker-offline");
  await phone.page.getByRole("searchbox").fill("visa");
  await stop(phone, "locker-no-match");
});

test("a very long name, a full family and a refused edit", async ({ phone, family, stop }) => {
  const { id } = await family.save("members", {
    kind: "person",
    name: LONG_NAME,
    dateOfBirth: "1948-09-30",
    sortOrder: 3,
  });
  await family.save("contacts", { memberId: id, name: LONG_NAME, phone: "+12025550177", alertDefault: true });
  await phone.signIn();
  await phone.press(LONG_NAME);
  await stop(phone, "long-name");
  await phone.press("Responder view");
  await stop(phone, "long-name-responder");
  await phone.press("Close");
  await phone.press("Back");

  await phone.set({ airplane: true });
  await phone.press("Add member");
  await phone.fill({ Name: "Theo Okafor" });
  await phone.press("Save");
  await phone.tab("Contacts");
  await stop(phone, "member-contacts-empty");
  await phone.press("Back");
  await family.save("members", { kind: "person", name: "Sam Okafor", sortOrder: 4 });
  await phone.set({ airplane: false });
  await phone.sees("Not saved");
  await stop(phone, "home-full");
  await phone.press("Not saved");
  await stop(phone, "not-saved");
  await phone.visit("/members/new");
  await phone.sees("Your family is full");
  await stop(phone, "family-full");
  await phone.visit("/members/gone");
  await phone.isAt("Not found");
  await stop(phone, "not-found");
});
