import { type ReactNode, useState } from "react";
import type { FileData, Picked } from "@/services/device";
import { useApp } from "@/state/contexts";
import { errorText } from "@/state/errorText";
import { Button } from "@/ui/Button";
import { ErrorText } from "@/ui/FieldFrame";
import { Notice } from "@/ui/status";

type Source = "takePicture" | "pickPicture" | "pickFile";

interface Attaching {
  /** The props of the button for one source. */
  from(source: Source): { busy: boolean; onPress(): void };
  /** Why the last try gave no file, and what to do instead. */
  problem: ReactNode;
}

/** Gets a picture or file from the device into a form's field. */
export function useAttach(
  attach: (pick: () => Promise<Picked<FileData>>) => Promise<Picked<FileData>>,
): Attaching {
  const { media, phone } = useApp().device;
  const [{ busyWith, refused, error }, setStatus] = useState<{
    busyWith?: Source;
    refused?: boolean;
    error?: string;
  }>({});

  async function pickFrom(source: Source) {
    setStatus({ busyWith: source });
    try {
      setStatus({ refused: (await attach(() => media[source]())) === "refused" });
    } catch (failure) {
      setStatus({ error: errorText(failure) });
    }
  }

  return {
    from: (source) => ({ busy: busyWith === source, onPress: () => void pickFrom(source) }),
    problem: refused ? (
      <Notice
        icon="camera-outline"
        title="The camera is not allowed"
        text="Choose a picture or file that you already have, or allow the camera."
      >
        {phone && (
          <Button look="quiet" size="compact" label="Open Settings" onPress={phone.openAppSettings} />
        )}
      </Notice>
    ) : (
      <ErrorText>{error}</ErrorText>
    ),
  };
}
