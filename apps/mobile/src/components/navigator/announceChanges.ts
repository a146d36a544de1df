import type { NavigationPhase } from "@gravelnote/domain/routeMatching";

import type { HapticKind, HapticsService, Unsubscribe } from "../../platform/deviceTypes";
import type { NavigatorStore } from "./navigatorStore";

const PHASE_FEEDBACK: Partial<Record<NavigationPhase, HapticKind>> = { offRoute: "warning", finished: "success" };

/** Plays a haptic once for each waypoint as it comes near, on leaving the route, and at the finish. */
export function announceChanges(store: NavigatorStore, haptics: HapticsService): Unsubscribe {
  let announcedIndex: number | null = null;
  return store.subscribe(({ navigation, readout, rows }, previous) => {
    const phaseFeedback = navigation.phase !== previous.navigation.phase && PHASE_FEEDBACK[navigation.phase];
    if (phaseFeedback) haptics.playFeedback(phaseFeedback);

    if (!readout.isApproaching || readout.displayedWaypointIndex === announcedIndex) return;
    announcedIndex = readout.displayedWaypointIndex;
    haptics.playFeedback(rows[announcedIndex]?.waypoint.hazardLevel ? "warning" : "impact");
  });
}
