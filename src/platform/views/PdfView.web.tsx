import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { ActivityIndicator } from "react-native";
import { colors, space } from "@/theme/tokens";
import type { PdfViewProps } from "@/ui/nativeViews";
import { PdfPage } from "./PdfPage.web";
import { ZoomArea } from "./ZoomArea.web";

/** About a sheet of paper, on a desktop screen. */
const MAX_FITTED_WIDTH = 860;

/** Reads at a line that moves down the view as it scrolls, so that even a short last page gets its turn. */
function pageInView(area: HTMLElement): number {
  const progress = area.scrollTop / Math.max(1, area.scrollHeight - area.clientHeight);
  const line = area.getBoundingClientRect().top + progress * area.clientHeight;
  const pages = [...area.querySelectorAll("[role=img]")];
  return Math.max(1, pages.filter((page) => page.getBoundingClientRect().top <= line).length);
}

function Document({ uri, label, password, zoom, onZoom, onPage, onError }: PdfViewProps): ReactNode {
  const [pages, setPages] = useState<PDFPageProxy[] | null>(null);

  const reportOpened = useEffectEvent((pageCount: number) => onPage(1, pageCount));
  const reportFailure = useEffectEvent(({ name }: Error) =>
    onError(name === "PasswordException" ? "password" : "unreadable"),
  );

  useEffect(() => {
    const lifetime = new AbortController();
    import("./pdfDocument.web")
      .then(({ openPdf }) => openPdf(uri, password, lifetime.signal))
      .then((opened) => {
        lifetime.signal.throwIfAborted();
        setPages(opened);
        reportOpened(opened.length);
      })
      .catch((error: Error) => {
        if (!lifetime.signal.aborted) reportFailure(error);
      });
    return () => lifetime.abort();
  }, [uri, password]);

  if (!pages)
    return <ActivityIndicator aria-label="Opening the PDF" color={colors.fieldBorder} style={{ flex: 1 }} />;

  return (
    <ZoomArea
      label={label}
      zoom={zoom}
      onZoom={onZoom}
      plainWheelZooms={false}
      onScroll={(area) => onPage(pageInView(area), pages.length)}
    >
      {(view, area) => (
        <div style={{ display: "grid", gap: space.md * zoom, paddingBlock: space.md * zoom }}>
          {pages.map((page) => (
            <PdfPage
              key={page.pageNumber}
              page={page}
              width={Math.min(view.width - 2 * space.md, MAX_FITTED_WIDTH) * zoom}
              area={area}
            />
          ))}
        </div>
      )}
    </ZoomArea>
  );
}

/** Another file or password starts afresh. */
export function PdfView(props: PdfViewProps): ReactNode {
  return <Document key={`${props.uri} ${props.password}`} {...props} />;
}
