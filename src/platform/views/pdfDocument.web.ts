import {
  getDocument,
  GlobalWorkerOptions,
  type PDFPageProxy,
  version,
} from "pdfjs-dist/legacy/build/pdf.mjs";

/** The build copies pdf.js's worker, fonts, character maps and decoders for scanned pages to here. */
const SUPPORT_FILES = `/pdfjs/${version}`;

// The worker is served as it is. Bundled by Metro, it cannot load its decoders.
GlobalWorkerOptions.workerSrc = `${SUPPORT_FILES}/legacy/build/pdf.worker.min.mjs`;

/** Opens a PDF in a worker of its own. Aborting ends the worker, and so drops the document from memory. */
export async function openPdf(
  uri: string,
  password: string | undefined,
  signal: AbortSignal,
): Promise<PDFPageProxy[]> {
  const data = await (await fetch(uri, { signal })).arrayBuffer();
  signal.throwIfAborted();

  const loading = getDocument({
    data,
    password,
    cMapUrl: `${SUPPORT_FILES}/cmaps/`,
    iccUrl: `${SUPPORT_FILES}/iccs/`,
    standardFontDataUrl: `${SUPPORT_FILES}/standard_fonts/`,
    wasmUrl: `${SUPPORT_FILES}/wasm/`,
    useSystemFonts: false,
    isEvalSupported: false,
  });
  signal.addEventListener("abort", () => void loading.destroy());

  const pdf = await loading.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}
