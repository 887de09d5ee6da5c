import { DAY_MS, MINUTE_MS, SECOND_MS } from "@domain/clock";
import { FAMILY_KINDS } from "@domain/family";
import fc from "fast-check";
import { expect, test } from "vitest";
import { allRecords, isPartOf, recordName } from "@/services/family/edits";
import { conflictText } from "@/state/conflictText";
import { contactForm, deletion, documentForm, fileOf, healthForm, memberForm, textOf } from "../edits";
import { startFamily } from "../world";

const FAULTS = [
  "unreachable",
  "unreachable",
  "hang",
  "lost answer",
  "late answer",
  "proxy 503",
  "captive portal",
];
const WRITES = [...FAMILY_KINDS.flatMap((kind) => [`${kind}.put`, `${kind}.delete`]), "files.upload"];

const choose = (options, pick) => options[pick % options.length];
const keysOf = (record) => record.fileKeys ?? (record.photoKey ? [record.photoKey] : []);

// Each edit writes a mark that no other does, as its name, number and picture, so it can be traced.
const FORMS = {
  members: ({ mark }, old) => memberForm({ name: mark }, old),
  healthItems: ({ mark, memberId }, old) => healthForm({ memberId, text: mark }, old),
  contacts: ({ mark, memberId }, old) => contactForm({ memberId, name: mark, email: "a@example.org" }, old),
  documents({ mark, memberId, pick }, old) {
    const picture = old && pick % 2 ? {} : { front: fileOf(mark) };
    return documentForm({ memberId, title: mark, number: mark, ...picture }, old);
  },
};

const EDITS = {
  add: (step, _old, member) => FORMS[member ? step.kind : "members"]({ ...step, memberId: member?.id }),
  change: (step, old) => old && FORMS[step.kind](step, old),
  photograph: ({ mark }, _old, member) => member && memberForm({ photoKey: fileOf(mark) }, member),
  remove: ({ kind }, old) => old && deletion(kind, old),
};

const EVENTS = {
  outage: (user, pick) => user.network.fail(choose(FAULTS, pick)),
  loseAnswersToWrites: (user) => user.network.fail("lost answer", ...WRITES),
  reconnect: (user) => user.goOnline().then(user.network.release),
  wait: (_user, pick, clock) => clock.advance(choose([2, 20, 70], pick) * SECOND_MS),
  skewClock: (user, pick) => (user.device.skewMs = choose([0, -DAY_MS, -5000, 5000, DAY_MS], pick)),
  lock: (user) => user.lock().then(user.network.release).then(user.enter),
  restart: (user) => user.reopen(),
  async crashWhileSyncing(user, pick) {
    user.device.disk.writesLeft = pick % 12;
    await user.goOnline();
    await user.reopen();
  },
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys({ ...EDITS, ...EVENTS }), "add", "change", "change", "outage"),
  who: fc.constantFrom(0, 1),
  kind: fc.constantFrom(...FAMILY_KINDS),
  pick: fc.nat(419),
});

/** Plays the steps, lets everything settle, and lists each edit with what its author was looking at. */
async function play(steps) {
  const world = await startFamily();
  const users = [world.phone, await world.join("phone")];
  const pictures = new Map();
  const history = [];

  for (const [index, { name, who, kind, pick }] of steps.entries()) {
    const user = users[who];
    const mark = `<${index}>`;
    await world.clock.advance(100);
    await EVENTS[name]?.(user, pick, world.clock);
    const { family } = user;
    const form = EDITS[name]?.(
      { mark, kind, pick },
      choose(family[kind], pick),
      choose(family.members, pick),
    );
    for (const [key, file] of [...world.account().files, ...Object.entries(form?.files ?? {})])
      pictures.set(key, textOf(file));
    if (!form) continue;

    const [{ action, record }] = form.edits;
    const replaces = allRecords(family)
      .filter((other) => (action === "delete" ? isPartOf(record.id, other) : other.id === record.id))
      .flatMap((other) => [
        action !== "photo" && recordName(other),
        action !== "put" && pictures.get(other.photoKey),
      ]);
    history.push({
      mark,
      action,
      record,
      replaces,
      toldEarlier: users.flatMap(({ conflicts }) => conflicts),
    });
    await user.save(form);
  }

  for (let round = 0; round < 2; round++) {
    for (const user of users) await EVENTS.reconnect(user);
    await world.clock.advance(2 * MINUTE_MS);
  }
  return { ...world, users, history };
}

/** An edit is accounted for if it stands, was knowingly replaced, is listed as not saved, or got a toast. */
function vanishedEdits({ users, history, account }) {
  const standing = [...account().records.values()].flatMap(({ record }) => [
    recordName(record),
    record.photoKey && textOf(account().files.get(record.photoKey)),
  ]);
  const notSaved = users.flatMap((user) => user.edits.notSaved.flatMap(({ edits }) => edits));
  const toasted = users.flatMap(({ conflicts, toasts }) =>
    conflicts.filter((conflict) => toasts.includes(conflictText(conflict))),
  );

  return history.filter(({ mark, action, record, toldEarlier }, index) => {
    const versions = history.filter((other) => other.record.id === record.id);
    const names = versions.flatMap((other) => [recordName(other.record), ...other.replaces]);
    const stands = action === "delete" ? !account().records.has(record.id) : standing.includes(mark);
    return !(
      stands ||
      history.slice(index).some(({ replaces }) => replaces.includes(mark)) ||
      notSaved.some((edit) => edit.action === action && recordName(edit.record) === recordName(record)) ||
      toasted.some((told) => !toldEarlier.includes(told) && told.names.some((name) => names.includes(name)))
    );
  });
}

test("two devices end equal to the server, and no edit vanishes without a toast or a “Not saved” row", async () => {
  const property = fc.asyncProperty(fc.array(step, { maxLength: 50, size: "max" }), async (steps) => {
    const world = await play(steps);
    const { records, files } = world.account();
    expect(vanishedEdits(world).map(({ action, mark }) => `${action} ${mark}`)).toEqual([]);
    for (const { kind, record } of records.values())
      if (kind === "documents") expect([record.number, record.fileKeys.length]).toEqual([record.title, 1]);

    for (const user of world.users) {
      expect([user.family, user.edits.queue]).toEqual([world.serverFamily(), []]);
      user.goOffline();
      await user.reopen();
      const keys = allRecords(world.serverFamily()).flatMap(keysOf);
      for (const key of keys)
        expect(textOf(await user.holder.family.files.read(key))).toBe(textOf(files.get(key)));
      const needed = [...keys, ...user.holder.family.queue.unsentFiles()];
      const stored = await user.holder.vault.fileNames();
      expect(stored.filter((name) => !needed.some((key) => name.startsWith(key)))).toEqual([]);
    }
  });
  await fc.assert(property, { numRuns: 80 });
});
