import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";

import { useServices } from "../contexts/ServicesContext";

export function useIsAppActive(): boolean {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}

/** True while this screen is focused and the app is in the foreground. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsAppActive() && isFocused;
}
