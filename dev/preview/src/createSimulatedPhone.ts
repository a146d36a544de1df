import { createDatabaseRegistry } from "@gravelnote/mobile/src/db/databaseRegistry";
import type { Services } from "@gravelnote/mobile/src/platform/services";
import { createSqliteDriver } from "@gravelnote/mobile/src/platform/sqliteDriver";
import { storeLocationFixes } from "@gravelnote/mobile/src/recording/storeLocationFixes";
import axios from "axios";
import { createElement } from "react";

import type { DeviceActivity, PreviewControls } from "./controls";
import { BrowserDateTimeInput } from "./standIns/BrowserDateTimeInput";
import { createBrowserFiles } from "./standIns/browserFiles";
import { assertOnline, createDeviceStore, subscribeToFlag } from "./standIns/deviceStore";
import { createGpsReceiver } from "./standIns/gpsReceiver";
import { PreviewMap } from "./standIns/PreviewMap";
import { createSampleCamera } from "./standIns/sampleCamera";
import { createSimulatedMapPacks } from "./standIns/simulatedMapPacks";

export function createSimulatedPhone(apiUrl: string): { services: Services; controls: PreviewControls } {
  const device = createDeviceStore();
  const activity: DeviceActivity = { haptics: [], openedUrls: [], keepAwakeTags: [] };
  const clock = { now: () => Date.now() + device.getState().clockOffsetMs };
  const { location, replayFixes, stopReplay } = createGpsReceiver({
    device,
    clock,
    onRecordingFixes: (fixes) => storeLocationFixes(services, fixes),
  });

  const httpClient = axios.create({ baseURL: apiUrl });
  httpClient.interceptors.request.use((request) => {
    assertOnline(device);
    return request;
  });

  const services: Services = {
    databases: createDatabaseRegistry(createSqliteDriver()),
    httpClient,
    clock,
    location,
    camera: createSampleCamera(device),
    files: createBrowserFiles(device),
    offlineMaps: createSimulatedMapPacks(device),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    network: {
      isOnline: () => device.getState().isOnline,
      subscribe: (onChange) => subscribeToFlag(device, "isOnline", onChange),
    },
    appState: {
      isActive: () => device.getState().isAppActive,
      subscribe: (onChange) => subscribeToFlag(device, "isAppActive", onChange),
    },
    battery: { getLevel: async () => device.getState().batteryLevel },
    haptics: { playFeedback: (kind) => activity.haptics.push(kind) },
    keepAwake: {
      acquireLock(tag) {
        activity.keepAwakeTags.push(tag);
        return () => {
          activity.keepAwakeTags = activity.keepAwakeTags.filter((activeTag) => activeTag !== tag);
        };
      },
    },
    links: {
      openSettings: async () => void activity.openedUrls.push("app-settings:"),
      openUrl: async (url) => void activity.openedUrls.push(url),
    },
    MapView: (props) => createElement(PreviewMap, { ...props, device }),
    DateTimeInput: BrowserDateTimeInput,
  };

  const controls: PreviewControls = {
    getDeviceState: device.getState,
    setDeviceState: (change) => device.setState(change),
    getActivity: () => activity,
    setClock: (epochMs) => device.setState({ clockOffsetMs: epochMs - Date.now() }),
    replayFixes,
    stopReplay,
  };
  return { services, controls };
}
