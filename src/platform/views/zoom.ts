import { MAX_ZOOM } from "@/ui/nativeViews";

const DOUBLE_TAP_ZOOM = 2.5;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

// These are worklets because the phone's gestures call them on the UI thread.

export function clampZoom(zoom: number): number {
  "worklet";
  return Math.min(MAX_ZOOM, Math.max(1, zoom));
}

export function zoomAfterDoubleTap(zoom: number): number {
  "worklet";
  return zoom > 1 ? 1 : DOUBLE_TAP_ZOOM;
}

/** The size at which all of a picture shows in a view. */
export function fitInside(view: Size, picture: Size): Size {
  "worklet";
  const scale = Math.min(view.width / picture.width, view.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}
