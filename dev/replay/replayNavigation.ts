import type { Fix } from "@gravelnote/domain/recording";
import {
  applyFix,
  INITIAL_NAVIGATION_STATE,
  type IndexedRoute,
  type NavigationState,
} from "@gravelnote/domain/routeMatching";

export type NavigationReplay = {
  /** Every pass, in order. A rider who goes back can pass a waypoint again. */
  passedWaypoints: { index: number; t: number }[];
  offRouteCount: number;
  state: NavigationState;
};

/** Runs `fixes` through the Navigator's logic. */
export function replayNavigation(
  route: IndexedRoute,
  fixes: readonly Fix[],
  initialState = INITIAL_NAVIGATION_STATE,
): NavigationReplay {
  const replay: NavigationReplay = { passedWaypoints: [], offRouteCount: 0, state: initialState };
  for (const fix of fixes) {
    const { state, passedWaypointIndexes } = applyFix(route, replay.state, fix);
    for (const index of passedWaypointIndexes) replay.passedWaypoints.push({ index, t: fix.t });
    if (state.phase === "offRoute" && replay.state.phase !== "offRoute") replay.offRouteCount++;
    replay.state = state;
  }
  return replay;
}
