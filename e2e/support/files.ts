import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";

export async function protectedPdf(userPassword) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText("Results");
  pdf.encrypt({ userPassword });
  return Buffer.from(await pdf.save());
}

export const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });
