import axios, { type AxiosInstance } from "axios";

import { createDatabaseRegistry } from "../../apps/mobile/src/db/databaseRegistry";
import type { HeadlessServices } from "../../apps/mobile/src/openAccount";
import type { HapticKind, PhotoResult, SqliteDriver } from "../../apps/mobile/src/platform/deviceTypes";
import { createNodeSqliteDriver } from "../nodeSqliteDriver";
import { createMemoryFiles, SAMPLE_JPEG } from "./memoryFiles";
import { createMemoryLocation } from "./memoryLocation";
import { createObservableValue } from "./observableValue";

export const INITIAL_TIME = Date.UTC(2027, 0, 10, 8);

export type MemoryServices = ReturnType<typeof createMemoryServices>;

type MemoryServicesOptions = { httpClient?: AxiosInstance; driver?: SqliteDriver };

/** Device services in memory, with controls for tests. Without `httpClient`, every request fails with no response. */
export function createMemoryServices({
  httpClient = axios.create({ adapter: () => Promise.reject(new Error("Network Error")) }),
  driver = createNodeSqliteDriver(),
}: MemoryServicesOptions = {}) {
  const time = createObservableValue(INITIAL_TIME);
  const isOnline = createObservableValue(true);
  const isActive = createObservableValue(true);
  const batteryLevel = createObservableValue<number | null>(0.8);
  const files = createMemoryFiles(httpClient);
  const secrets = new Map<string, string>();
  const playedKinds: HapticKind[] = [];
  const activeTags = new Set<string>();
  const openedUrls: string[] = [];
  let photoCount = 0;

  async function takePhoto(): Promise<PhotoResult> {
    const uri = `file:///cache/photo-${++photoCount}.jpg`;
    files.contents.set(uri, SAMPLE_JPEG);
    return { status: "picked", uri };
  }

  const services = {
    databases: createDatabaseRegistry(driver),
    httpClient,
    clock: {
      now: time.getValue,
      setTime: time.setValue,
      advanceTime: (ms: number) => time.setValue(time.getValue() + ms),
    },
    location: createMemoryLocation(),
    camera: { takePhoto, pickLibraryPhoto: takePhoto, recoverPendingPhoto: async (): Promise<string | null> => null },
    files,
    secureStorage: {
      getItem: async (key: string) => secrets.get(key) ?? null,
      setItem: async (key: string, value: string) => void secrets.set(key, value),
      deleteItem: async (key: string) => void secrets.delete(key),
      secrets,
    },
    network: { isOnline: isOnline.getValue, subscribe: isOnline.subscribe, setOnline: isOnline.setValue },
    appState: { isActive: isActive.getValue, subscribe: isActive.subscribe, setActive: isActive.setValue },
    battery: { getLevel: async () => batteryLevel.getValue(), setLevel: batteryLevel.setValue },
    haptics: { playFeedback: (kind: HapticKind) => void playedKinds.push(kind), playedKinds },
    keepAwake: {
      acquireLock(tag: string) {
        activeTags.add(tag);
        return () => void activeTags.delete(tag);
      },
      activeTags,
    },
    links: {
      openSettings: async () => void openedUrls.push("app-settings:"),
      openUrl: async (url: string) => void openedUrls.push(url),
      openedUrls,
    },
    offlineMaps: {
      isAvailable: true,
      downloadPack: async () => ({ byteCount: 1_000_000 }),
      deletePack: async () => {},
    },
  };
  return services satisfies HeadlessServices;
}
