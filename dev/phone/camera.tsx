import { originalOf } from "@/platform/media/original.web";
import { prepare } from "@/platform/media/prepare";
import type { FileData, Picked } from "@/services/device";
import { requestPermission } from "./permissions";
import { photographSpecimen } from "./specimen";
import { showSystemScreen } from "./systemScreen";

let shotsTaken = 0;

export async function takePicture(): Promise<Picked<FileData>> {
  if ((await requestPermission("camera")) !== "granted") return "refused";
  const scene = await photographSpecimen(shotsTaken);
  const answer = await showSystemScreen(
    "Camera",
    <>
      <div
        role="img"
        aria-label="A specimen card on a table"
        ref={(viewfinder) => viewfinder?.append(scene)}
      />
      <button className="main" value="shutter">
        Take picture
      </button>
      <button>Cancel</button>
    </>,
  );
  if (!answer) return "cancelled";
  shotsTaken += 1;
  const shot = await new Promise<Blob | null>((resolve) => scene.toBlob(resolve, "image/jpeg", 0.95));
  return shot ? prepare(originalOf(shot), "camera") : "cancelled";
}
