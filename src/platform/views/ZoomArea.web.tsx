import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { PictureViewProps } from "@/ui/nativeViews";
import { clampZoom, type Point, type Size } from "./zoom";
import { addZoomGestures } from "./zoomGestures.web";

interface ZoomAreaProps extends Omit<PictureViewProps, "uri"> {
  plainWheelZooms: boolean;
  onScroll?(area: HTMLElement): void;
  /** Draws the content at its zoomed size. The area scrolls over it. */
  children(view: Size, area: HTMLElement): ReactNode;
}

/** Scrolls so that the spot that lay under `focus` before the content changed size lies there again. */
function holdFocus(area: HTMLElement, before: DOMRect, after: DOMRect, focus: Point | undefined): void {
  const frame = area.getBoundingClientRect();
  const { x, y } = focus ?? { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
  area.scrollBy(
    after.x + ((x - before.x) / before.width) * after.width - x,
    after.y + ((y - before.y) / before.height) * after.height - y,
  );
}

export function ZoomArea({
  label,
  zoom,
  onZoom,
  plainWheelZooms,
  onScroll,
  children,
}: ZoomAreaProps): ReactNode {
  const [area, setArea] = useState<HTMLDivElement | null>(null);
  const [view, setView] = useState<Size | null>(null);
  const content = useRef<HTMLDivElement>(null);
  const contentBefore = useRef<DOMRect>(undefined);
  // Several wheel or touch events can come between two renders, and each builds on the last.
  const wanted = useRef<{ zoom: number; focus?: Point }>({ zoom });

  const changeZoom = useEffectEvent((change: (zoom: number) => number, focus?: Point) => {
    const next = clampZoom(change(wanted.current.zoom));
    if (next === wanted.current.zoom) return;
    wanted.current = { zoom: next, focus };
    onZoom(next);
  });

  useEffect(() => {
    if (!area) return;
    return addZoomGestures(area, {
      plainWheelZooms,
      changeZoom: (change, focus) => changeZoom(change, focus),
    });
  }, [area, plainWheelZooms]);

  useEffect(() => {
    if (!area || !content.current) return;
    const observer = new ResizeObserver(() => {
      // The outer size, which stays the same when a scrollbar appears.
      setView({ width: area.offsetWidth, height: area.offsetHeight });
      contentBefore.current = content.current?.getBoundingClientRect();
    });
    observer.observe(area);
    observer.observe(content.current);
    return () => observer.disconnect();
  }, [area]);

  useLayoutEffect(() => {
    if (area && content.current && contentBefore.current) {
      holdFocus(area, contentBefore.current, content.current.getBoundingClientRect(), wanted.current.focus);
    }
    contentBefore.current = content.current?.getBoundingClientRect();
    wanted.current = { zoom };
  }, [area, zoom]);

  return (
    <div style={styles.fill}>
      <div
        ref={setArea}
        role="group"
        aria-label={label}
        tabIndex={0}
        onScroll={({ currentTarget }) => {
          contentBefore.current = content.current?.getBoundingClientRect();
          onScroll?.(currentTarget);
        }}
        style={{ ...styles.area, cursor: zoom > 1 ? "grab" : undefined }}
      >
        <div ref={content} style={styles.content}>
          {area && view && children(view, area)}
        </div>
      </div>
    </div>
  );
}

const styles = {
  fill: { position: "relative", flex: 1, alignSelf: "stretch" },
  area: {
    position: "absolute",
    inset: 0,
    display: "flex",
    overflow: "auto",
    overflowAnchor: "none",
    overscrollBehavior: "contain",
    touchAction: "pan-x pan-y",
    userSelect: "none",
    outlineOffset: -3,
  },
  // Automatic margins centre small content, and unlike alignment leave all of large content reachable.
  content: { flex: "none", margin: "auto" },
} satisfies Record<string, CSSProperties>;
