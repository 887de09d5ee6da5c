import { toInstant } from "@domain/clock";
import { emergencySheet } from "@domain/emergencySheet";
import { type Family, profileOf } from "@domain/family";
import { nameFiles } from "@domain/fileNames";
import type { DocumentSummary, Member } from "@domain/records";
import { routeUrl } from "@domain/routes";
import { fromByteArray } from "base64-js";
import type { Adapters } from "./adapters";
import { bearer } from "./api/backend";
import { withDeadline } from "./api/deadline";
import type { HolderServices } from "./holder";

interface ExportRequest {
  includeSecrets: boolean;
  /** Aborting it cancels the download. */
  controller: AbortController;
  onProgress(receivedBytes: number): void;
}

/** The ways in which a parent takes things out of Kinflare. */
export interface Takeaway {
  printSheet(family: Family, members: Member[]): Promise<void>;
  /** Every file of the document, unless `onlySide` picks one. */
  saveDocument(family: Family, document: DocumentSummary, onlySide?: number): Promise<void>;
  exportEverything(request: ExportRequest): Promise<void>;
}

export function createTakeaway({ http, clock, device }: Adapters, holder: HolderServices): Takeaway {
  const { files } = holder.family;

  // The health facts matter more than the photo, so a sheet prints without one that cannot be fetched.
  async function photoUrl({ photoKey }: Member) {
    const photo = photoKey && (await files.readPreview(photoKey).catch(() => null));
    return photo ? `data:${photo.mime};base64,${fromByteArray(photo.bytes)}` : null;
  }

  return {
    async printSheet(family, members) {
      const pages = await Promise.all(
        members.map(async (member) => ({ ...profileOf(family, member), photoUrl: await photoUrl(member) })),
      );
      await device.output.print(emergencySheet({ title: "Emergency sheet", pages, now: clock.now() }));
    },

    async saveDocument(family, document, onlySide) {
      const names = nameFiles(family);
      for (const [side, key] of document.fileKeys.entries()) {
        if (onlySide !== undefined && side !== onlySide) continue;
        const file = await files.read(key);
        await device.output.saveFile(names.fileName(document, side, file.mime), file);
      }
    },

    async exportEverything({ includeSecrets, controller, onProgress }) {
      const url = http.getUri({ url: routeUrl("export.get"), params: { includeSecrets } });
      const fileName = `Kinflare ${toInstant(clock.now()).slice(0, 10)}.zip`;
      const headers = bearer(holder.connection.token());
      const handOver = await withDeadline(
        clock,
        (signal, progressed) =>
          device.output.download({
            ...{ url, headers, fileName, signal },
            onProgress(receivedBytes) {
              progressed();
              onProgress(receivedBytes);
            },
          }),
        controller,
      );
      await handOver();
    },
  };
}
