import { PDFDocument } from "@cantoo/pdf-lib";
import { unzipSync } from "fflate";
import { mkdir, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { pathToFileURL } from "node:url";
import { picture } from "./support/files";
import { expect, PIN, test } from "./support/fixtures";

const NAME = `<script>alert(1)</script> 李明 😀`;
const TITLE = `../../"护照" & 'visa'`;

/** The page that the browser was about to print, opened in a tab of its own. */
async function printedPage({ page }, start) {
  await page.evaluate(() => {
    window.printed = new Promise((resolve) =>
      document.addEventListener(
        "load",
        ({ target }) => target.contentWindow?.addEventListener("beforeprint", () => resolve(target.srcdoc)),
        true,
      ),
    );
  });
  await start();
  const sheet = await page.context().newPage();
  await sheet.setContent(await page.evaluate(() => window.printed));
  return sheet;
}

async function exportZip(user) {
  await user.press("Download ZIP");
  const { bytes } = await user.download(() => user.enterPin(PIN, "Enter your PIN to export"));
  await user.press("Done");
  return unzipSync(bytes);
}

test("awkward names stay text, and make distinct, safe file names", async ({ web, account }) => {
  const jpeg = await picture(320, 200).jpeg().toBuffer();
  const { id: memberId } = await account.save("members", {
    kind: "person",
    name: NAME,
    photoKey: await account.upload(jpeg),
  });
  for (let copies = 0; copies < 2; copies++) {
    await account.save("documents", {
      memberId,
      title: TITLE,
      category: "id",
      fileKeys: [await account.upload(jpeg)],
    });
  }
  await web.signIn();
  await web.press(NAME);
  await web.isAt(NAME);
  await expect(web.text(TITLE)).toHaveCount(2);

  const folder = "script alert(1) script 李明";
  const names = [`${folder} - 护照 & 'visa' - front.jpg`, `${folder} - 护照 & 'visa' (2) - front.jpg`];
  for (const [index, name] of names.entries()) {
    expect(
      (
        await web.download(() =>
          web
            .control("button", /^Download/)
            .nth(index)
            .click(),
        )
      ).name,
    ).toBe(name);
  }

  const sheet = await printedPage(web, () => web.press("Print emergency sheet"));
  await expect(sheet.getByRole("heading", { level: 1 })).toHaveText(NAME);
  await expect(sheet.locator("script")).toHaveCount(0);

  await web.press("Lost phone");
  const zip = await exportZip(web);
  expect(Object.keys(zip).sort()).toEqual(
    [
      "family.json",
      "index.html",
      `${folder}/Photo.jpg`,
      ...names.map((name) => `${folder}/ID/${name}`),
    ].sort(),
  );

  for (const [path, bytes] of Object.entries(zip)) {
    await mkdir(dirname(test.info().outputPath(path)), { recursive: true });
    await writeFile(test.info().outputPath(path), bytes);
  }
  await sheet.context().setOffline(true);
  await sheet.goto(pathToFileURL(test.info().outputPath("index.html")).href);
  await expect(sheet.getByRole("heading", { name: NAME })).toBeVisible();
  await expect(sheet.getByAltText(`Photo of ${NAME}`)).toHaveJSProperty("naturalWidth", 320);
  await sheet.locator("a[href$='.jpg']").last().click();
  await expect(sheet.locator("img")).toHaveJSProperty("naturalWidth", 320);
});

test("the family's sheet prints one page a member, health first", async ({ web, family: _ }) => {
  await web.signIn();
  await web.press("Lost phone");
  const sheet = await printedPage(web, () => web.press("Print or save as PDF"));
  await expect(sheet.locator("section", { hasText: "Mia Okafor" })).toContainText(
    /Peanuts.*Asthma.*O positive.*NH-2204-118.*\+1 202 555 0112/s,
  );
  await expect(sheet.getByAltText("Photo of Mia Okafor")).not.toHaveJSProperty("naturalWidth", 0);
  const pdf = await sheet.pdf({ path: test.info().outputPath("sheet.pdf") });
  expect((await PDFDocument.load(pdf)).getPageCount()).toBe(3);
});

test("the ZIP holds secrets only when they are ticked", async ({ phone, family: _ }) => {
  const secretsIn = (zip) => {
    const contents =
      Object.keys(zip).join() + Buffer.from(zip["family.json"]) + Buffer.from(zip["index.html"]);
    return ["Debit card - front.jpg", "X04821973", "Pencil-Orbit-2290"].map((secret) =>
      contents.includes(secret),
    );
  };
  await phone.signIn();
  await phone.visit("/export");
  expect(secretsIn(await exportZip(phone))).toEqual([false, false, false]);
  await phone.tick("Include passwords");
  expect(secretsIn(await exportZip(phone))).toEqual([true, true, true]);
});
