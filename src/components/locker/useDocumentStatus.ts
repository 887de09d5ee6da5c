import { expiryNotice } from "@domain/dates";
import type { DocumentSummary } from "@domain/records";
import { useStore } from "zustand";
import { useApp, useHolder } from "@/state/contexts";
import type { ChipProps } from "@/ui/Chip";
import { HELD_CHIP } from "../account/HoldNotice";

interface DocumentStatus {
  /** The one thing about it that most needs saying. */
  chip: ChipProps | null;
  pending: boolean;
  /** It opens with no signal. */
  onPhone: boolean;
}

export function useDocumentStatus({ fileKeys, expiry, held }: DocumentSummary): DocumentStatus {
  const { clock, device } = useApp();
  const { queue, files, uploadProgress } = useHolder().family;
  const pending = useStore(queue.store, ({ uploads }) => fileKeys.some((key) => uploads[key] === null));
  const percent = useStore(uploadProgress, ({ key, fraction }) =>
    key && fileKeys.includes(key) ? Math.round(fraction * 100) : null,
  );
  const stored = useStore(
    files.store,
    ({ onDevice }) => fileKeys.length > 0 && fileKeys.every((key) => onDevice.has(key)),
  );

  function chip(): ChipProps | null {
    if (held) return HELD_CHIP;
    if (pending)
      return {
        text: percent === null ? "Pending upload" : `Uploading ${percent}%`,
        icon: "cloud-upload-outline",
      };
    const notice = expiryNotice(expiry, clock.now());
    return (
      notice && {
        text: notice.text,
        tone: "warning",
        icon: notice.expired ? "alert-circle-outline" : undefined,
      }
    );
  }

  return { chip: chip(), pending, onPhone: device.phone !== null && stored && !pending };
}
