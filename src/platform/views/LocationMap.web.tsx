import type { CSSProperties, ReactNode } from "react";
import type { MapProps, NativeViews } from "@/ui/nativeViews";
import type { BuildSettings } from "../settings";

const STREET_ZOOM = "16";
const frame: CSSProperties = { flex: 1, width: "100%", minHeight: 0, border: 0 };

export function mapFor({ webMapKey }: BuildSettings): NativeViews["Map"] {
  if (!webMapKey) return null;
  return function LocationMap({ lat, lng }: MapProps): ReactNode {
    const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    const query = new URLSearchParams({ key: webMapKey, q: place, zoom: STREET_ZOOM });
    return (
      <iframe
        title="Map of your location"
        src={`https://www.google.com/maps/embed/v1/place?${query}`}
        // Google checks the key against the site, and has no need of the page's path.
        referrerPolicy="strict-origin"
        style={frame}
      />
    );
  };
}
