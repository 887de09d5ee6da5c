import type { Cancel } from "@domain/clock";
import type { FileMime } from "@domain/records";

// Everything the app asks of a phone or a browser. An entry hands one `Device` in.
// A failure that the parent can act on is thrown as an `ApiError`, whose message is shown.

export type Bytes = Uint8Array<ArrayBuffer>;

export interface FileData {
  bytes: Bytes;
  mime: FileMime;
}

/** Keys use only letters, digits, dots and dashes. A write is whole or absent, even after a crash. */
export interface Shelf<Value> {
  get(key: string): Promise<Value | null>;
  set(key: string, value: Value): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Storage {
  /** Session tokens: the keychain, or the tab's sessionStorage. A browser keeps all the rest in memory. */
  tokens: Shelf<string>;
  /** Small values that never leave this device: the keychain. */
  secrets: Shelf<string>;
  /** Sealed values of up to a few megabytes: AsyncStorage. */
  cache: Shelf<string>;
  /** Sealed files in the app's private folder. */
  files: Shelf<Bytes> & { keys(): Promise<string[]> };
}

export interface Cryptography {
  randomBytes(count: number): Bytes;
  sha256(bytes: Bytes): Promise<Bytes>;
  /** AES-256-GCM. `open` rejects what was changed, or sealed under another key. */
  seal(key: Bytes, plain: Bytes): Promise<Bytes>;
  open(key: Bytes, sealed: Bytes): Promise<Bytes>;
}

export type Presence = "active" | "inactive" | "background";

export interface Lifecycle {
  onPresence(listener: (presence: Presence) => void): Cancel;
  /** Only a hint that a retry is worth it: the network's own word is not to be trusted. */
  onReconnect(listener: () => void): Cancel;
}

/** What only a browser tab has. */
export interface Tab {
  /** A key, click, touch or scroll. */
  onInteraction(listener: () => void): Cancel;
  /** Makes the browser ask before closing or reloading, whenever `hasUnsent` says so. */
  guardClose(hasUnsent: () => boolean): Cancel;
}

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** By the device's wall clock. */
  takenAt: number;
  /** The parent allowed only an approximate location. */
  coarse: boolean;
}

/** `undetermined` also covers a refusal after which the system lets the app ask again. */
export type Permission = "granted" | "undetermined" | "denied";

export interface Locator {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Null when location is off or has failed. Neither call rejects, but either may never answer. */
  current(): Promise<Fix | null>;
  lastKnown(): Promise<Fix | null>;
}

export type Picked<Value> = Value | "cancelled" | "refused";

/** Pictures come back as upright JPEGs without metadata, at most 2000 px wide; PDFs come back unchanged. */
export interface Media {
  takePicture(): Promise<Picked<FileData>>;
  pickPicture(): Promise<Picked<FileData>>;
  /** A picture or a PDF, told apart by content. */
  pickFile(): Promise<Picked<FileData>>;
  /** The picture that was being taken when Android ended the app to free memory. */
  recoverPicture(): Promise<FileData | null>;
}

/** A file in the clear, for as long as a view or an upload needs it: a temporary file or a blob URL. */
export interface PlainCopy {
  uri: string;
  /** What this platform's FormData takes as a file. */
  formPart: Blob;
  release(): void;
}

export interface PlainCopies {
  create(file: FileData): Promise<PlainCopy>;
  /** Also removes what pickers, printing, sharing and earlier launches left behind. */
  releaseAll(): void;
}

export interface LargeDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** Ways of handing a file to the parent: the share sheet on a phone, a download in a browser. */
export interface Output {
  saveFile(fileName: string, file: FileData): Promise<void>;
  /** Fetches a ZIP without holding it in the app's memory, and resolves to the step that hands it over. */
  download(request: LargeDownload): Promise<() => Promise<void>>;
  /** Opens the print dialog, which can also save a PDF, for a whole HTML document. */
  print(html: string): Promise<void>;
}

export interface AddressBookEntry {
  name: string;
  /** As stored on the device, mobile numbers first. */
  phones: string[];
  emails: string[];
}

export interface Links {
  /** False when nothing on this device opens it. */
  open(url: string): Promise<boolean>;
}

/** What only a phone has. */
export interface Phone {
  pickContact(): Promise<Picked<AddressBookEntry>>;
  /** False when the composer cannot open. It never says whether the text was sent. */
  composeText(numbers: string[], text: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
  openWebAccount(): Promise<void>;
}

export interface Device {
  /** As the list of signed-in devices shows it: "iPhone 15", "Chrome on Windows". */
  name: string;
  /** The country in the device's settings, as a first guess at sign-up. */
  region: string | null;
  storage: Storage;
  crypto: Cryptography;
  lifecycle: Lifecycle;
  locator: Locator;
  media: Media;
  plainCopies: PlainCopies;
  output: Output;
  links: Links;
  /** False when the write was refused, as browsers do without focus. */
  writeClipboard(text: string): Promise<boolean>;
  /** Set on the parent's own phone, which keeps a sealed copy and checks the PIN itself. */
  phone: Phone | null;
  /** Set in a browser, which may be borrowed: it keeps nothing, and locks when idle. */
  tab: Tab | null;
}
