import { PageSizes, PDFDocument, rgb, StandardFonts } from "@cantoo/pdf-lib";
import sharp from "sharp";

export interface Specimen {
  issuer: string;
  heading: string;
  colour: string;
  /** Up to four labelled values. */
  facts: Record<string, string>;
  portrait?: Buffer;
  /** The lines on the back. Without them there is only a front. */
  back?: string[];
}

const text = (x: number, y: number, size: number, fill: string, words: string, weight = 400) =>
  `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${fill}">${words}</text>`;

function drawCard(colour: string, shapes: string): Promise<Buffer> {
  const rings = Array.from({ length: 12 }, (_, ring) => `<circle cx="820" cy="540" r="${60 + ring * 34}"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1284" height="810" viewBox="0 0 856 540"
      font-family="Helvetica, Arial, sans-serif">
    <rect width="856" height="540" fill="#FCFBF8"/>
    <g fill="none" stroke="${colour}" stroke-width="2" opacity=".13">${rings.join("")}</g>
    ${shapes}${text(44, 508, 17, "#6A6E80", "SPECIMEN · NOT A REAL DOCUMENT", 700)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}

function front({ issuer, heading, colour, facts, portrait }: Specimen): string {
  const emblem = portrait
    ? `<image x="44" y="190" width="240" height="240" href="data:image/jpeg;base64,${portrait.toString("base64")}"/>`
    : `<rect x="44" y="190" width="240" height="240" rx="36" fill="${colour}" opacity=".16"/>
       <g text-anchor="middle">${text(164, 362, 150, colour, issuer.charAt(0), 700)}</g>`;
  const rows = Object.entries(facts).map(
    ([label, value], row) =>
      text(324, 198 + row * 74, 17, "#4F5366", label.toUpperCase()) +
      text(324, 232 + row * 74, 31, "#1F2230", value, 700),
  );
  return `<rect width="856" height="146" fill="${colour}"/>
    ${text(44, 72, 42, "#FFF", issuer, 700)}${text(44, 112, 24, "#FFF", heading)}${emblem}${rows.join("")}`;
}

function back({ issuer, colour, back: lines = [] }: Specimen): string {
  const bars = Array.from(
    { length: 52 },
    (_, bar) =>
      `<rect x="${44 + bar * 9}" y="390" width="${2 + (issuer.charCodeAt(bar % issuer.length) % 5)}" height="76"/>`,
  );
  return `<rect y="44" width="856" height="84" fill="#2A2D3C"/>${text(44, 190, 30, colour, issuer, 700)}
    ${lines.map((line, row) => text(44, 242 + row * 42, 26, "#1F2230", line)).join("")}
    <g fill="#1F2230">${bars.join("")}</g>`;
}

export function drawSpecimen(specimen: Specimen): Promise<Buffer[]> {
  const sides = specimen.back ? [front, back] : [front];
  return Promise.all(sides.map((side) => drawCard(specimen.colour, side(specimen))));
}

/** A PDF with a page for each heading. */
export async function writeLeaflet(title: string, pages: Record<string, string[]>): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const [heading, lines] of Object.entries(pages)) {
    const page = pdf.addPage(PageSizes.Letter);
    page.drawRectangle({ x: 0, y: 692, width: 612, height: 100, color: rgb(0.17, 0.44, 0.6) });
    page.drawText(title, { x: 56, y: 730, size: 24, font: bold, color: rgb(1, 1, 1) });
    page.drawText(heading, { x: 56, y: 630, size: 20, font: bold });
    page.drawText(lines.join("\n"), { x: 56, y: 588, size: 15, lineHeight: 30 });
    page.drawText(`Specimen, not medical advice. Page ${pdf.getPageCount()}`, { x: 56, y: 48, size: 10 });
  }
  return Buffer.from(await pdf.save());
}
