import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Pdf from "react-native-pdf";
import { space } from "@/theme/tokens";
import { MAX_ZOOM, type PdfViewProps } from "@/ui/nativeViews";
import { clampZoom } from "./zoom";

const FIT_WIDTH = 0;
/** Too small to see, and enough for the native view to notice a new `scale`. */
const NUDGE = 0.0001;

export function PdfView({ uri, label, password, zoom, onZoom, onPage, onError }: PdfViewProps): ReactNode {
  // Android reloads the document whenever `scale` changes, so a pinch must not be fed back into it.
  const [shownZoom, setShownZoom] = useState(zoom);
  const [scale, setScale] = useState(zoom);
  const [askedZoom, setAskedZoom] = useState(zoom);
  if (zoom !== askedZoom) {
    setAskedZoom(zoom);
    setShownZoom(zoom);
    if (zoom !== shownZoom) setScale(zoom === scale ? zoom + NUDGE : zoom);
  }

  const page = useRef(1);
  function reportPage(shown: number, pageCount: number): void {
    page.current = shown;
    onPage(shown, pageCount);
  }

  function reportZoom(nativeScale: number): void {
    const rounded = clampZoom(Math.round(nativeScale * 100) / 100);
    setShownZoom(rounded);
    onZoom(rounded);
  }

  return (
    <View aria-label={label} style={styles.fill}>
      <Pdf
        // iOS tries a password only as it opens the file.
        key={password}
        source={{ uri }}
        password={password}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH}
        spacing={space.md}
        scale={scale}
        maxScale={MAX_ZOOM}
        onScaleChanged={reportZoom}
        onLoadComplete={(pageCount) => reportPage(page.current, pageCount)}
        onPageChanged={reportPage}
        onError={({ message }) =>
          onError(message.startsWith("Password required") ? "password" : "unreadable")
        }
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: "transparent" } });
