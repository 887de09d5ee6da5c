import { formatAge, formatDate } from "./dates";
import type { Profile } from "./family";
import { Html, html } from "./html";
import { CARE_LABELS, HEALTH_HEADINGS, NONE_RECORDED, spellBloodType } from "./labels";
import { formatPhone } from "./phone";
import { HEALTH_TYPES, type HealthType } from "./records";
import { dotted } from "./text";

export interface SheetPage extends Profile {
  /** A data URL, or a path beside the page. */
  photoUrl: string | null;
  /** Shown after the contacts, such as the export's links to this member's files. */
  appendix?: Html;
}

export interface Sheet {
  title: string;
  pages: SheetPage[];
  now: number;
  /** Shown before the first page and after the last. The class `screen-only` keeps a part off paper. */
  before?: Html;
  after?: Html;
}

// The reader's own fonts, so that a name in any script has its letters. Borders, not fills, carry the
// emphasis, since printers drop backgrounds.
const STYLES = new Html(`
  @page { margin: 14mm; }
  * { box-sizing: border-box; }
  body { margin: 0; color: #1F2230; font: 11.5pt/1.35 system-ui, sans-serif; overflow-wrap: anywhere; }
  section + section { break-before: page; }
  header { display: flex; gap: 16pt; align-items: center; padding-bottom: 12pt; border-bottom: 2pt solid #1F2230; }
  header img { width: 88pt; height: 88pt; object-fit: cover; border-radius: 12pt; flex: none; }
  h1 { margin: 2pt 0; font-size: 25pt; line-height: 1.15; }
  h2, .kicker { margin: 0 0 4pt; color: #4F5366; font-size: 9pt; font-weight: 700; letter-spacing: 1.2pt; text-transform: uppercase; }
  h2 { break-after: avoid; }
  p, ul, dl, dd { margin: 0; padding: 0; }
  li { list-style: none; padding: 2pt 0; break-inside: avoid; }
  li strong { font-size: 13pt; margin-inline-end: 6pt; }
  a { color: inherit; }
  bdi { white-space: pre-line; }
  .block { margin-top: 13pt; }
  .allergy { padding: 9pt 12pt; border: 2pt solid #A3230F; border-radius: 10pt; }
  .allergy h2, .allergy strong { color: #A3230F; }
  .allergy strong { font-size: 16pt; }
  dl { display: grid; grid-template-columns: repeat(auto-fill, minmax(105pt, 1fr)); gap: 6pt 14pt; }
  dt, footer, .muted { color: #4F5366; }
  dt, footer { font-size: 9.5pt; }
  dd { font-weight: 600; }
  footer { margin-top: 16pt; padding-top: 6pt; border-top: 1pt solid #D5D6DC; }
  @media screen {
    body { padding: 16px; background: #F8F5F1; }
    section { max-width: 800px; margin: 0 auto 16px; padding: clamp(16px, 5vw, 40px); border-radius: 26px; background: #FFF; }
  }
  @media print { .screen-only { display: none; } .screen-only + section { break-before: auto; } }
`);

/** What a parent typed, in its own writing direction. */
const typed = (text: string | null) => text && html`<bdi>${text}</bdi>`;

function block(heading: string, content: Html | false, className = ""): Html {
  return html`<div class="block ${className}">
    <h2>${heading}</h2>
    ${content || html`<p class="muted">${NONE_RECORDED}</p>`}
  </div>`;
}

function list(rows: [name: string, detail: string | null][]): Html | false {
  const items = rows.map(([name, detail]) => html`<li><strong>${typed(name)}</strong> ${typed(detail)}</li>`);
  return (
    items.length > 0 &&
    html`<ul>
      ${items}
    </ul>`
  );
}

function facts(values: Record<string, string | null>): Html | false {
  const known = Object.entries(values).filter(([, value]) => value);
  const items = known.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${typed(value)}</dd>
      </div>`,
  );
  return items.length > 0 && html`<dl>${items}</dl>`;
}

function page({ member, healthItems, contacts, photoUrl, appendix }: SheetPage, now: number): Html {
  const care = CARE_LABELS[member.kind];
  const health = (type: HealthType) => {
    const items = healthItems.filter((item) => item.type === type);
    return block(HEALTH_HEADINGS[type], list(items.map((item) => [item.text, item.detail])), type);
  };
  const description = facts({
    "Blood type": member.bloodType && spellBloodType(member.bloodType),
    Height: member.heightCm ? `${member.heightCm} cm` : null,
    Weight: member.weightKg ? `${member.weightKg} kg` : null,
  });
  const insurance = facts({
    Insurer: member.insurer,
    "Policy number": member.policyNumber,
    [care.physician]: member.physician,
    [care.lastPhysical]: member.lastPhysical && formatDate(member.lastPhysical),
  });
  const people = list(
    contacts.map(({ name, relation, phone, email }) => [
      name,
      dotted(relation, phone && formatPhone(phone), email),
    ]),
  );

  return html`<section>
    <header>
      ${photoUrl && html`<img src="${photoUrl}" alt="Photo of ${member.name}" />`}
      <div>
        <p class="kicker">${dotted("Emergency sheet", member.kind === "pet" && "pet")}</p>
        <h1>${typed(member.name)}</h1>
        <p>
          ${dotted(formatAge(member, now), member.dateOfBirth && `born ${formatDate(member.dateOfBirth)}`)}
        </p>
      </div>
    </header>
    ${[
      HEALTH_TYPES.map(health),
      block("Description", description),
      member.marks && block("Distinguishing marks", html`<p>${typed(member.marks)}</p>`),
      block("Insurance and care", insurance),
      block("Emergency contacts", people),
      appendix,
    ]}
    <footer>As recorded by the family in Kinflare on ${formatDate(now)}.</footer>
  </section>`;
}

/** A whole HTML document, one page a member, that needs no script, font or network. */
export function emergencySheet({ title, pages, now, before, after }: Sheet): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <main>${[before, pages.map((content) => page(content, now)), after]}</main>
      </body>
    </html>`.markup;
}
