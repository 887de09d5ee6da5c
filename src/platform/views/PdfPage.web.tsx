import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { colors, shadows } from "@/theme/tokens";

/** Browsers refuse or blur a very large canvas, so a zoomed page is drawn as tiles of at most this. */
const MAX_TILE_PIXELS = 5_000_000;
/** A tile is drawn when it comes this near the view, and dropped when it leaves. */
const NEAR_VIEW = "50%";

interface PdfPageProps {
  page: PDFPageProxy;
  width: number;
  /** The element that scrolls the pages. */
  area: HTMLElement;
}

interface TileProps extends Omit<PdfPageProps, "width"> {
  /** Device pixels for each of the page's points. */
  scale: number;
  /** The page is cut into this many rows and columns, and `index` counts through them. */
  divisions: number;
  index: number;
}

function Tile({ page, area, scale, divisions, index }: TileProps): ReactNode {
  const holder = useRef<HTMLDivElement>(null);
  const [near, setNear] = useState(false);
  const column = index % divisions;
  const row = Math.floor(index / divisions);

  useEffect(() => {
    const observer = new IntersectionObserver((changes) => setNear(changes.at(-1)?.isIntersecting ?? false), {
      root: area,
      rootMargin: NEAR_VIEW,
    });
    if (holder.current) observer.observe(holder.current);
    return () => observer.disconnect();
  }, [area]);

  useEffect(() => {
    if (!near) return holder.current?.replaceChildren();
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement("canvas");
    canvas.width = Math.round(viewport.width / divisions);
    canvas.height = Math.round(viewport.height / divisions);
    canvas.style.cssText = "display: block; width: 100%; height: 100%";
    const transform = [1, 0, 0, 1, -column * canvas.width, -row * canvas.height];
    const drawing = page.render({ canvas, viewport, transform });
    // The last canvas stays, stretched, until the sharp one is ready. A cancelled drawing rejects.
    drawing.promise.then(() => holder.current?.replaceChildren(canvas)).catch(() => {});
    return () => drawing.cancel();
  }, [near, page, scale, divisions, column, row]);

  const share = (count: number) => `${(100 * count) / divisions}%`;
  return (
    <div
      ref={holder}
      style={{
        position: "absolute",
        left: share(column),
        top: share(row),
        width: share(1),
        height: share(1),
      }}
    />
  );
}

export function PdfPage({ page, width, area }: PdfPageProps): ReactNode {
  const points = page.getViewport({ scale: 1 });
  const sharpScale = (width * window.devicePixelRatio) / points.width;
  const oneTileScale = Math.sqrt(MAX_TILE_PIXELS / (points.width * points.height));
  const divisions = Math.ceil(sharpScale / oneTileScale);
  const height = (width * points.height) / points.width;
  return (
    <div
      role="img"
      aria-label={`Page ${page.pageNumber}`}
      style={{ position: "relative", width, height, background: colors.white, boxShadow: shadows.raised }}
    >
      <Tile page={page} area={area} scale={Math.min(sharpScale, oneTileScale)} divisions={1} index={0} />
      {divisions > 1 &&
        Array.from({ length: divisions ** 2 }, (_, index) => (
          <Tile
            key={`${index} of ${divisions}`}
            page={page}
            area={area}
            scale={sharpScale}
            divisions={divisions}
            index={index}
          />
        ))}
    </div>
  );
}
