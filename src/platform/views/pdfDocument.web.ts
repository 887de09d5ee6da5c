import { getDocument, type PDFPageProxy, PDFWorker, version } from "pdfjs-dist/legacy/build/pdf.mjs";

/** The build copies pdf.js's fonts, character maps and decoders for scanned pages to here. */
const SUPPORT_FILES = `/pdfjs/${version}`;

/** Opens a PDF in a worker of its own. Aborting ends the worker, and so drops the document from memory. */
export async function openPdf(
  uri: string,
  password: string | undefined,
  signal: AbortSignal,
): Promise<PDFPageProxy[]> {
  const data = await (await fetch(uri, { signal })).arrayBuffer();
  signal.throwIfAborted();

  const port = new Worker(new URL("./pdfWorker.web", window.location.href));
  const workerFailure = new Promise<never>((_, reject) => port.addEventListener("error", reject));
  const loading = getDocument({
    data,
    password,
    worker: PDFWorker.create({ port }),
    cMapUrl: `${SUPPORT_FILES}/cmaps/`,
    iccUrl: `${SUPPORT_FILES}/iccs/`,
    standardFontDataUrl: `${SUPPORT_FILES}/standard_fonts/`,
    wasmUrl: `${SUPPORT_FILES}/wasm/`,
    useSystemFonts: false,
    isEvalSupported: false,
  });
  signal.addEventListener("abort", () => void loading.destroy().finally(() => port.terminate()));

  const pdf = await Promise.race([loading.promise, workerFailure]);
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}
