import type { Fix } from "@gravelnote/domain/recording";
import { computeReadout, type IndexedRoute } from "@gravelnote/domain/routeMatching";

import { replayNavigation } from "../dev/replay/replayNavigation";
import { type Corner, createRoute, simulateRide } from "./navigationCourses";

export const STRAIGHT_CORNERS: Corner[] = [
  [0, 0],
  [0, 3000],
];
export const STRAIGHT_ROUTE = createRoute(STRAIGHT_CORNERS, [0, 500, 1000, 1500, 2000, 3000]);
export const OUT_AND_BACK_ROUTE = createRoute(
  [
    [0, 0],
    [0, 2000],
    [0, 0],
  ],
  [0, 1000, 2000, 3500, 4000],
);
export const LOOP_ROUTE = createRoute(
  [
    [0, 0],
    [0, 1000],
    [1000, 1000],
    [1000, 0],
    [0, 0],
  ],
  [0, 1000, 2000, 3000, 4000],
);

/** Returns the final navigation state and its readout, with the indexes of the waypoints passed. */
export function navigateFixes(route: IndexedRoute, fixes: Fix[]) {
  const { state, passedWaypoints, offRouteCount } = replayNavigation(route, fixes);
  return {
    ...state,
    ...computeReadout(route, state),
    offRouteCount,
    passedIndexes: passedWaypoints.map(({ index }) => index),
  };
}

export function navigatePath(route: IndexedRoute, ...corners: Corner[]) {
  return navigateFixes(route, simulateRide(corners));
}
