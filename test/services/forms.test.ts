import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { contactValues } from "@/state/forms/contactForm";
import { memberEdits, memberValues } from "@/state/forms/memberForm";
import { contactForm, documentForm, fileOf, memberForm } from "../edits";

const memberId = randomUUID();
const STAMP = "2027-01-01T00:00:00.000Z";
const recordOf = ({ edits }) => ({ ...edits[0].record, updatedAt: STAMP });

function faultyFields(read) {
  try {
    read();
  } catch (error) {
    return Object.keys(error.fields).sort();
  }
}

describe("the member form", () => {
  test.each([
    ["weightKg", "18,5", 18.5],
    ["weightKg", "18.5 kg", 18.5],
    ["weightKg", " ", null],
    ["heightCm", "1,46 m", 146],
    ["dateOfBirth", "2015-03-09", "2015-03-09"],
    ["name", "  Maya   Okafor ", "Maya Okafor"],
  ])("reads %s typed as %j", (field, typed, value) => {
    expect(recordOf(memberForm({ name: "Maya", [field]: typed }))[field]).toBe(value);
  });

  test("names every faulty field at once", () => {
    const row = { id: randomUUID(), type: "allergy", text: " ", detail: "Swelling", updatedAt: "" };
    const typed = {
      name: " ",
      heightCm: "tall",
      weightKg: "18,5,1",
      dateOfBirth: "2030-01-01",
      health: [row],
    };
    expect(faultyFields(() => memberForm(typed))).toEqual([
      "dateOfBirth",
      `health.${row.id}.text`,
      "heightCm",
      "name",
      "weightKg",
    ]);
  });

  test("reads back what it saved, even a hamster's height", () => {
    const saved = recordOf(memberForm({ kind: "pet", name: "Nib", heightCm: "7 cm", weightKg: "0.04" }));
    expect(recordOf(memberForm({ name: "Nibbles" }, saved))).toEqual({ ...saved, name: "Nibbles" });
  });

  test("makes an edit only of what was changed, and skips an empty row", () => {
    const item = (text) => ({
      id: randomUUID(),
      memberId,
      type: "allergy",
      text,
      detail: "",
      updatedAt: STAMP,
    });
    const member = { ...recordOf(memberForm({ name: "Maya" })), id: memberId };
    const initial = memberValues(member, ["Kept", "Changed", "Removed"].map(item));
    const health = [initial.health[0], { ...initial.health[1], detail: "EpiPen" }, item("Added"), item(" ")];
    const edits = memberEdits({ initial, values: { ...initial, health }, files: {} }, Date.parse(STAMP));
    expect(edits.map(({ action, record }) => `${action} ${record.text}`)).toEqual([
      "delete Removed",
      "put Changed",
      "put Added",
    ]);
  });
});

describe("the contact form", () => {
  test.each([
    "(202) 555-0143",
    "202.555.0143",
    "1 202 555 0143",
    "tel:+1-202-555-0143",
    "\u202a+1 202 555 0143\u202c",
  ])("reads the number %j", (phone) =>
    expect(recordOf(contactForm({ memberId, name: "Rosa", phone })).phone).toBe("+12025550143"),
  );

  test.each([
    [{ name: "Rosa" }, ["phone"]],
    [{ name: "", phone: "555", email: "rosa@" }, ["email", "name", "phone"]],
  ])("refuses %j at %j", (typed, fields) => {
    expect(faultyFields(() => contactForm({ memberId, ...typed }))).toEqual(fields);
  });

  test("reads back a foreign number that it saved", () => {
    const saved = recordOf(
      contactForm({ memberId, name: "Gran", phone: "+447400123456", email: " Gran@Example.ORG " }),
    );
    expect(contactValues(saved)).toMatchObject({ phone: "+44 7400 123456", email: "gran@example.org" });
    expect(recordOf(contactForm({}, saved))).toEqual(saved);
  });
});

describe("the document form", () => {
  const card = { memberId, title: "Card", number: "X-991", notes: "Code 123", front: fileOf("front") };

  test.each([
    ["insurance", { number: "X-991" }, "Code 123"],
    ["payment_card", { number: "X-991", notes: "Code 123" }, undefined],
  ])("keeps the secrets of %s out of the record", (category, secrets, notes) => {
    const [edit] = documentForm({ ...card, category }).edits;
    expect([edit.secrets, edit.record.notes, edit.record.hasNumber]).toEqual([secrets, notes, true]);
    expect(edit.record).not.toHaveProperty("number");
  });

  test("leaves an untouched number alone, and clears an emptied one", () => {
    const saved = recordOf(documentForm(card));
    const [untouched, emptied] = [{ title: "New" }, { number: "" }].map(
      (typed) => documentForm(typed, saved).edits[0],
    );
    expect([untouched.secrets, untouched.record]).toEqual([{}, { ...saved, title: "New" }]);
    expect([emptied.secrets, emptied.record.hasNumber]).toEqual([{ number: null }, false]);
  });

  test.each([
    [{ front: null, back: fileOf("back"), title: "", category: null }, ["category", "front", "title"]],
    [{ back: fileOf("%PDF", "application/pdf") }, ["fileKeys"]],
  ])("refuses sides that do not go together (%#)", (typed, fields) => {
    expect(faultyFields(() => documentForm({ ...card, ...typed }))).toEqual(fields);
  });
});
