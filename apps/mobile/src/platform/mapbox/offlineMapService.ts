import type { Bounds } from "@gravelnote/domain/geometry";
import { offlineManager } from "@rnmapbox/maps";

import { projectToWorld } from "../../components/map/mapProjection";
import type { MapPackRequest, OfflineMapService } from "../deviceTypes";
import { type InitializeMapbox, MAP_STYLE_URL } from "./mapboxSetup";

type OfflinePack = NonNullable<Awaited<ReturnType<typeof offlineManager.getPack>>>;
type PackStatus = Awaited<ReturnType<OfflinePack["status"]>>;

/** Mapbox stores tiles in packs for zooms 0–5, 6–10, 11–14 and 15–16, and allows 750 packs on a device. */
const ZOOM_RANGE = { minZoom: 0, maxZoom: 14 };
const DETAIL_PACK_ZOOM = 11;
const MAX_DETAIL_PACK_COUNT = 700;

/** Without a connection Mapbox waits indefinitely and reports no error. */
export const PROGRESS_TIMEOUT_MS = 60_000;

export function createOfflineMapService(initializeMapbox: InitializeMapbox): OfflineMapService {
  return {
    isAvailable: true,
    async downloadPack(request) {
      validatePackArea(request.bounds);
      await initializeMapbox();
      return downloadPack(request);
    },
    async deletePack(name) {
      await initializeMapbox();
      await deletePack(name);
    },
  };
}

function validatePackArea({ south, west, north, east }: Bounds): void {
  const tilesPerSide = 2 ** DETAIL_PACK_ZOOM;
  const topLeft = projectToWorld({ lat: north, lon: west });
  const bottomRight = projectToWorld({ lat: south, lon: east });
  const columnCount = Math.floor(bottomRight.x * tilesPerSide) - Math.floor(topLeft.x * tilesPerSide) + 1;
  const rowCount = Math.floor(bottomRight.y * tilesPerSide) - Math.floor(topLeft.y * tilesPerSide) + 1;
  const tileCount = columnCount * rowCount;
  if (tileCount > MAX_DETAIL_PACK_COUNT) {
    throw new Error(`bounds must cover at most ${MAX_DETAIL_PACK_COUNT} zoom-11 tiles, got ${tileCount}`);
  }
}

async function downloadPack(request: MapPackRequest): Promise<{ byteCount: number }> {
  const existingPack = await findPackForBounds(request);
  // Resuming a complete pack can end without any event. Its status is safe to read while nothing is downloading.
  const existingStatus = await existingPack?.status();
  if (existingStatus && isComplete(existingStatus)) return { byteCount: existingStatus.completedResourceSize };

  try {
    const status = await runDownload(request, existingPack);
    return { byteCount: status.completedResourceSize };
  } catch (error) {
    await pausePack(request.name);
    throw error;
  } finally {
    offlineManager.unsubscribe(request.name);
  }
}

/** A pack's area is fixed, so a pack with the requested name and other bounds is deleted. */
async function findPackForBounds({ name, bounds }: MapPackRequest): Promise<OfflinePack | undefined> {
  const pack = await offlineManager.getPack(name);
  if (pack?.metadata?.boundsKey === formatBoundsKey(bounds)) return pack;
  if (pack) await deletePack(name);
  return undefined;
}

/** Settles on the listeners' events: `createPack` and `resume` resolve as soon as the download starts. */
function runDownload(request: MapPackRequest, existingPack: OfflinePack | undefined): Promise<PackStatus> {
  const { name, bounds, signal, onProgress } = request;
  let progressTimer: ReturnType<typeof setTimeout> | undefined;

  const download = new Promise<PackStatus>((resolve, reject) => {
    function rejectWith(reason: string): void {
      reject(new Error(`The download of map pack ${name} ${reason}`));
    }

    function restartProgressTimer(): void {
      clearTimeout(progressTimer);
      progressTimer = setTimeout(
        () => rejectWith(`made no progress in ${PROGRESS_TIMEOUT_MS} ms`),
        PROGRESS_TIMEOUT_MS,
      );
    }

    function handleProgress(_pack: OfflinePack, status: PackStatus): void {
      restartProgressTimer();
      const fraction = status.completedResourceCount / Math.max(1, status.requiredResourceCount);
      onProgress({ fraction, byteCount: status.completedResourceSize });
      if (isComplete(status)) resolve(status);
    }

    function handleError(_pack: OfflinePack, { message }: { message: string }): void {
      rejectWith(`failed: ${message}`);
    }

    async function startDownload(): Promise<void> {
      if (existingPack) {
        await offlineManager.subscribe(name, handleProgress, handleError);
        await existingPack.resume();
      } else {
        await offlineManager.createPack(getPackOptions(name, bounds), handleProgress, handleError);
      }
      // An abort takes effect only after the start, so that there is a download to pause.
      if (signal.aborted) rejectWith("was aborted");
      signal.addEventListener("abort", () => rejectWith("was aborted"), { once: true });
    }

    restartProgressTimer();
    startDownload().catch(reject);
  });
  return download.finally(() => clearTimeout(progressTimer));
}

function getPackOptions(name: string, bounds: Bounds): Parameters<typeof offlineManager.createPack>[0] {
  return {
    name,
    styleURL: MAP_STYLE_URL,
    bounds: [
      [bounds.east, bounds.north],
      [bounds.west, bounds.south],
    ],
    ...ZOOM_RANGE,
    metadata: { boundsKey: formatBoundsKey(bounds) },
  };
}

function formatBoundsKey({ south, west, north, east }: Bounds): string {
  return [south, west, north, east].join();
}

/** `state` is typed as a number but is a string. A pack also reads "complete" before its size is known. */
function isComplete({ state, requiredResourceCount }: PackStatus): boolean {
  return String(state) === "complete" && requiredResourceCount > 0;
}

async function pausePack(name: string): Promise<void> {
  const pack = await offlineManager.getPack(name);
  // pause() rejects when the pack is not downloading, which is the state that the caller needs.
  await pack?.pause().catch(() => {});
}

async function deletePack(name: string): Promise<void> {
  await pausePack(name);
  await offlineManager.deletePack(name);
}
