import { AppState } from "react-native";

import type { AppStateService } from "./deviceTypes";

export function createAppStateService(): AppStateService {
  return {
    isActive: () => AppState.currentState === "active",
    subscribe(onChange) {
      const subscription = AppState.addEventListener("change", (state) => onChange(state === "active"));
      return () => subscription.remove();
    },
  };
}
