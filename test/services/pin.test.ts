import { DAY_MS, MINUTE_MS } from "@domain/clock";
import { isExhausted, LOCKOUT_MS } from "@domain/pin";
import { describe, expect, test } from "vitest";
import { PIN, startFamily, WRONG_PIN } from "../world";

const NEW_PIN = "7391";
const triesOf = (user) => user.holder.lock.store.getState().tries;
const codeOf = (work) => work.catch((error) => error.code);

async function lockedPhone(fault = null) {
  const world = await startFamily();
  world.phone.network.fail(fault);
  await world.phone.launch();
  return world;
}

describe.each([null, "unreachable", "hang", "proxy 403"])("a phone whose connection is %s", (fault) => {
  test("opens at once for 0482, and not for 482", async () => {
    const { phone } = await lockedPhone(fault);
    expect([await phone.enter("482"), phone.locked]).toEqual(["WRONG_PIN", true]);
    expect([await phone.enter("0482"), phone.locked]).toEqual(["opened", false]);
  });

  test("locks out after 4 wrong, a restart and 1 wrong, for 5 minutes", async () => {
    const { phone, clock } = await lockedPhone(fault);
    await phone.enterWrong(4);
    await phone.launch();
    expect(await phone.enterWrong(1)).toBe("PIN_LOCKOUT");
    await clock.advance(LOCKOUT_MS - 1000);
    expect(await phone.reopen()).toBe("PIN_LOCKOUT");
    await clock.advance(1000);
    expect(await phone.enter()).toBe("opened");
  });

  test("gives ten tries, whatever restarts and clock changes come between", async () => {
    const { phone } = await lockedPhone(fault);
    for (let tries = 0; tries < 10; tries++) {
      await phone.launch();
      phone.device.skewMs += DAY_MS;
      await phone.enterWrong(1);
    }
    phone.device.skewMs += DAY_MS;
    expect(await phone.reopen()).toBe("PIN_EXHAUSTED");
  });

  test("gives entries made all at once no more tries than one by one", async () => {
    const { phone } = await lockedPhone(fault);
    const outcomes = await Promise.all([...Array(20).fill(WRONG_PIN), PIN].map((pin) => phone.enter(pin)));
    expect([outcomes.at(-1), phone.locked]).toEqual(["PIN_LOCKOUT", true]);
  });

  test.each([
    ["stays open", async () => undefined],
    ["is left for Settings", (phone) => phone.leaveFor(0)],
    ["is restarted", (phone) => phone.launch()],
  ])("ends a lockout in 5 minutes when the clock is set back and the app %s", async (_name, between) => {
    const { phone, clock } = await lockedPhone(fault);
    await phone.enterWrong(5);
    phone.device.skewMs = -365 * DAY_MS;
    await between(phone);
    expect(await phone.enter()).toBe("PIN_LOCKOUT");
    await clock.advance(LOCKOUT_MS);
    expect(await phone.enter()).toBe("opened");
  });
});

describe("counting wrong PINs", () => {
  test("a phone that cannot store the count checks no PIN by itself", async () => {
    const { phone } = await lockedPhone("unreachable");
    phone.device.disk.unwritable = /./;
    expect([await phone.enterWrong(1), await phone.enter()]).toEqual(["UNAVAILABLE", "UNAVAILABLE"]);
    await phone.goOnline();
    expect([await phone.enterWrong(1), await phone.enter()]).toEqual(["WRONG_PIN", "opened"]);
  });

  test("moving the clock forward does not open the server", async () => {
    const { phone, isOpenOnServer } = await lockedPhone();
    await phone.enterWrong(5);
    phone.device.skewMs = DAY_MS;
    await phone.enter();
    expect([phone.locked, isOpenOnServer(phone)]).toEqual([true, false]);
  });

  test("the server hears of offline entries with the next one", async () => {
    const { phone, account } = await lockedPhone("unreachable");
    await phone.enterWrong(3);
    await phone.launch();
    await phone.goOnline();
    await phone.enterWrong(1);
    expect(account().tries.email.failures).toBe(4);
  });

  test.each(["unreachable", "hang"])("a right PIN forgives the slips before it (%s)", async (fault) => {
    const { phone, account, clock } = await lockedPhone(fault);
    for (let day = 0; day < 3; day++) {
      await phone.enterWrong(3);
      await phone.enter();
      await clock.advance(MINUTE_MS);
      await phone.lock();
    }
    await phone.goOnline();
    await phone.enterWrong(1);
    expect(account().tries.email.failures).toBe(1);
    expect(await phone.enter()).toBe("opened");
  });

  test("three slips whose answers are lost do not add up to a lockout", async () => {
    const { phone } = await lockedPhone("lost answer");
    await phone.enterWrong(3);
    await phone.goOnline();
    expect([await phone.enter(), phone.locked]).toEqual(["opened", false]);
  });

  test("guesses at the PIN asked for inside the app are not given again offline", async () => {
    const { phone } = await startFamily();
    for (let tries = 0; tries < 5; tries++) await codeOf(phone.holder.lock.confirm(WRONG_PIN));
    expect(phone.locked).toBe(true);
    phone.goOffline();
    phone.device.skewMs = DAY_MS;
    expect(await phone.enterWrong(5)).toBe("PIN_EXHAUSTED");
  });

  test("a browser shares the phone's lockout, also after a reload", async () => {
    const { phone, join } = await lockedPhone();
    const browser = await join("browser");
    await phone.enterWrong(5);
    expect(await browser.reopen()).toBe("PIN_LOCKOUT");
  });

  test("after the tenth, signing in again keeps the family and gives new tries", async () => {
    const { phone, clock } = await lockedPhone();
    await phone.enterWrong(5);
    await clock.advance(LOCKOUT_MS);
    expect(await phone.enterWrong(5)).toBe("PIN_EXHAUSTED");
    await phone.signIn();
    expect([await phone.enterWrong(1), await phone.enter()]).toEqual(["WRONG_PIN", "opened"]);
    expect(phone.family.members).toMatchObject([{ name: "Maya" }]);
  });

  test("a PIN changed elsewhere gives no new tries to a phone that used all ten offline", async () => {
    const { phone, join, clock } = await lockedPhone("unreachable");
    await phone.enterWrong(5);
    await clock.advance(LOCKOUT_MS);
    await phone.enterWrong(5);
    await (await join("browser")).holder.lock.setPin(NEW_PIN, PIN);
    await phone.goOnline();
    expect(isExhausted(triesOf(phone))).toBe(true);
  });

  test("the backup address gets in although a thief has used up the tries", async () => {
    const { phone, open, account, clock } = await lockedPhone();
    account().account.backupAddress = "+12025550111";
    await phone.enterWrong(5);
    await clock.advance(LOCKOUT_MS);
    await phone.enterWrong(5);
    const browser = await open("browser");
    await browser.signIn("+12025550111");
    expect(await codeOf(browser.holder.lock.resetPin(NEW_PIN))).toBe("FORBIDDEN");
    expect(await browser.enter()).toBe("opened");
  });
});

describe("a new PIN", () => {
  test.each([
    ["resume", (phone) => phone.leaveFor(0)],
    ["reconnect", (phone) => phone.goOnline()],
    ["launch", (phone) => phone.launch()],
    ["request", (phone) => phone.refresh()],
  ])("locks the phone at its next %s, and the old one no longer opens it", async (_name, contact) => {
    const { phone, join } = await startFamily();
    await (await join("browser")).holder.lock.setPin(NEW_PIN, PIN);
    await contact(phone);
    expect(phone.holder.lock.store.getState()).toMatchObject({ locked: true, changedElsewhere: true });
    phone.goOffline();
    expect(await phone.reopen()).toBe("UNAVAILABLE");
    await phone.goOnline();
    expect(await phone.enter(NEW_PIN)).toBe("opened");
  });

  test("chosen on the phone keeps it open, and works offline", async () => {
    const { phone } = await startFamily();
    await phone.holder.lock.setPin(NEW_PIN, PIN);
    await phone.leaveFor(0);
    expect(phone.locked).toBe(false);
    phone.goOffline();
    expect([await phone.reopen(), await phone.enter(NEW_PIN)]).toEqual(["WRONG_PIN", "opened"]);
  });

  test("whose answer was lost is asked for at the next contact", async () => {
    const { phone, clock } = await startFamily();
    phone.network.fail("lost answer", "pin.set");
    expect(await codeOf(phone.holder.lock.setPin(NEW_PIN, PIN))).toBe("UNAVAILABLE");
    await clock.advance(0);
    expect([phone.locked, await phone.enter(NEW_PIN)]).toEqual([true, "opened"]);
  });

  test("from a reset shows its hold, and the earlier PIN undoes it and signs the other device out", async () => {
    const { phone, open } = await lockedPhone();
    await phone.signIn();
    await phone.holder.lock.resetPin(NEW_PIN);
    const browser = await open("browser");
    await browser.signIn();
    expect(browser.holder.session.store.getState().facts.heldUntil).not.toBeNull();
    await browser.holder.lock.undoReset(PIN);
    await phone.leaveFor(0);
    expect([browser.locked, phone.holder]).toEqual([false, null]);
    expect(browser.holder.session.store.getState().facts.heldUntil).toBeNull();
  });
});
