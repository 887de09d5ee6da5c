import type { NativeViews } from "@/ui/nativeViews";
import type { BuildSettings } from "../settings";
import { mapFor } from "./LocationMap";
import { PdfView } from "./PdfView";
import { PictureView } from "./PictureView";

export function createNativeViews(settings: BuildSettings): NativeViews {
  return { Map: mapFor(settings), Picture: PictureView, Pdf: PdfView };
}
