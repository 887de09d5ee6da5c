import { expect, test } from "vitest";
import { emergencySheet } from "./emergencySheet";

const sheetOf = (page) =>
  emergencySheet({
    title: page.member.name,
    now: 0,
    pages: [{ healthItems: [], contacts: [], photoUrl: null, ...page }],
  });

test("whatever a parent typed stays text", () => {
  const typed = '"><script>李😀';
  const sheet = sheetOf({
    member: {
      kind: "person",
      name: typed,
      marks: typed,
      bloodType: typed,
      insurer: typed,
      policyNumber: typed,
      physician: typed,
    },
    healthItems: [{ type: "allergy", text: typed, detail: typed }],
    contacts: [{ name: typed, relation: typed, email: typed }],
    photoUrl: typed,
  });
  expect(sheet).toContain("&quot;&gt;&lt;script&gt;李😀");
  expect(sheet).not.toContain("<script");
});

test("allergies come first, an empty list promises nothing, and a pet has a vet", () => {
  expect(sheetOf({ member: { kind: "pet", name: "Biscuit", physician: "Elm Street" } })).toMatch(
    /Allergies[^]*None recorded[^]*Conditions[^]*Vet[^]*Emergency contacts/,
  );
});
