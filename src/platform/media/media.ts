import { ApiError } from "@domain/errors";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import type { FileData, Media, Picked } from "@/services/device";
import { isNativeFailure } from "../outcome";
import { discard, type Scratch } from "../scratch";
import { originalOf } from "./original";
import { prepare, type Source } from "./prepare";

type Picker = () => Promise<{ assets: { uri: string }[] | null }>;

const ONE_PICTURE: ImagePickerOptions = { mediaTypes: "images" };

const FAILURES: Record<Source, string> = {
  camera: "The camera could not be used. Try again, or choose a file.",
  pictures: "That picture could not be fetched. Try again, or choose another one.",
  files: "That file could not be fetched. Try again, or choose another one.",
};

async function pickAndPrepare(source: Source, picker: Picker): Promise<Picked<FileData>> {
  let copy: File | undefined;
  try {
    const asset = (await picker()).assets?.[0];
    if (!asset) return "cancelled";
    copy = new File(asset.uri);
    return await prepare(originalOf(copy), source);
  } catch (error) {
    // Before Android 10 the camera also asks for storage, by itself.
    if (isNativeFailure(error, "ERR_USER_REJECTED_PERMISSIONS")) return "refused";
    throw error instanceof ApiError ? error : new ApiError("UNAVAILABLE", { message: FAILURES[source] });
  } finally {
    if (copy) discard(copy);
  }
}

const interruptedPicker: Picker = async () => {
  const pending = await getPendingResultAsync();
  return pending && "assets" in pending ? pending : { assets: null };
};

export function createMedia(scratch: Scratch): Media {
  const pick = (source: Source, picker: Picker) => scratch.protect(() => pickAndPrepare(source, picker));

  // Begun at once, because the sweep at launch would delete the interrupted picture.
  let recovered: Promise<FileData | null> = pick("camera", interruptedPicker).then(
    (picked) => (typeof picked === "string" ? null : picked),
    () => null,
  );

  return {
    async takePicture() {
      // The iOS camera fails without ever asking.
      if (!(await requestCameraPermissionsAsync()).granted) return "refused";
      return pick("camera", () => launchCameraAsync(ONE_PICTURE));
    },

    pickPicture: () => pick("pictures", () => launchImageLibraryAsync(ONE_PICTURE)),

    pickFile: () =>
      pick("files", () =>
        getDocumentAsync({ type: ["image/*", "application/pdf"], copyToCacheDirectory: true }),
      ),

    recoverPicture() {
      const picture = recovered;
      recovered = Promise.resolve(null);
      return picture;
    },
  };
}
