import { getBatteryLevelAsync } from "expo-battery";

import type { BatteryService } from "./deviceTypes";

export function createBatteryService(): BatteryService {
  return {
    async getLevel() {
      const level = await getBatteryLevelAsync();
      return level >= 0 ? level : null;
    },
  };
}
