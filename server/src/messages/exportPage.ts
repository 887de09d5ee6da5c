import { formatDate } from "@domain/dates";
import { emergencySheet } from "@domain/emergencySheet";
import { type Family, profileOf } from "@domain/family";
import { type Html, html } from "@domain/html";
import { CATEGORY_LABELS, SIDE_LABELS } from "@domain/labels";
import type { DocumentSummary, Member, PasswordEntry } from "@domain/records";
import { dotted } from "@domain/text";

type ExportedDocument = DocumentSummary & { number?: string | null; files: string[] };

/** The export's family.json. `photo` and `files` are paths in the ZIP. */
export interface Exported extends Omit<Family, "passwordCount"> {
  exportedAt: string;
  includesSecrets: boolean;
  members: (Member & { photo: string | null })[];
  documents: ExportedDocument[];
  passwords: PasswordEntry[];
}

const HELD = "left out for 24 hours after a PIN reset";

const linkTo = (path: string) => path.split("/").map(encodeURIComponent).join("/");

function documentItem({ title, category, number, expiry, notes, mime, files, held }: ExportedDocument): Html {
  const facts = dotted(
    CATEGORY_LABELS[category],
    number,
    expiry && `expires ${formatDate(expiry)}`,
    held && HELD,
  );
  const links = files.map(
    (path, side) =>
      html` · <a href="${linkTo(path)}">${mime === "application/pdf" ? "PDF" : SIDE_LABELS[side]}</a>`,
  );
  return html`<li>
    <strong><bdi>${title}</bdi></strong> ${facts}${links}
    ${notes && html`<p class="muted"><bdi>${notes}</bdi></p>`}
  </li>`;
}

function documentList(documents: ExportedDocument[]): Html | undefined {
  if (documents.length === 0) return undefined;
  return html`<div class="block screen-only">
    <h2>Documents</h2>
    <ul>
      ${documents.map(documentItem)}
    </ul>
  </div>`;
}

function passwordItem({
  service,
  username,
  secret,
  pinCode,
  securityCode,
  url,
  notes,
  held,
}: PasswordEntry): Html {
  const fields = {
    Username: username,
    Password: secret,
    PIN: pinCode,
    "Security code": securityCode,
    Website: url,
    Notes: notes,
  };
  const values = Object.entries(fields).map(
    ([label, value]) =>
      value &&
      html`<div>
        <dt>${label}</dt>
        <dd><code style="white-space: pre-wrap">${value}</code></dd>
      </div>`,
  );
  return html`<li class="block">
    <strong><bdi>${service}</bdi></strong> ${held ? HELD : html`<dl>${values}</dl>`}
  </li>`;
}

/** The export's index.html: the emergency sheets, with links to the files beside it. */
export function exportPage(exported: Exported): string {
  const { account, members, documents, passwords } = exported;
  const contents = exported.includesSecrets
    ? "It holds passwords, document numbers and payment cards, and no PIN protects it. Keep it somewhere safe."
    : "Passwords, document numbers and payment cards were left out.";

  return emergencySheet({
    title: "Kinflare export",
    now: Date.parse(exported.exportedAt),
    before: html`<section class="screen-only">
      <p class="kicker">Kinflare export · ${formatDate(exported.exportedAt)}</p>
      <h1><bdi>${account.name}</bdi>'s family</h1>
      <p>Unzip the whole folder first, so that the pictures and links open. ${contents}</p>
    </section>`,
    pages: members.map((member) => ({
      ...profileOf(exported, member),
      photoUrl: member.photo && linkTo(member.photo),
      appendix: documentList(documents.filter(({ memberId }) => memberId === member.id)),
    })),
    after:
      passwords.length === 0
        ? undefined
        : html`<section class="screen-only">
            <h1>Passwords</h1>
            <ul>
              ${passwords.map(passwordItem)}
            </ul>
          </section>`,
  });
}
