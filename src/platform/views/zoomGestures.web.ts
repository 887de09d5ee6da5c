import type { Cancel } from "@domain/clock";
import { type Point, zoomAfterDoubleTap } from "./zoom";

const KEY_STEP = 1.25;
const ZOOM_KEYS: Record<string, (zoom: number) => number> = {
  "+": (zoom) => zoom * KEY_STEP,
  "=": (zoom) => zoom * KEY_STEP,
  "-": (zoom) => zoom / KEY_STEP,
  "0": () => 1,
};
/** A trackpad sends many small deltas and a mouse a few large ones. Capping them suits both. */
const MAX_WHEEL_DELTA = 25;

interface ZoomGestures {
  /** Whether the wheel zooms without Ctrl, which a trackpad's pinch also sets. */
  plainWheelZooms: boolean;
  /** `focus` is in the window's coordinates. */
  changeZoom(change: (zoom: number) => number, focus?: Point): void;
}

const pointOf = ({ clientX, clientY }: MouseEvent): Point => ({ x: clientX, y: clientY });

function pinchOf({ touches }: TouchEvent): { spread: number; centre: Point } | null {
  const [a, b] = [touches[0], touches[1]];
  if (!a || !b) return null;
  return {
    spread: Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY),
    centre: { x: (a.clientX + b.clientX) / 2, y: (a.clientY + b.clientY) / 2 },
  };
}

/** Adds zooming and dragging to a scrolling element. One finger and the arrow keys already scroll it. */
export function addZoomGestures(area: HTMLElement, { plainWheelZooms, changeZoom }: ZoomGestures): Cancel {
  const subscription = new AbortController();
  const on = <Type extends keyof HTMLElementEventMap>(
    type: Type,
    listener: (event: HTMLElementEventMap[Type]) => void,
  ) => area.addEventListener(type, listener, { passive: false, signal: subscription.signal });

  on("wheel", (event) => {
    if (!plainWheelZooms && !event.ctrlKey) return;
    event.preventDefault();
    const delta = Math.max(-MAX_WHEEL_DELTA, Math.min(MAX_WHEEL_DELTA, event.deltaY));
    changeZoom((zoom) => zoom * Math.exp(-delta / 100), pointOf(event));
  });

  on("dblclick", (event) => changeZoom(zoomAfterDoubleTap, pointOf(event)));

  on("keydown", (event) => {
    const change = ZOOM_KEYS[event.key];
    if (change && !event.ctrlKey && !event.metaKey) changeZoom(change);
  });

  let lastSpread: number | undefined;
  on("touchstart", (event) => (lastSpread = pinchOf(event)?.spread));
  on("touchmove", (event) => {
    const pinch = pinchOf(event);
    if (!pinch || !lastSpread) return;
    if (event.cancelable) event.preventDefault();
    const growth = pinch.spread / lastSpread;
    lastSpread = pinch.spread;
    changeZoom((zoom) => zoom * growth, pinch.centre);
  });

  on("pointerdown", ({ pointerType, button, target, pointerId }) => {
    // The area itself is the target only on its scrollbars and empty margins.
    if (pointerType === "mouse" && button === 0 && target !== area) area.setPointerCapture(pointerId);
  });
  on("pointermove", ({ pointerId, movementX, movementY }) => {
    if (area.hasPointerCapture(pointerId)) area.scrollBy(-movementX, -movementY);
  });

  return () => subscription.abort();
}
