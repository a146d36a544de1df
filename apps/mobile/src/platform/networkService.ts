import NetInfo from "@react-native-community/netinfo";
import mitt from "mitt";

import type { AppStateService, NetworkService } from "./deviceTypes";

/** Create only one: configuring NetInfo again discards its listeners. */
export function createNetworkService({ appState }: { appState: AppStateService }): NetworkService {
  const emitter = mitt<{ change: boolean }>();
  let isOnline = true;

  // By default NetInfo polls clients3.google.com on iOS. Without that probe, isInternetReachable means nothing.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) emitter.emit("change", isOnline);
  });

  // iOS reports no changes that happen while the app is in the background.
  appState.subscribe((isActive) => {
    if (isActive) NetInfo.refresh().catch((error) => console.warn("Refreshing the network state failed", error));
  });

  return {
    isOnline: () => isOnline,
    subscribe(onChange) {
      emitter.on("change", onChange);
      return () => emitter.off("change", onChange);
    },
  };
}
