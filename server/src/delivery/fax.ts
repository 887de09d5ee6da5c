import { PageSizes, PDFDocument, StandardFonts } from "@cantoo/pdf-lib";
import { SIDE_LABELS } from "@domain/labels";
import type { FileMime } from "@domain/records";
import { fitPicture } from "../lib/pictures";
import { SendFailure } from "./failure";

// As wide as A4 and as tall as Letter, so that it fits either paper.
const PAGE: [number, number] = [PageSizes.A4[0], PageSizes.Letter[1]];
const MARGIN_PT = 36;
const CAPTION_PT = 12;
/** The pixels along a fax page at fine resolution. */
const FAX_SIDE_PX = 2200;

export interface Enclosure {
  title: string;
  files: { mime: FileMime; content: Buffer }[];
}

/** A card's front and back share a page. A tall picture, such as a letter, gets one of its own. */
async function addPictures(fax: PDFDocument, { files }: Enclosure, caption: string) {
  const font = await fax.embedFont(StandardFonts.HelveticaBold);
  const pictures = await Promise.all(
    files.map(async ({ content }) => fax.embedJpg(await fitPicture(async () => content, FAX_SIDE_PX))),
  );
  const perPage = pictures.every(({ width, height }) => width > height) ? 2 : 1;
  const slotHeight = (PAGE[1] - MARGIN_PT) / perPage;

  pictures.forEach((picture, side) => {
    const slot = side % perPage;
    const page = slot === 0 ? fax.addPage(PAGE) : fax.getPage(fax.getPageCount() - 1);
    const top = PAGE[1] - MARGIN_PT - slot * slotHeight;
    const label = pictures.length > 1 ? `${caption}: ${SIDE_LABELS[side]}` : caption;
    const size = picture.scaleToFit(PAGE[0] - 2 * MARGIN_PT, slotHeight - MARGIN_PT - 2 * CAPTION_PT);
    page.drawText(label, { x: MARGIN_PT, y: top - CAPTION_PT, size: CAPTION_PT, font });
    page.drawImage(picture, { x: MARGIN_PT, y: top - 2 * CAPTION_PT - size.height, ...size });
  });
}

async function addPdf(fax: PDFDocument, content: Buffer) {
  // The empty password opens a PDF that anyone may read but that is locked against editing.
  const source = await PDFDocument.load(content, { password: "" });
  if (source.getPageCount() === 0) throw new Error("The PDF has no pages");
  for (const page of await fax.copyPages(source, source.getPageIndices())) fax.addPage(page);
}

/** One PDF of all the documents, since some gateways take only one file. */
export async function mergeForFax(enclosures: Enclosure[]): Promise<Buffer> {
  const fax = await PDFDocument.create();
  for (const [index, enclosure] of enclosures.entries()) {
    const [first] = enclosure.files;
    try {
      if (first?.mime === "application/pdf") await addPdf(fax, first.content);
      // Numbered, not titled: the built-in fonts have only Latin letters. The cover note lists the titles.
      else await addPictures(fax, enclosure, `Document ${index + 1} of ${enclosures.length}`);
    } catch (cause) {
      const fault = /password/i.test(String(cause)) ? "is protected by a password" : "is damaged";
      throw new SendFailure(`"${enclosure.title}" ${fault}, so it cannot be faxed. Send it by email`, {
        cause,
      });
    }
  }
  return Buffer.from(await fax.save({ useObjectStreams: false }));
}
