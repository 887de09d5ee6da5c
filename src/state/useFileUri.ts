import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";
import { inBackground } from "@/services/background";
import type { FileData } from "@/services/device";
import { useApp, useHolder } from "./contexts";
import { type Remote, useRemote } from "./useRemote";

/** Something a view can show this file from. The plain copy lasts only as long as the component. */
export function useFileUri(file: FileData | undefined): string | undefined {
  const { plainCopies } = useApp().device;
  const [opened, setOpened] = useState<{ file: FileData; uri: string }>();

  useEffect(() => {
    if (!file) return;
    const copying = plainCopies.create(file);
    inBackground(copying.then(({ uri }) => setOpened({ file, uri })));
    return () => inBackground(copying.then((copy) => copy.release()));
  }, [file, plainCopies]);

  return opened?.file === file ? opened?.uri : undefined;
}

/** A stored picture, small. Undefined until it has loaded, so callers draw an icon meanwhile. */
export function usePreviewUri(key: string | null | undefined): string | undefined {
  const { device } = useApp();
  const { previews, family } = useHolder();
  const onDevice = useStore(family.files.store, (state) => state.onDevice.has(key ?? ""));
  const [, setLoaded] = useState<string>();

  useEffect(() => {
    if (!key || previews.peek(key)) return;
    const open = () => inBackground(previews.open(key).then(setLoaded));
    open();
    return device.lifecycle.onReconnect(open);
  }, [key, previews, device, onDevice]);

  return key ? previews.peek(key) : undefined;
}

export type OpenFile = Remote<{ uri: string; mime: FileData["mime"] }>;

/** Fetches a whole file and opens it for a view. `load` must be memoised. */
export function useOpenFile(load: () => Promise<FileData>): OpenFile {
  const { value: file, ...remote } = useRemote(load);
  const uri = useFileUri(file);
  return { ...remote, value: file && uri ? { uri, mime: file.mime } : undefined };
}

export function useStoredFile(key: string): OpenFile {
  const { files } = useHolder().family;
  return useOpenFile(useCallback(() => files.read(key), [files, key]));
}
