export type RecordKey = { type: string; id: string };

export type RecordVersion = { updatedAt: number; deleted: boolean };

/** One version of a record. `data` is absent on a tombstone. */
export type SyncRecord = RecordKey & RecordVersion & { data?: unknown };

/** `byteCount` is the size of the record's serialized data. */
export type OutboxEntry = RecordKey & { deleted: boolean; byteCount: number };

export type Rejection = { code: string; message: string };

export type PushResult = RecordKey & {
  status: "applied" | "superseded" | "rejected" | "deferred";
  /** The winning version of a superseded record. */
  record?: SyncRecord;
  /** The cause of a rejection. */
  error?: Rejection;
};

export type PushResponse = { epoch?: string; results: PushResult[] };

export type PullPage = { epoch: string; records: SyncRecord[]; cursor: string; hasMore: boolean };

/** Delivers the outbox entries of `types`, which lists parents before children, to one server route. */
export type PushRoute = {
  types: readonly string[];
  /** Defaults to 100. */
  maxRecordCount?: number;
  sendRecords(records: SyncRecord[], signal: AbortSignal): Promise<PushResponse>;
};

export type PageFetcher = (cursor: string | null, signal: AbortSignal) => Promise<PullPage>;

export type SyncStep = (signal: AbortSignal) => Promise<void>;

/** An idempotent upload or download. Transfers with the same `key` never overlap. */
export type Transfer = { key: string; run: SyncStep };

export type TransferQueue = {
  /** Lists outstanding transfers, the most urgent first. */
  listTransfers(): Promise<Transfer[]>;
  /** How many transfers run at once. Defaults to 1. */
  concurrency?: number;
};

/** The engine's view of local storage. Each method is atomic. */
export type SyncStore = {
  /** Lists entries in order of writing, without the rejected ones. */
  listPendingEntries(type: string): Promise<OutboxEntry[]>;
  /** Returns the current version of each key that is still pending, in the order of `keys`. */
  loadPendingRecords(keys: readonly RecordKey[]): Promise<SyncRecord[]>;
  applyPushResults(sentRecords: readonly SyncRecord[], results: readonly PushResult[]): Promise<void>;
  getCursor(): Promise<string | null>;
  /** Stores the page's records together with its cursor. */
  applyPullPage(page: PullPage): Promise<void>;
  /** If `epoch` differs from the stored one, queues every record and file again and clears the cursor. */
  adoptEpoch(epoch: string): Promise<void>;
  /** Calls `listener` after a commit that added an outbox entry. */
  subscribeToWrites(listener: () => void): () => void;
};
