/** Device capabilities. Each entry point supplies its own implementations. */

export type Unsubscribe = () => void;

/** SQLite's limit on the parameters of one statement. */
export const MAX_BATCH_KEY_COUNT = 999;

/** A call accepts at most `MAX_BATCH_KEY_COUNT` keys. */
export interface KeyValueStore {
  /** Returns null for a missing key. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CryptoProvider {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns the SHA-256 digest of the UTF-8 text in lower-case hexadecimal. */
  hashSha256(text: string): Promise<string>;
}

export interface Clock {
  /** Wall-clock time. It jumps when the user or the network changes the device's clock. */
  getEpochMs(): number;
  /** Never decreases. Its origin changes at each start, and it can pause while the device sleeps. */
  getMonotonicMs(): number;
  /** Minutes by which local time is ahead of UTC at the given instant. */
  getUtcOffsetMinutes(epochMs: number): number;
  /** Calls `callback` once after `delayMs`. The returned function cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
}

export interface Connectivity {
  /** Reports the current state soon after subscribing, and then each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Reports each move between the foreground and the background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface FileWriter {
  appendText(text: string): Promise<void>;
  /** Returns the URI of the finished file. */
  close(): Promise<string>;
}

export interface ExportFiles {
  /** Creates a UTF-8 file in the cache directory, replacing any file with that name. */
  createFile(fileName: string): Promise<FileWriter>;
  /** Deletes every exported file, generated PDF and copy of a picked file. */
  deleteAll(): Promise<void>;
}

export interface Sharing {
  /** Resolves when the share sheet closes, whether or not the user chose a destination. */
  shareText(content: { title: string; text: string }): Promise<void>;
  shareFile(file: { title: string; uri: string; kind: 'csv' | 'pdf' | 'backup' }): Promise<void>;
}

export interface Printing {
  /** Resolves when the print dialog closes, whether or not the user printed. */
  printHtml(html: string): Promise<void>;
  /** Returns the URI of a PDF named `fileName` in the cache directory. */
  createPdf(html: string, fileName: string): Promise<string>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Returns null when the user cancels. */
  pickFile(kind: 'csv' | 'backup'): Promise<PickedFile | null>;
}

export interface AuthBrowser {
  /** Opens `url` and returns the callback URL, or null when the user closes the browser. */
  openAuthSession(url: string): Promise<string | null>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'error'): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

export interface DeviceInfo {
  appVersion: string;
  /** ISO 4217 code of the device's region, if the device reports one. */
  regionCurrency: string | null;
}

export interface DevicePlatform {
  keyValueStore: KeyValueStore;
  crypto: CryptoProvider;
  clock: Clock;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  exportFiles: ExportFiles;
  sharing: Sharing;
  printing: Printing;
  filePicker: FilePicker;
  haptics: Haptics;
  wakeLock: WakeLock;
  deviceInfo: DeviceInfo;
}
