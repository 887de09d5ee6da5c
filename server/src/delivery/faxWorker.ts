import { parentPort, workerData } from "node:worker_threads";
import { PageSizes, PDFDocument, StandardFonts } from "@cantoo/pdf-lib";
import type { FaxDocument, FaxPicture, FaxResult } from "./fax";

/** As wide as A4 and as tall as Letter, so that it fits either paper. */
const PAGE: [number, number] = [PageSizes.A4[0], PageSizes.Letter[1]];
const MARGIN_PT = 36;
const CAPTION_PT = 12;

const fax = await PDFDocument.create();
const font = await fax.embedFont(StandardFonts.HelveticaBold);

/** A card's front and back share a page. A tall picture, such as a letter, gets one of its own. */
async function addPictures(pictures: FaxPicture[]): Promise<void> {
  const sides = await Promise.all(
    pictures.map(async ({ caption, jpeg }) => ({ caption, image: await fax.embedJpg(jpeg) })),
  );
  const perPage = sides.every(({ image }) => image.width > image.height) ? 2 : 1;
  const slotHeight = (PAGE[1] - MARGIN_PT) / perPage;

  sides.forEach(({ caption, image }, side) => {
    const slot = side % perPage;
    const page = slot === 0 ? fax.addPage(PAGE) : fax.getPage(fax.getPageCount() - 1);
    const top = PAGE[1] - MARGIN_PT - slot * slotHeight;
    const size = image.scaleToFit(PAGE[0] - 2 * MARGIN_PT, slotHeight - MARGIN_PT - 2 * CAPTION_PT);
    page.drawText(caption, { x: MARGIN_PT, y: top - CAPTION_PT, size: CAPTION_PT, font });
    page.drawImage(image, { x: MARGIN_PT, y: top - 2 * CAPTION_PT - size.height, ...size });
  });
}

async function addPdf(pdf: Uint8Array): Promise<void> {
  // The empty password opens a PDF that anyone may read but that is locked against editing.
  const source = await PDFDocument.load(pdf, { password: "" });
  if (source.getPageCount() === 0) throw new Error("The PDF has no pages");
  for (const page of await fax.copyPages(source, source.getPageIndices())) fax.addPage(page);
}

async function mergeDocuments(documents: FaxDocument[]): Promise<FaxResult> {
  for (const document of documents) {
    try {
      await ("pdf" in document ? addPdf(document.pdf) : addPictures(document.pictures));
    } catch (error) {
      return { unreadable: document.title, needsPassword: /password/i.test(String(error)) };
    }
  }
  return { pdf: await fax.save({ useObjectStreams: false }) };
}

parentPort?.postMessage(await mergeDocuments(workerData));
