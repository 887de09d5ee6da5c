import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

/** `copies` is for views and uploads; `handover` for files on their way into or out of the app. */
type OwnFolder = "copies" | "handover";

/** Where the handover folder and Expo's modules keep files in the clear. */
const SWEPT_FOLDERS = ["handover", "ImagePicker", "DocumentPicker", "ImageManipulator", "Print", "Contacts"];

/** The phone's cache folder, as far as it holds family data in the clear. */
export interface Scratch {
  /** Puts sweeping off until `work` ends: a lock can come just as the camera returns its picture. */
  protect<Result>(work: () => Promise<Result>): Promise<Result>;
  sweep(): void;
}

/** iOS puts its own copy of a picked file in `tmp/<app id>-Inbox`, and the picker leaves it there. */
function systemInboxes(): (File | Directory)[] {
  try {
    return new Directory(Paths.document.parentDirectory, "tmp")
      .list()
      .filter(({ name }) => name.endsWith("-Inbox"));
  } catch {
    // Android has no such folder.
    return [];
  }
}

export function createScratch(): Scratch {
  let protectedJobs = 0;
  let sweepIsDue = false;

  function sweep(): void {
    sweepIsDue = protectedJobs > 0;
    if (sweepIsDue) return;
    for (const name of SWEPT_FOLDERS) discard(new Directory(Paths.cache, name));
    systemInboxes().forEach(discard);
  }

  return {
    sweep,
    async protect(work) {
      protectedJobs += 1;
      try {
        return await work();
      } finally {
        protectedJobs -= 1;
        if (sweepIsDue) sweep();
      }
    },
  };
}

export function scratchFolder(name: OwnFolder): Directory {
  return new Directory(Paths.cache, name);
}

/** A file that is not written yet, alone in a new folder so that its name is free. */
export function newScratchFile(parent: OwnFolder, fileName: string): File {
  const folder = new Directory(scratchFolder(parent), randomUUID());
  folder.create({ intermediates: true });
  // Slashes would leave the folder. The module does not escape the others, and Android then refuses the path.
  return new File(folder, fileName.replace(/[/\\[\]^|]/g, "-"));
}

/** Never throws, since a lock must go ahead. What stays is met again by the next sweep. */
export function discard(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {}
}
