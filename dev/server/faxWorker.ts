import { Worker } from "node:worker_threads";
import type { StartFaxWorker } from "../../server/src/delivery/fax";

const SOURCE_URL = JSON.stringify(new URL("../../server/src/delivery/faxWorker.ts", import.meta.url));

/** Runs the worker's TypeScript source. On Node 20 a thread inherits no loader, so it imports tsx itself. */
export const startFaxWorker: StartFaxWorker = (options) =>
  new Worker(`import("tsx/esm/api").then((tsx) => tsx.tsImport(${SOURCE_URL}, ${SOURCE_URL}))`, {
    ...options,
    eval: true,
  });
