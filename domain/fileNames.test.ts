import fc from "fast-check";
import { expect, test } from "vitest";
import { nameFiles } from "./fileNames";

const pieces = [
  "a",
  "A",
  "护".repeat(30),
  "😀",
  ".",
  "..",
  "/",
  "\\",
  " ",
  '"',
  "<",
  "CON",
  "nul.",
  " (2)",
  " - ",
  "\u202e",
  "index.html",
];
const awkward = fc.string({ unit: fc.constantFrom(...pieces), minLength: 1, maxLength: 4 });

test("a file is named by member, title and side", () => {
  const document = { id: "d", memberId: "m", title: "Passport", category: "id" };
  const names = nameFiles({ members: [{ id: "m", name: "Mia Okafor" }], documents: [document] });
  expect(names.filePath(document, 1, "image/jpeg")).toBe("Mia Okafor/ID/Mia Okafor - Passport - back.jpg");
  expect(names.fileName(document, 0, "application/pdf")).toBe("Mia Okafor - Passport.pdf");
});

test("any names and titles give distinct paths that are safe on every system", () => {
  fc.assert(
    fc.property(
      fc.array(awkward, { minLength: 1, maxLength: 5 }),
      fc.array(awkward),
      (memberNames, titles) => {
        const members = memberNames.map((name, index) => ({ id: `${index}`, name }));
        const documents = members.flatMap(({ id: memberId }) =>
          titles.map((title, index) => ({ id: `${memberId} ${index}`, memberId, title, category: "id" })),
        );
        const names = nameFiles({ members, documents });
        const paths = documents.map((document) => names.filePath(document, 0, "image/jpeg").split("/"));

        expect(new Set(paths.map((steps) => steps[2].toLowerCase())).size).toBe(documents.length);
        const isUnsafe = (step) =>
          Buffer.byteLength(step) > 255 ||
          /^$|^[. ]|[. ]$|[<>"\\\u202e]|^(con|nul)(\.|$)|^index\.html$/i.test(step);
        expect(paths.filter((steps) => steps.length !== 3 || steps.some(isUnsafe))).toEqual([]);
      },
    ),
    { numRuns: 300, examples: [[["index.html"], ["a"]]] },
  );
});
