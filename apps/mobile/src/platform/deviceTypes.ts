import type { Bounds } from "@gravelnote/domain/geometry";
import type { Fix } from "@gravelnote/domain/recording";

export type Unsubscribe = () => void;

/** The source of time for all product code. Instants are epoch milliseconds. */
export type Clock = { now(): number };

export type SqlValue = string | number | null;

/** One raw SQLite connection. It has no queue; `db/` serializes access. */
export type SqliteConnection = {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: readonly SqlValue[]): Promise<{ changeCount: number }>;
  selectRows(sql: string, parameters: readonly SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
};

export type SqliteDriver = {
  openConnection(fileName: string): Promise<SqliteConnection>;
  /** The caller closes the connection first. A missing file is not an error. */
  deleteFile(fileName: string): Promise<void>;
};

export type PermissionStatus = "undetermined" | "granted" | "denied";

export type LocationAccess = {
  foreground: PermissionStatus;
  background: PermissionStatus;
  isPrecise: boolean;
  areServicesEnabled: boolean;
};

export type LiveFix = Fix & { headingDeg: number | null; isMocked: boolean };

export type LocationService = {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<LocationAccess>;
  requestBackgroundPermission(): Promise<LocationAccess>;
  /** Delivers foreground fixes for display and navigation. The recorder does not use them. */
  watchPosition(onFix: (fix: LiveFix) => void): Unsubscribe;
  /** Starts the task whose batches the entry point passes to the recorder. Idempotent. */
  startRecordingUpdates(): Promise<void>;
  /** Idempotent. */
  stopRecordingUpdates(): Promise<void>;
};

/** `uri` is a temporary JPEG of at most 1,600 px a side; `FileService.importFile` makes it permanent. */
export type PhotoResult = { status: "picked"; uri: string } | { status: "cancelled" } | { status: "denied" };

export type CameraService = {
  takePhoto(): Promise<PhotoResult>;
  pickLibraryPhoto(): Promise<PhotoResult>;
  /** Returns, once, the URI of a photo taken while Android destroyed the app's activity. */
  recoverPendingPhoto(): Promise<string | null>;
};

export type FileTransferRequest = {
  path: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
};

/** Every `path` is relative to the app's document directory. Parent directories are created as needed. */
export type FileService = {
  /** Moves the temporary file at `sourceUri` to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Returns a URI that `Image` can display. */
  resolveUri(path: string): Promise<string>;
  /** A missing file is not an error. */
  deleteFile(path: string): Promise<void>;
  /** A missing directory is not an error. */
  deleteDirectory(path: string): Promise<void>;
  getAvailableBytes(): Promise<number>;
  /** POSTs the file as the request body. Resolves for every HTTP status; rejects without a response. */
  uploadFile(request: FileTransferRequest): Promise<{ status: number; body: string }>;
  /** Writes `path` only after a complete 200 response with content type image/jpeg. Rejects without a response. */
  downloadFile(request: FileTransferRequest): Promise<{ status: number }>;
};

export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
};

export type NetworkService = {
  /** True unless the device reports that it has no connection. */
  isOnline(): boolean;
  subscribe(onChange: (isOnline: boolean) => void): Unsubscribe;
};

export type AppStateService = {
  isActive(): boolean;
  subscribe(onChange: (isActive: boolean) => void): Unsubscribe;
};

export type BatteryService = {
  /** Returns the charge in [0, 1], or null if unknown. */
  getLevel(): Promise<number | null>;
};

export type HapticKind = "selection" | "impact" | "success" | "warning";

export type HapticsService = { playFeedback(kind: HapticKind): void };

export type KeepAwakeService = {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(tag: string): Unsubscribe;
};

export type LinkService = {
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
};

type MapPackProgress = { fraction: number; byteCount: number };

export type MapPackRequest = {
  name: string;
  bounds: Bounds;
  signal: AbortSignal;
  onProgress(progress: MapPackProgress): void;
};

export type OfflineMapService = {
  /** False in a build without a Mapbox token, which has no tiles to download. */
  isAvailable: boolean;
  /** Creates or resumes the pack. Resolves when it is complete; rejects on failure or abort. */
  downloadPack(request: MapPackRequest): Promise<{ byteCount: number }>;
  /** A missing pack is not an error. */
  deletePack(name: string): Promise<void>;
};
