import { CATEGORY_LABELS, SIDE_LABELS } from "./labels";
import type { DocumentSummary, FileMime, Member } from "./records";
import { shorten } from "./shorten";
import { singleLine } from "./text";

const EXTENSIONS: Record<FileMime, string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "application/pdf": "pdf",
};

// At three bytes a character, a whole name stays under the 255 bytes that file systems allow.
const MAX_MEMBER_CHARS = 26;
const MAX_TITLE_CHARS = 48;

type NamedDocument = Pick<DocumentSummary, "id" | "memberId" | "title" | "category">;

/** One step of a path that Windows, macOS and Linux all take as it is, in any script. */
export function safeName(text: string, maxChars: number): string {
  const spaced = singleLine(text.replace(/[<>:"/\\|?*%#\u0000-\u001f]|\.{2,}/g, " "));
  const name = shorten(spaced, maxChars, "").replace(/^[. ~-]+|[. ]+$/g, "");
  return name.replace(/^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i, "$1_") || "Unnamed";
}

/** Numbers the repeats. Names that differ only in case are one file on most computers. */
function createNumberer(): (name: string) => string {
  // The export keeps these two beside the members' folders.
  const taken = new Set(["index.html", "family.json"]);
  const nextNumber = new Map<string, number>();
  return (name) => {
    let number = nextNumber.get(name) ?? 2;
    let distinct = name;
    while (taken.has(distinct.toLowerCase())) distinct = `${name} (${number++})`;
    taken.add(distinct.toLowerCase());
    nextNumber.set(name, number);
    return distinct;
  };
}

export interface FileNames {
  /** "Mia Okafor" */
  memberFolder(memberId: string): string;
  /** "Mia Okafor/Photo.jpg" */
  photoPath(memberId: string, mime: FileMime): string;
  /** "Mia Okafor - Passport - front.jpg". `side` is the file's place in `fileKeys`. */
  fileName(document: NamedDocument, side: number, mime: FileMime): string;
  /** "Mia Okafor/ID/Mia Okafor - Passport - front.jpg" */
  filePath(document: NamedDocument, side: number, mime: FileMime): string;
}

/** Safe, distinct names for a family's files: the same in a download, an attachment and the export. */
export function nameFiles(family: {
  members: Pick<Member, "id" | "name">[];
  documents: NamedDocument[];
}): FileNames {
  const distinct = createNumberer();
  const folders = new Map(
    family.members.map(({ id, name }) => [id, distinct(safeName(name, MAX_MEMBER_CHARS))]),
  );
  const memberFolder = (memberId: string) => folders.get(memberId) ?? "Unnamed";
  const stemOf = ({ memberId, title }: NamedDocument) =>
    `${memberFolder(memberId)} - ${safeName(title, MAX_TITLE_CHARS)}`;
  const stems = new Map(family.documents.map((document) => [document.id, distinct(stemOf(document))]));

  const fileName: FileNames["fileName"] = (document, side, mime) => {
    const sideName = mime === "application/pdf" ? "" : ` - ${SIDE_LABELS[side]}`.toLowerCase();
    return `${stems.get(document.id) ?? stemOf(document)}${sideName}.${EXTENSIONS[mime]}`;
  };

  return {
    memberFolder,
    fileName,
    photoPath: (memberId, mime) => `${memberFolder(memberId)}/Photo.${EXTENSIONS[mime]}`,
    filePath: (document, side, mime) =>
      `${memberFolder(document.memberId)}/${CATEGORY_LABELS[document.category]}/${fileName(document, side, mime)}`,
  };
}

/** For a member's photo, or an upload that no document names yet. */
export function unfiledName(mime: FileMime): string {
  return `Kinflare.${EXTENSIONS[mime]}`;
}
