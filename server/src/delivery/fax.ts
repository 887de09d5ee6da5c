import { once } from "node:events";
import type { Worker, WorkerOptions } from "node:worker_threads";
import { type Clock, SECOND_MS } from "@domain/clock";
import { SIDE_LABELS } from "@domain/labels";
import type { FileMime } from "@domain/records";
import { fitPicture } from "../lib/pictures";
import { waitAtMost } from "../lib/timing";
import { SendFailure } from "./failure";

/** The pixels along a fax page at fine resolution. */
const FAX_SIDE_PX = 2200;
/** Within the 15 seconds that the console waits for an answer. */
const MERGE_LIMIT_MS = 12 * SECOND_MS;

export interface Enclosure {
  title: string;
  files: { mime: FileMime; content: Buffer }[];
}

export interface FaxPicture {
  caption: string;
  jpeg: Uint8Array;
}
export type FaxDocument = { title: string } & ({ pdf: Uint8Array } | { pictures: FaxPicture[] });
export type FaxResult = { pdf: Uint8Array } | { unreadable: string; needsPassword: boolean };

/** Starts `faxWorker` on a thread. Injected, because only the entry point knows how that module is loaded. */
export type StartFaxWorker = (options: WorkerOptions) => Worker;

const cannotFax = (title: string, fault = "is damaged") =>
  new SendFailure(`"${title}" ${fault}, so it cannot be faxed. Send it by email`);

async function prepare({ title, files }: Enclosure, index: number, all: Enclosure[]): Promise<FaxDocument> {
  if (files[0]?.mime === "application/pdf") return { title, pdf: files[0].content };
  // Numbered, not titled: a PDF's built-in fonts have only Latin letters. The cover note lists the titles.
  const number = `Document ${index + 1} of ${all.length}`;
  const pictures = files.map(async ({ content }, side) => ({
    caption: files.length > 1 ? `${number}: ${SIDE_LABELS[side]}` : number,
    jpeg: await fitPicture(async () => content, FAX_SIDE_PX).catch(() => Promise.reject(cannotFax(title))),
  }));
  return { title, pictures: await Promise.all(pictures) };
}

/**
 * One PDF of all the documents, since some gateways take only one file. It is made on a thread of its
 * own: reading a large or damaged PDF can take a minute, in which no alert would leave.
 */
export async function mergeForFax(
  { clock, startFaxWorker }: { clock: Clock; startFaxWorker: StartFaxWorker },
  enclosures: Enclosure[],
): Promise<Buffer> {
  const worker = startFaxWorker({
    workerData: await Promise.all(enclosures.map(prepare)),
    resourceLimits: { maxOldGenerationSizeMb: 512 },
    // Kept out of the log, as the library's warnings quote the file.
    stderr: true,
  });
  worker.stderr.resume();
  const answer = once(worker, "message") as Promise<[FaxResult]>;
  const [result] = (await waitAtMost(clock, MERGE_LIMIT_MS, answer).finally(() => worker.terminate())) ?? [];

  if (!result) throw new SendFailure("These documents take too long to turn into a fax. Send them by email");
  if ("pdf" in result) return Buffer.from(result.pdf);
  throw cannotFax(result.unreadable, result.needsPassword ? "is protected by a password" : undefined);
}
