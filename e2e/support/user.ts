import { expect, type Page } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { waitForCode } from "../../dev/server/inbox";
import { SAMPLE_LOGINS } from "../../dev/server/sampleFamily";

export const { email: EMAIL, pin: PIN, staffEmail: STAFF_EMAIL } = SAMPLE_LOGINS;

/** A control's whole name, or the part before a comma: rows go on with their details. */
const named = (name) =>
  typeof name === "string" ? new RegExp(`^${name.replace(/[$()*+./?[\\\]^{|}]/g, "\\$&")}(,|$)`) : name;

/** What a person does with the app, by what they see and hear. */
export function actAs(page: Page, url, inbox) {
  const control = (role, name) => page.getByRole(role, { name: named(name) });
  const button = (name) => control("button", name).first();
  const field = (label) => page.getByRole("textbox", { name: label, exact: true }).last();
  const text = (words) => page.getByText(words).filter({ visible: true });

  const user = {
    ...{ page, control, button, field, text },
    open: (path = "/") => page.goto(url + path),
    press: (name) => button(name).click(),
    tab: (name) => control("tab", name).click(),
    choose: (name) => control("radio", name).click(),
    tick: (name) => control("checkbox", name).first().click(),
    sees: (words) => expect(text(words).first()).toBeVisible(),
    isAt: (title) => expect(page.getByRole("heading", { level: 1, name: title, exact: true })).toBeVisible(),

    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },

    async enterPin(pin, title = "Enter your PIN") {
      await user.isAt(title);
      await expect(page.locator("[aria-busy=true]")).toHaveCount(0);
      await page.keyboard.type(pin);
      await page.keyboard.press("Enter");
    },

    async choosePin(pin, title = "Choose a new PIN") {
      await user.enterPin(pin, title);
      await user.enterPin(pin, "Enter it again");
    },

    /** Presses the button that sends a code, and types in the one that arrives. */
    async answerCode(sendLabel, to) {
      const since = inbox.messages.length;
      await user.press(sendLabel);
      await user.fill({ "8-digit code": await waitForCode(inbox, to, since) });
      await user.press("Continue");
    },

    async signInByEmail(email = EMAIL) {
      await user.fill({ Email: email });
      await user.answerCode("Email me a code", email);
    },

    async signIn(pin = PIN) {
      await user.open("/sign-in");
      await user.signInByEmail();
      await user.enterPin(pin);
      await user.isAt("Your family");
    },

    async signInAsStaff() {
      await user.open("/console");
      await user.signInByEmail(STAFF_EMAIL);
      await user.isAt("Confirm the caller");
    },

    /** Opens an address afresh, which asks for the PIN. */
    async visit(path, pin = PIN) {
      await user.open(path);
      await user.enterPin(pin);
    },

    async photograph(side) {
      await control("group", side).getByRole("button", { name: "Camera" }).click();
      await user.press("Take picture");
    },

    async pickFile(buttonName, file) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), user.press(buttonName)]);
      await chooser.setFiles(file);
    },

    async download(start) {
      const [download] = await Promise.all([page.waitForEvent("download"), start()]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },

    /** Keeps a finger on the button until the screen has moved on. */
    async holdToSend() {
      await button("Hold to send alert").hover();
      await page.mouse.down();
      await expect(button("Close")).toBeVisible();
      await page.mouse.up();
    },

    /** Waits until the picture with this label has really been decoded, and gives its size. */
    async seesPicture(label) {
      const picture = page.getByAltText(label, { exact: true });
      await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
      return picture.evaluate((image) => ({ width: image.naturalWidth, height: image.naturalHeight }));
    },
  };
  return user;
}
