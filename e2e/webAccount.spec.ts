import { MINUTE_MS } from "@domain/clock";
import { waitForCode } from "../dev/server/inbox";
import { protectedPdf } from "./support/files";
import { EMAIL, expect, PIN, test } from "./support/fixtures";
import { browserStores, EMPTY_STORES, phoneStorage } from "./support/storage";

const BACKUP = "+12025550112";

test("the lost-phone story, by keyboard alone, leaves nothing behind", async ({
  phone,
  web,
  family: _,
  stack,
}) => {
  await phone.signIn();
  await phone.visit("/settings/backup");
  await phone.fill({ "Email address or mobile number": "202.555.0112" });
  await phone.answerCode("Send a code to it", BACKUP);
  await phone.sees("Confirmed");
  expect((await phoneStorage(phone.page)).length).toBeGreaterThan(5);

  const { keyboard } = web.page;
  const addresses = [];
  web.page.on("request", (request) => addresses.push(request.url()));
  async function pressByKeyboard(name) {
    const target = web.button(name);
    for (
      let presses = 0;
      !(await target.evaluate((button) => button === document.activeElement));
      presses++
    ) {
      expect(presses, `Tab never reaches ${name}`).toBeLessThan(60);
      await keyboard.press("Tab");
    }
    await keyboard.press("Enter");
  }

  await web.open();
  await pressByKeyboard("Sign in");
  await expect(web.field("Email")).toBeFocused();
  await keyboard.type(EMAIL);
  const since = stack.inbox.messages.length;
  await pressByKeyboard("Send it to my backup address");
  await expect(web.field("8-digit code")).toBeFocused();
  await keyboard.type(`${await waitForCode(stack.inbox, BACKUP, since)}\n`);
  await web.enterPin(PIN);

  const card = await web.download(() => pressByKeyboard("Download Health insurance card, Mia · Insurance"));
  expect(card.name).toBe("Mia Okafor - Health insurance card - front.jpg");
  const { session, ...otherStores } = await browserStores(web.page);
  expect(Object.keys(session)).toEqual(["kinflare.token"]);
  expect({ ...otherStores, session: {} }).toEqual(EMPTY_STORES);

  await pressByKeyboard("Lost phone");
  await pressByKeyboard("Sign out Preview phone");
  await pressByKeyboard("Sign it out");
  await web.sees("Preview phone is signed out");
  await pressByKeyboard("Sign out");
  await web.sees("Ready before");
  await expect.poll(() => browserStores(web.page)).toEqual(EMPTY_STORES);
  expect(addresses.join()).not.toContain(session["kinflare.token"]);

  await web.page.goBack();
  expect(await web.page.content()).not.toMatch(/Okafor|Mia/);
  await stack.inbox.waitFor({ to: EMAIL, since, text: /backup address/i });

  await phone.comeBackAfter(0);
  await phone.sees("This phone was signed out");
  await expect.poll(() => phoneStorage(phone.page)).toEqual([]);
});

test("an address survives sign-in and a reload, with the PIN first", async ({ web, family }) => {
  const address = `/documents/${family.idOf("Allergy action plan")}`;
  await web.open(address);
  await web.press("Sign in");
  await web.signInByEmail();
  await web.enterPin(PIN);
  await web.sees("Page 1 of 3");

  await web.page.reload();
  await web.enterPin(PIN);
  await web.sees("Page 1 of 3");
  await web.press("Zoom in");
  await web.sees("150%");
  expect(new URL(web.page.url()).pathname).toBe(address);
  await expect(web.page).toHaveTitle("Document · Kinflare");
});

test("five idle minutes lock the page and drop its pictures, but keep a draft", async ({
  web,
  family: _,
}) => {
  await web.page.clock.install();
  await web.signIn();
  await web.press("Mia");
  await web.seesPicture("Photo of Mia Okafor");
  const pictures = await web.page.evaluate(() => [...document.images].map(({ src }) => src));
  await web.press("Edit profile");
  await web.fill({ Insurer: "Half-typed Mutu" });

  await web.page.clock.fastForward(4 * MINUTE_MS);
  await web.isAt("Edit profile");
  await web.page.clock.fastForward(MINUTE_MS);
  await web.isAt("Enter your PIN");
  expect(await web.page.locator("body").innerHTML()).not.toMatch(/Okafor|Half-typed|blob:/);
  const reads = await web.page.evaluate(
    async (urls) => (await Promise.allSettled(urls.map((url) => fetch(url)))).map(({ status }) => status),
    pictures,
  );
  expect(new Set(reads)).toEqual(new Set(["rejected"]));

  await web.enterPin(PIN);
  await expect(web.field("Insurer")).toHaveValue("Half-typed Mutu");
});

test("Back and Escape work, and neither loses what was typed", async ({ web, family: _ }) => {
  await web.signIn();
  await web.press("Locker");
  await web.press("Mia");
  await web.press("Add contact");
  await web.fill({ Name: "Dr Nair" });
  await web.press("Close");
  await web.sees("Discard your changes?");
  await web.page.keyboard.press("Escape");
  await expect(web.button("Close")).toBeFocused();

  await web.page.goBack();
  await web.sees("Not saved yet");
  await web.press("Add contact");
  await expect(web.field("Name")).toHaveValue("Dr Nair");
  await web.press("Close");
  await web.press("Discard");
  await web.isAt("Mia Okafor");
  await web.page.goBack();
  await web.isAt("Locker");
  await web.page.goBack();
  await web.isAt("Your family");
});

test("a protected PDF asks for its password", async ({ web, family }) => {
  const pdf = await protectedPdf("open sesame");
  await web.signIn();
  await web.visit(`/members/${family.idOf("Ada Okafor")}/documents/new`);
  await web.pickFile("Choose a file", { name: "SCAN.PDF", mimeType: "", buffer: pdf });
  await web.sees("Added");
  await web.fill({ Title: "Test results" });
  await web.choose("Medical");
  await web.press("Save");
  await web.press("Test results");

  await web.fill({ "PDF password": "wrong" });
  await web.press("Open");
  await web.sees("That password did not open it.");
  await web.fill({ "PDF password": "open sesame" });
  await web.press("Open");
  await web.sees("Page 1 of 1");
  expect((await web.download(() => web.press("Download"))).bytes.equals(pdf)).toBe(true);
});

test("passwords are added, found, changed and deleted, and only web links open", async ({ web, family }) => {
  await web.signIn();
  await web.press("Passwords");
  await web.press("Add password");
  await web.fill({ Service: "Crèche", Password: " two  spaces ", Website: "javascript:alert(1)" });
  await web.press("Save");
  await web.page.getByRole("searchbox").fill("creche");
  await expect(web.button("School portal")).toHaveCount(0);
  await web.press("Crèche");
  await web.sees("javascript:alert(1)");
  await expect(web.button("Open the website")).toHaveCount(0);

  await web.press("Edit password");
  await web.fill({ Website: "creche.example.org" });
  await web.press("Save");
  await expect(web.button("Open the website")).toBeVisible();
  const { id } = (await family.call("passwords.list")).items.find(({ service }) => service === "Crèche");
  expect(await family.call("passwords.get", { params: { id } })).toMatchObject({ secret: " two  spaces " });

  await web.press("Edit password");
  await web.press("Delete password");
  await web.press("Delete");
  await web.sees("7 saved");
});

test("a PIN changed on the web locks the phone, and a thief's reset is undone", async ({
  phone,
  web,
  family: _,
}) => {
  await phone.signIn();
  await web.signIn();
  await web.visit("/settings/pin");
  await web.enterPin(PIN, "Enter your current PIN");
  await web.choosePin("7391");
  await web.sees("Your PIN is changed");
  await phone.comeBackAfter(0);
  await phone.sees("changed on another device");

  await phone.press("Forgot PIN?");
  await phone.signInByEmail();
  await phone.choosePin("6620");
  await phone.press("Passwords");
  await phone.press("Riverside Bank");
  await phone.isAt("Password");
  await phone.sees("stay closed until tomorrow");

  await web.page.reload();
  await web.press("I didn’t reset it");
  await web.enterPin("7391", "Enter your earlier PIN");
  await web.press("Passwords");
  await web.press("Riverside Bank");
  await web.sees("••••");
  await phone.comeBackAfter(0);
  await phone.sees("This phone was signed out");
});

test("a browser sends an alert with its own location", async ({ web, family: _, stack }) => {
  const context = web.page.context();
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 47.71234, longitude: 9.01234, accuracy: 30 });
  await web.signIn();
  await web.press("Send Alert");
  await web.sees("Within 30 m");
  await web.choose("Text");
  await web.tick("Grace Lin");
  await web.press("Send to 1 contact");
  await web.isAt("Sent");
  expect(stack.inbox.find({ text: "query=47.71234,9.01234" })).toMatchObject([
    { kind: "sms", to: "+12025550112" },
  ]);
});

test("the sign-in page loads at most 400 kB of JavaScript, precompressed and cached", async ({ web }) => {
  const scripts = [];
  web.page.on(
    "response",
    (response) => response.request().resourceType() === "script" && scripts.push(response.headers()),
  );
  await web.open();
  await web.press("Sign in");
  await web.isAt("Sign in");

  expect(scripts.length).toBeGreaterThan(0);
  for (const headers of scripts)
    expect(headers).toMatchObject({
      "content-encoding": "br",
      "cache-control": expect.stringContaining("immutable"),
    });
  expect(scripts.reduce((sum, headers) => sum + Number(headers["content-length"]), 0)).toBeLessThanOrEqual(
    400_000,
  );
});
