import { type ReactNode, useState } from "react";
import type { PictureViewProps } from "@/ui/nativeViews";
import { fitInside, type Size } from "./zoom";
import { ZoomArea } from "./ZoomArea.web";

/** The view's size is rounded, and half a pixel too much would bring scrollbars. */
const ROUNDING_PX = 1;

export function PictureView({ uri, label, zoom, onZoom }: PictureViewProps): ReactNode {
  const [picture, setPicture] = useState<Size | null>(null);

  function zoomedSize(view: Size): Size {
    if (!picture) return { width: 0, height: 0 };
    const { width, height } = fitInside(view, picture);
    return { width: width * zoom - ROUNDING_PX, height: height * zoom - ROUNDING_PX };
  }

  return (
    <ZoomArea label="Picture viewer" zoom={zoom} onZoom={onZoom} plainWheelZooms>
      {(view) => (
        <img
          src={uri}
          alt={label}
          draggable={false}
          onLoad={({ currentTarget: image }) =>
            setPicture({ width: image.naturalWidth, height: image.naturalHeight })
          }
          style={{ display: "block", ...zoomedSize(view) }}
        />
      )}
    </ZoomArea>
  );
}
