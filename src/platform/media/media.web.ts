import type { FileData, Media, Picked } from "@/services/device";
import { listen } from "../domEvents.web";
import { originalOf } from "./original.web";
import { prepare, type Source } from "./prepare";

const PICTURE_TYPES = "image/jpeg,image/png,.heic,.heif";

function chooseFile(source: Source): Promise<File | undefined> {
  const input = document.createElement("input");
  input.type = "file";
  input.hidden = true;
  input.accept = source === "files" ? `${PICTURE_TYPES},application/pdf` : PICTURE_TYPES;
  if (source === "camera") input.setAttribute("capture", "environment");
  return new Promise((resolve) => {
    listen(input, ["change", "cancel"], () => {
      input.remove();
      resolve(input.files?.[0]);
    });
    // Safari on iOS sends no event to an input outside the document.
    document.body.append(input);
    input.click();
  });
}

async function pick(source: Source): Promise<Picked<FileData>> {
  const file = await chooseFile(source);
  return file ? prepare(originalOf(file), source) : "cancelled";
}

export const media: Media = {
  takePicture: () => pick("camera"),
  pickPicture: () => pick("pictures"),
  pickFile: () => pick("files"),
  recoverPicture: async () => null,
};
