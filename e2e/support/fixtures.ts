import { systemClock } from "@domain/clock";
import { test as base, expect } from "@playwright/test";
import { phoneRemote } from "../../dev/preview/remote";
import { serveDevApp } from "../../dev/preview/serve";
import { signUp } from "../../dev/server/apiClient";
import { seedSampleFamily } from "../../dev/server/sampleFamily";
import { startThrowawayStack } from "../../dev/server/stack";
import { DEV_BUNDLE, PRODUCTION_BUNDLE } from "./exportBundles";
import { actAs, EMAIL, PIN } from "./user";

// Chromium logs every refused or failed request, and many journeys cause those on purpose.
const EXPECTED_NOISE = /Failed to load resource/;

/** A page in a browser context of its own. An uncaught error or a breach of the CSP fails the test. */
async function withPage(browser, options, run) {
  const context = await browser.newContext({
    permissions: ["clipboard-read", "clipboard-write"],
    ...options,
  });
  const page = await context.newPage();
  const faults = [];
  page.on("pageerror", (error) => faults.push(error.message));
  page.on("console", (message) => message.type() === "error" && faults.push(message.text()));
  await run(page, faults);
  expect(faults.filter((fault) => !EXPECTED_NOISE.test(fault))).toEqual([]);
  await context.close();
}

export const test = base.extend({
  /** The real server on a database of its own. Its clock runs, and `skip` moves it on. */
  stack: async ({ browserName: _ }, provide) => {
    let aheadMs = 0;
    const clock = { ...systemClock, now: () => Date.now() + aheadMs };
    const stack = await startThrowawayStack({ clock, webDir: PRODUCTION_BUNDLE });
    await provide({ ...stack, skip: (ms) => (aheadMs += ms) });
    await stack.close();
  },

  /** An account with a PIN and nothing else, as another of its devices sees it. */
  account: async ({ stack }, provide) => provide(await signUp(stack, { email: EMAIL, pin: PIN })),

  /** The sample family instead, with a way to find a record's id by its name. */
  family: async ({ stack }, provide) => {
    const api = await seedSampleFamily(stack, EMAIL);
    const { members, contacts, documents } = await api.call("family.get");
    const records = [...members, ...contacts, ...documents, ...(await api.call("passwords.list")).items];
    const idOf = (name) =>
      records.find((record) => (record.name ?? record.title ?? record.service) === name).id;
    await provide({ ...api, idOf });
  },

  /** The phone app, with the dev entry's stand-ins for the device. */
  phone: async ({ browser, stack }, provide) => {
    const { url, close } = await serveDevApp({
      device: "phone",
      apiUrl: stack.url,
      bundle: { folder: DEV_BUNDLE },
    });
    await withPage(browser, { viewport: { width: 390, height: 844 } }, (page, faults) =>
      provide({ ...actAs(page, url, stack.inbox), ...phoneRemote(page, url), faults }),
    ).finally(close);
  },

  /** The production build, as the server serves it. */
  web: ({ browser, stack }, provide) =>
    withPage(browser, { viewport: { width: 1440, height: 900 } }, (page, faults) =>
      provide({ ...actAs(page, stack.url, stack.inbox), faults }),
    ),
});

export { EMAIL, expect, PIN };
