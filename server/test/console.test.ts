import { randomBytes, randomUUID } from "node:crypto";
import { PDFDocument } from "@cantoo/pdf-lib";
import { describe, expect, test } from "vitest";
import { MINUTE_MS, SECOND_MS } from "@domain/clock";
import { readCommand } from "../src/services/adminCommands";
import {
  addDocument,
  addMember,
  jpeg,
  newEmail,
  outcome,
  pdf,
  pdfOfSize,
  picture,
  soon,
  startTestServer,
  tally,
  times,
} from "./support";

const server = await startTestServer();
const { clock, inbox } = server;

const open = (staff, body) => staff.call("console.openCall", { body });
const actionsOf = async (holder) => (await holder.call("assistant.actions")).items;
const admin = (line) => readCommand(line.split(" "))(server.server.context.pool, clock.now());

async function startCall() {
  const [holder, staff] = [await server.newHolder(), await server.newStaff()];
  const member = await addMember(holder, "Zoë");
  const params = await open(staff, await holder.call("assistant.code"));
  return {
    holder,
    staff,
    member,
    params,
    add: (fields?, files?) => addDocument(holder, member.id, fields, files),
    send: (documents, channel, destination, id = randomUUID()) =>
      staff.call("console.send", {
        params,
        body: { id, documentIds: documents.map((one) => one.id), channel, destination },
      }),
  };
}

describe("a verbal code", () => {
  test("is reported as usable until a call is opened with it", async () => {
    const holder = await server.newHolder();
    const code = await holder.call("assistant.code");
    expect(await holder.call("assistant.actions")).toMatchObject({ hasUsableCode: true });

    await open(await server.newStaff(), code);

    expect(await holder.call("assistant.actions")).toMatchObject({ hasUsableCode: false });
  });

  test("acceptance check 9: is refused when expired, replaced or used, and each try is shown to the holder", async () => {
    const [holder, staff] = [await server.newHolder(), await server.newStaff()];
    const expired = await holder.call("assistant.code");
    clock.jump(10 * MINUTE_MS);
    expect(await outcome(open(staff, expired))).toBe("WRONG_CODE");

    const replaced = await holder.call("assistant.code");
    const { assistantId, code, phone } = await holder.call("assistant.code");
    const asHeard = {
      assistantId: assistantId.toLowerCase().replace(/..../, "$& "),
      code: code.replace(/.../, "$& "),
    };
    expect(phone).toBe("+12025550100");
    expect(await outcome(open(staff, replaced))).toBe("WRONG_CODE");
    expect(await open(staff, asHeard)).toMatchObject({ holderName: "Ada Okafor" });
    expect(await outcome(open(staff, asHeard))).toBe("WRONG_CODE");
    expect((await actionsOf(holder)).map(({ type }) => type)).toEqual([
      "refused",
      "opened",
      "refused",
      "refused",
    ]);
  });

  test.each(["-", "\u2011", "–", "."])(
    "is accepted with %j inside the ID and the code",
    async (separator) => {
      const [holder, staff] = [await server.newHolder(), await server.newStaff()];
      const { assistantId, code } = await holder.call("assistant.code");
      const insertSeparator = (text) => text.replace(/.../, `$&${separator}`);
      const body = { assistantId: insertSeparator(assistantId), code: insertSeparator(code) };
      expect(await outcome(open(staff, body))).toBe("ok");
    },
  );

  test("is void after five wrong tries", async () => {
    const [holder, staff] = [await server.newHolder(), await server.newStaff()];
    const right = await holder.call("assistant.code");
    await tally(
      times(5, () => open(staff, { ...right, code: right.code === "000000" ? "000001" : "000000" })),
    );
    expect(await outcome(open(staff, right))).toBe("WRONG_CODE");
  });

  test("lets exactly one of two racing members of staff in", async () => {
    const [holder, ...staff] = [await server.newHolder(), await server.newStaff(), await server.newStaff()];
    for (let race = 0; race < 10; race++) {
      const code = await holder.call("assistant.code");
      expect(await tally(staff.map((one) => open(one, code)))).toEqual({ ok: 1, WRONG_CODE: 1 });
    }
  });
});

describe("a call", () => {
  test("shows documents without numbers or notes, and no photo or other family's file; each view is logged", async () => {
    const { holder, staff, member, params, add, send } = await startCall();
    const document = await add({ number: "HIDDEN", notes: "HIDDEN" });
    const { photoKey } = await holder.save("members", {
      ...member,
      photoKey: await holder.upload(await jpeg()),
    });
    const foreign = await (await startCall()).add();
    const view = (key) => staff.download("console.file", { params: { ...params, key } });

    const { items } = await staff.call("console.documents", { params });
    expect(items).toMatchObject([{ title: "Passport", memberName: "Zoë" }]);
    expect(JSON.stringify(items)).not.toContain("HIDDEN");
    expect(
      await tally([view(photoKey), view(foreign.fileKeys[0]), send([foreign], "email", newEmail())]),
    ).toEqual({ NOT_FOUND: 3 });
    expect(await view(document.fileKeys[0])).toEqual(await jpeg());
    await holder.call("documents.delete", { params: document });
    expect(await actionsOf(holder)).toMatchObject([
      { type: "viewed", documentTitles: ["Passport"] },
      { type: "opened" },
    ]);
  });

  test("ends after 30 minutes, or when it is ended", async () => {
    const [ended, lapsed] = [await startCall(), await startCall()];
    const list = ({ staff, params }) => outcome(staff.call("console.documents", { params }));
    await ended.staff.call("console.endCall", ended);
    clock.jump(30 * MINUTE_MS - 1);
    expect([await list(ended), await list(lapsed)]).toEqual(["NOT_FOUND", "ok"]);
    expect((await lapsed.staff.call("console.session")).call).toEqual(lapsed.params);
    clock.jump(1);
    expect([await list(lapsed), (await lapsed.staff.call("console.session")).call]).toEqual([
      "NOT_FOUND",
      null,
    ]);
  });
});

describe("a send", () => {
  test("by email carries the files under their names, once however often it is repeated", async () => {
    const { holder, add, send } = await startCall();
    const [front, back, to, id] = [
      await jpeg(),
      await picture().png().toBuffer(),
      newEmail("nurse"),
      randomUUID(),
    ];
    const document = await add({ title: '护照 "new"' }, [front, back]);
    await Promise.all(times(5, () => send([document], "email", ` ${to.toUpperCase()}`, id)));

    expect(inbox.find({ to }).map(({ attachments }) => attachments)).toEqual([
      [
        { filename: "Zoë - 护照 new - front.jpg", contentType: "image/jpeg", content: front },
        { filename: "Zoë - 护照 new - back.png", contentType: "image/png", content: back },
      ],
    ]);
    expect(await actionsOf(holder)).toMatchObject([
      { id, status: "sent", destination: to },
      { type: "opened" },
    ]);
  });

  test("acceptance check 9: by fax is one merged PDF with upright pictures, and appears in the holder's log", async () => {
    const { holder, add, send } = await startCall();
    const sideways = await picture(200, 320).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const editLocked = await PDFDocument.load(await pdf(3));
    editLocked.encrypt({ ownerPassword: "owner" });
    const documents = [
      await add({ title: "护照" }, [sideways, sideways]),
      await add({}, [await editLocked.save()]),
    ];
    const action = await send(documents, "fax", "(202) 555-0147");

    expect(action).toMatchObject({
      status: "sent",
      destination: "+12025550147",
      documentTitles: ["护照", "Passport"],
    });
    expect((await actionsOf(holder))[0]).toEqual(action);
    const [{ attachments }] = inbox.find({ kind: "fax", to: "+12025550147" });
    expect(attachments).toHaveLength(1);
    expect((await PDFDocument.load(attachments[0].content)).getPageCount()).toBe(4);
    expect(attachments[0].content.toString("latin1").match(/\/Width 320\s+\/Height 200/g)).toHaveLength(2);
  });

  test("that fails says why, and sends nothing", async () => {
    const { add, send } = await startCall();
    const locked = await PDFDocument.load(await pdf());
    locked.encrypt({ userPassword: "open", ownerPassword: "owner" });
    const [unknown, fax] = [newEmail(), "202 555 0148"];
    server.mail.refusals.set(unknown, 550);
    const since = inbox.messages.length;

    for (const [documents, channel, destination, reason] of [
      [[await add({}, [await locked.save()])], "fax", fax, "is protected by a password"],
      [[await add({}, [pdfOfSize(500)])], "fax", fax, "is damaged"],
      [[await add({}, [])], "email", newEmail(), "has no picture or PDF"],
      [
        [await add({}, [pdfOfSize(10e6)]), await add({}, [pdfOfSize(10e6)])],
        "email",
        newEmail(),
        "Too large to send: 20 MB",
      ],
      [[await add()], "email", unknown, "refused this address"],
    ]) {
      expect(await send(documents, channel, destination)).toMatchObject({
        status: "failed",
        error: expect.stringContaining(reason),
      });
    }
    expect(inbox.find({ since })).toEqual([]);
  });

  test("of a PDF that takes a minute to read holds nothing else up, and is given up", async () => {
    const { add, send } = await startCall();
    const sending = send(
      [await add({}, [Buffer.concat([pdfOfSize(9), randomBytes(14e6)])])],
      "fax",
      "202 555 0148",
    );
    const afterAWhile = () => Promise.race([sending, server.pass(12 * SECOND_MS)]);
    await soon(afterAWhile).toMatchObject({ status: "failed", error: expect.stringContaining("too long") });
  });

  test("goes to one real destination, or is refused at that field", async () => {
    const { add, send } = await startCall();
    const documents = [await add()];
    for (const [channel, destination] of [
      ["email", "a@example.org, b@example.org"],
      ["email", "2025550147"],
      ["fax", "a@example.org"],
      ["fax", "555"],
    ]) {
      await expect(send(documents, channel, destination)).rejects.toHaveProperty("fields.destination");
    }
  });

  test("is logged before it leaves, and marked as interrupted if its server never finishes", async () => {
    const { holder, add, send } = await startCall();
    const documents = [await add()];
    server.mail.setState("silent");
    const sending = send(documents, "email", newEmail());
    await soon(async () => (await actionsOf(holder))[0].status).toBe("sending");
    await server.pass(10 * MINUTE_MS);
    expect((await actionsOf(holder))[0]).toMatchObject({
      status: "failed",
      error: expect.stringContaining("interrupted"),
    });
    server.mail.setState("down");
    await sending;
  });
});

test("removing a member of staff ends their access at once, and a holder cannot sign in as staff", async () => {
  const { holder, staff, params } = await startCall();
  await admin(`staff remove ${staff.email.toUpperCase()}`);
  expect(await outcome(staff.call("console.documents", { params }))).toBe("SIGN_IN_REQUIRED");
  expect(await actionsOf(holder)).toHaveLength(1);
  expect(await outcome(holder.otherDevice({ client: "console" }))).toBe("FORBIDDEN");
});
