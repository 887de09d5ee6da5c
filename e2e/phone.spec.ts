import sharp from "sharp";
import { waitForCode } from "../dev/server/inbox";
import { picture } from "./support/files";
import { EMAIL, expect, PIN, test } from "./support/fixtures";
import { phoneStorage } from "./support/storage";

test("from no account to a delivered alert, typed as people type", async ({ phone, stack }) => {
  await phone.set({ location: "undetermined" });
  await phone.open();
  await phone.press("Create account");
  await phone.fill({ Email: " Ada@Example.ORG ", "Your name": "Ada Okafor" });
  await phone.press("Email me a code");
  await phone.fill({ "8-digit code": (await waitForCode(stack.inbox, EMAIL, 0)).replace(/\d{4}/, "$& ") });
  await phone.press("Continue");
  await phone.enterPin("0482", "Choose a PIN");
  await phone.enterPin("0483", "Enter it again");
  await phone.sees("Those two PINs were different");
  await phone.choosePin("0482", "Choose a PIN");

  await phone.press("Add member");
  await phone.fill({ Name: "Mia Okafor", "Date of birth": "2015-03-09", "Weight (kg)": "18,5" });
  await phone.press("Take photo");
  await phone.press("Take picture");
  await phone.press("Add allergy");
  await phone.fill({ "Allergic to": "Peanuts" });
  await expect(phone.button("Remove photo")).toBeVisible();
  await phone.press("Save");
  await phone.sees("18.5 kg");

  await phone.tab("Contacts");
  await phone.press("Add contact");
  await phone.press("Pick from my contacts");
  await phone.press(/Aunt Rosa/);
  await phone.sees("Will be saved as +1 202 555 0143");
  await phone.press("Save");
  await phone.press("Allow location");
  await phone.press("Allow");
  await phone.press("Add contact");
  await phone.fill({ Name: "Ruth", Email: "Ruth Okafor <ruth@example.org>" });
  await phone.press("Save");
  await phone.sees("ruth@example.org");

  await phone.visit("/", "482");
  await phone.sees("A PIN has 4 to 6 digits");
  await phone.enterPin("0482");
  await phone.press("Send Alert");
  await phone.fill({ Message: "Mia’s fallen near the café 🚑" });
  await phone.press("Send to 2 contacts");
  await phone.sees("Delivered");
  await stack.inbox.waitFor({
    kind: "sms",
    to: "+12025550143",
    text: "Mia’s fallen near the café 🚑 https://www.google.com/maps",
  });
  await stack.inbox.waitFor({ kind: "email", to: "ruth@example.org", text: "google.com/maps" });

  await phone.press("Send my location again");
  await stack.inbox.waitFor({ kind: "sms", text: "google.com/maps" }, 2);
  await phone.press("Tell them I’m safe");
  await phone.press("Yes, tell them");
  await stack.inbox.waitFor({ kind: "sms", text: "I am safe now" });
  await phone.press("Call Aunt Rosa");
  await expect(phone.control("dialog", "Dialler")).toContainText("+12025550143");
});

test("holding the button sends from a lockout, and shows nothing private", async ({
  phone,
  family: _,
  stack,
}) => {
  await phone.signIn();
  await phone.press("Mia Okafor");
  await phone.comeBackAfter(1);
  await phone.sees("Peanuts");
  await phone.comeBackAfter(2);
  for (let tries = 0; tries < 5; tries++) await phone.enterPin("1397");
  await phone.isAt("Locked for 5 minutes");
  await phone.holdToSend();
  await phone.sees("4 of 4 messages went out");
  expect(stack.inbox.find({ text: "google.com/maps" })).toHaveLength(4);
  expect(await phone.page.locator("body").innerHTML()).not.toMatch(/Okafor|Peanuts|Grace|555\W?01\d\d|blob:/);
});

test("three minutes in the camera keep the draft and both sides", async ({ phone, family }) => {
  await phone.signIn();
  await phone.press("Locker");
  await phone.press("Add document");
  await phone.press("Mia Okafor");
  await phone.fill({ Title: "Library card", Number: "LC 0042" });
  await phone.photograph("Front");
  await phone.sees("Added");
  await phone.press("Camera");
  await phone.set({ minutesAhead: 3 });
  await phone.press("Take picture");

  await phone.enterPin(PIN);
  await expect(phone.text("Added")).toHaveCount(2);
  await phone.press("Save");
  await phone.sees("Choose a category.");
  await phone.choose("Membership");
  await phone.press("Save");
  await expect
    .poll(async () => (await family.call("family.get")).documents.at(-1))
    .toMatchObject({
      title: "Library card",
      hasNumber: true,
      fileKeys: [expect.any(String), expect.any(String)],
    });
});

test("with no signal the family opens, and edits wait through a restart", async ({ phone, family }) => {
  const mia = family.idOf("Mia Okafor");
  await phone.signIn();
  await phone.press("Locker");
  await expect(phone.text("On this phone")).toHaveCount(7);

  await phone.set({ airplane: true });
  await phone.visit(`/documents/${family.idOf("Passport")}`);
  await phone.seesPicture("Front of Passport");
  await phone.sees("Needs a connection");
  await phone.press("Edit document");
  await phone.press("Remove the back");
  await phone.photograph("Back");
  await phone.sees("Added");
  await phone.press("Save");
  await phone.sees("Pending upload");

  await phone.visit(`/members/${mia}/edit`);
  await phone.fill({ "Height (cm)": "148" });
  await phone.press("Save");
  await phone.sees("148 cm");
  await family.save("healthItems", { memberId: mia, type: "allergy", text: "Sesame" });
  await phone.tab("Locker");
  await phone.press(/^Passport.*Pending upload/);
  await phone.tab("Back");
  expect((await phone.seesPicture("Back of Passport")).width).toBe(2000);

  await phone.set({ airplane: false });
  await phone.sees("on this phone");
  await phone.press("Show Number");
  await phone.sees("X04821973");
  await phone.press("Back");
  await phone.tab("Health");
  await phone.sees("Sesame");
  await expect
    .poll(() => family.call("members.get", { params: { id: mia } }))
    .toMatchObject({ heightCm: 148 });
});

test("a picked file is judged by its content", async ({ phone, family }) => {
  const file = (name, buffer) => ({ name, mimeType: "image/jpeg", buffer });
  await phone.signIn();
  await phone.visit(`/members/${family.idOf("Biscuit")}/documents/new`);
  await phone.fill({ Title: "Microchip" });
  await phone.choose("Other");

  await phone.pickFile("Files", file("notes.jpg", Buffer.from("only words")));
  await phone.sees("Choose a JPEG, PNG or PDF");
  await phone.pickFile(
    "Files",
    file("SCAN.PDF", Buffer.concat([Buffer.from("%PDF-1.7\n"), Buffer.alloc(15_000_000)])),
  );
  await phone.sees("15 MB");

  const sideways = picture(600, 400)
    .withExif({ IFD3: { GPSLatitudeRef: "N" } })
    .withMetadata({ orientation: 6 });
  await phone.pickFile("Files", file("front.jpg", await sideways.jpeg().toBuffer()));
  await phone.sees("Added");
  await phone.pickFile("Files", file("really a PNG.jpg", await picture(3000, 1500).png().toBuffer()));
  await expect(phone.text("Added")).toHaveCount(2);
  await phone.press("Save");

  const saved = async () =>
    (await family.call("family.get")).documents.find(({ title }) => title === "Microchip");
  await expect.poll(saved).toBeTruthy();
  const stored = await Promise.all(
    (await saved()).fileKeys.map(async (key) =>
      sharp(await family.download("files.get", { params: { key } })).metadata(),
    ),
  );
  expect(stored.map(({ format, width, height, exif }) => [format, width, height, exif])).toEqual([
    ["jpeg", 400, 600, undefined],
    ["jpeg", 2000, 1000, undefined],
  ]);
});

test("deleting a document, a contact and a member, then signing out", async ({ phone, family }) => {
  async function remove(label) {
    await phone.press(label);
    await phone.press("Delete");
  }
  await phone.signIn();
  await phone.press("Ada Okafor");
  await phone.tab("Locker");
  await phone.press("Driving licence");
  await phone.press("Edit document");
  await remove("Delete document");
  await phone.tab("Contacts");
  await phone.press("Grace Lin");
  await remove("Delete contact");
  await phone.press("Back");
  await phone.press("Mia Okafor");
  await phone.press("Edit profile");
  await remove("Delete member");
  await phone.sees("Your location to 1 contact");

  await expect
    .poll(() => family.call("family.get"))
    .toMatchObject({
      members: [{ name: "Ada Okafor" }, { name: "Biscuit" }],
      contacts: [{ name: "Sam Okafor" }],
      documents: [
        { title: "Health insurance card" },
        { title: "Debit card" },
        { title: "Rabies certificate" },
      ],
    });

  await phone.press("Settings");
  await phone.press("Sign out");
  await phone.press("Sign out");
  await phone.sees("Ready before");
  await expect.poll(() => phoneStorage(phone.page)).toEqual([]);
});

test("repeated taps at the Send button's position never send the all-clear", async ({
  phone,
  family,
  stack,
}) => {
  await phone.signIn();
  await phone.press("Send Alert");
  const sendButton = phone.button(/^Send to/);
  await sendButton.click({ trial: true });
  const { x, y, width, height } = await sendButton.boundingBox();
  const tapLowerEdge = () => phone.page.mouse.click(x + width / 2, y + height - 8);

  await tapLowerEdge();
  await stack.inbox.waitFor({ kind: "sms", text: "I need help" });
  await phone.button("Tell them I’m safe").click({ trial: true });
  await tapLowerEdge();
  await phone.sees("Are you safe?");
  await tapLowerEdge();

  await expect(phone.page.getByRole("dialog")).toBeHidden();
  expect((await family.call("alerts.list")).items).toMatchObject([{ kind: "help" }]);
});
