import { offlineManager } from "@rnmapbox/maps";

import { MAP_STYLE_URL } from "./mapboxSetup";
import { createOfflineMapService, PROGRESS_TIMEOUT_MS } from "./offlineMapService";

type Listener = (pack: unknown, payload: object) => void;

const mockPack = { metadata: {}, status: jest.fn(), resume: jest.fn(), pause: jest.fn() };
const mockNative: { hasPack: boolean; listeners: Listener[] } = { hasPack: false, listeners: [] };

jest.mock("@rnmapbox/maps", () => ({
  offlineManager: {
    getPack: async () => (mockNative.hasPack ? mockPack : undefined),
    createPack: jest.fn(async ({ metadata }, ...listeners) => {
      if (mockNative.hasPack) throw new Error("Offline pack already exists");
      mockPack.metadata = metadata;
      Object.assign(mockNative, { hasPack: true, listeners });
    }),
    deletePack: async () => Object.assign(mockNative, { hasPack: false }),
    subscribe: async (_name: string, ...listeners: Listener[]) => Object.assign(mockNative, { listeners }),
    unsubscribe: () => Object.assign(mockNative, { listeners: [] }),
  },
}));

const BOUNDS = { south: -37.5, west: 146, north: -37, east: 146.5 };
const PARTIAL = { state: "active", completedResourceCount: 1, requiredResourceCount: 4, completedResourceSize: 100 };
const COMPLETE = { ...PARTIAL, state: "complete", completedResourceCount: 4, completedResourceSize: 400 };
const offlineMaps = createOfflineMapService(async () => {});

/** `outcome` resolves to the download's result, or to its error message. */
async function startDownload(bounds = BOUNDS) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const outcome = offlineMaps
    .downloadPack({ name: "event", bounds, signal: controller.signal, onProgress })
    .catch((error: Error) => error.message);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, controller, onProgress };
}

function emitProgress(status: object): void {
  mockNative.listeners[0]?.(mockPack, status);
}

async function storeInterruptedPack(status: object): Promise<void> {
  const { controller, outcome } = await startDownload();
  controller.abort();
  await outcome;
  mockPack.status.mockResolvedValue(status);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockNative.hasPack = false;
  mockPack.pause.mockResolvedValue(undefined);
});

test("requests the map's style for zooms 0 to 14, with the north-east corner first", async () => {
  await startDownload();
  expect(jest.mocked(offlineManager.createPack).mock.lastCall?.[0]).toMatchObject({
    styleURL: MAP_STYLE_URL,
    bounds: [
      [146.5, -37],
      [146, -37.5],
    ],
    minZoom: 0,
    maxZoom: 14,
  });
});

test("reports progress", async () => {
  const { onProgress } = await startDownload();
  emitProgress(PARTIAL);
  expect(onProgress).toHaveBeenCalledWith({ fraction: 0.25, byteCount: 100 });
});

test("resolves only for a complete pack that has resources", async () => {
  const { outcome } = await startDownload();
  emitProgress({ ...COMPLETE, requiredResourceCount: 0, completedResourceSize: 0 });
  emitProgress(COMPLETE);
  expect(await outcome).toEqual({ byteCount: 400 });
});

test("rejects on an error event", async () => {
  const { outcome } = await startDownload();
  mockNative.listeners[1]?.(mockPack, { message: "Disk is full" });
  expect(await outcome).toContain("Disk is full");
});

test("pauses the pack on abort", async () => {
  const { outcome, controller } = await startDownload();
  controller.abort();
  expect(await outcome).toContain("was aborted");
  expect(mockPack.pause).toHaveBeenCalledTimes(1);
});

test("rejects when progress stops", async () => {
  const { outcome } = await startDownload();
  await jest.advanceTimersByTimeAsync(PROGRESS_TIMEOUT_MS);
  expect(await outcome).toContain("made no progress");
});

test("continues a slow download that keeps making progress", async () => {
  const { outcome } = await startDownload();
  for (const status of [PARTIAL, COMPLETE]) {
    await jest.advanceTimersByTimeAsync(PROGRESS_TIMEOUT_MS - 1);
    emitProgress(status);
  }
  expect(await outcome).toEqual({ byteCount: 400 });
});

test("resumes a partial pack", async () => {
  await storeInterruptedPack(PARTIAL);
  const { outcome } = await startDownload();
  emitProgress(COMPLETE);
  expect(await outcome).toEqual({ byteCount: 400 });
  expect(mockPack.resume).toHaveBeenCalledTimes(1);
});

test("resolves for a complete pack without waiting for an event", async () => {
  await storeInterruptedPack(COMPLETE);
  const { outcome } = await startDownload();
  expect(await outcome).toEqual({ byteCount: 400 });
});

test("replaces a pack whose bounds changed", async () => {
  await storeInterruptedPack(COMPLETE);
  await startDownload({ ...BOUNDS, east: 147 });
  expect(mockPack.metadata).toEqual({ boundsKey: "-37.5,146,-37,147" });
});

test("rejects an area beyond Mapbox's limit before downloading", async () => {
  const { outcome } = await startDownload({ south: -40, west: 140, north: -30, east: 150 });
  expect(await outcome).toContain("at most 700 zoom-11 tiles");
  expect(offlineManager.createPack).not.toHaveBeenCalled();
});

test("deletes a pack although pausing it rejects", async () => {
  await storeInterruptedPack(PARTIAL);
  mockPack.pause.mockRejectedValue(new Error("already cancelled"));
  await offlineMaps.deletePack("event");
  expect(mockNative.hasPack).toBe(false);
});
