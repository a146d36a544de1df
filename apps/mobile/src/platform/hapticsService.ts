import * as Haptics from "expo-haptics";

import type { HapticKind, HapticsService } from "./deviceTypes";

const FEEDBACK_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  // Heavy, to be felt through gloves.
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createHapticsService(): HapticsService {
  return {
    playFeedback(kind) {
      FEEDBACK_PLAYERS[kind]().catch((error) => console.warn(`Haptic feedback of kind ${kind} failed`, error));
    },
  };
}
