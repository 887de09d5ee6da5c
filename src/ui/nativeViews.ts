import { type ComponentType, createContext, use } from "react";

export interface MapProps {
  lat: number;
  lng: number;
  accuracyM: number | null;
}

export interface PictureViewProps {
  uri: string;
  label: string;
  /** 1 fits the view. Pinches, double taps and the wheel report back through `onZoom`. */
  zoom: number;
  onZoom(zoom: number): void;
}

export interface PdfViewProps extends PictureViewProps {
  password: string | undefined;
  /** The page in view, counted from 1. */
  onPage(page: number, pageCount: number): void;
  onError(reason: "password" | "unreadable"): void;
}

export const MAX_ZOOM = 5;

/** Views that need a native module, handed in by the entry. Each fills its parent. */
export interface NativeViews {
  /** Null without a Google Maps key. */
  Map: ComponentType<MapProps> | null;
  Picture: ComponentType<PictureViewProps>;
  Pdf: ComponentType<PdfViewProps>;
}

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const views = use(NativeViewsContext);
  if (!views) throw new Error("useNativeViews needs <Root> above it");
  return views;
}
