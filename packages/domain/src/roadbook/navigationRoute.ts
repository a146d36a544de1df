import { getPositionAtDistance, type LatLon, slicePolyline } from "../geometry";
import { listLegs } from "./roadbookRows";
import { decodeRoadbookTrack, sliceGaps } from "./roadbookTrack";
import type { Roadbook, RouteGap } from "./types";

/** The line that a rider follows. Distances are along `points`, and equal the rows' totals. */
export type NavigationRoute = { points: LatLon[]; waypointDistancesM: number[]; gaps: RouteGap[] };

/** Joins the legs in waypoint order. A leg that doubles back runs along the route in reverse. */
export function buildNavigationRoute(roadbook: Roadbook): NavigationRoute {
  const { line, gaps } = decodeRoadbookTrack(roadbook);
  const legs = listLegs(roadbook.waypoints);
  return {
    points: legs.flatMap(({ fromM, toM, legM }, index) => {
      if (index === 0) return [getPositionAtDistance(line, toM)];
      return legM === 0 ? [] : slicePolyline(line, fromM, toM).slice(1);
    }),
    waypointDistancesM: legs.map((leg) => leg.totalM),
    gaps: legs.flatMap(({ fromM, toM, legM, totalM }) =>
      sliceGaps(gaps, fromM, toM).map((gap) => ({
        startM: totalM - legM + gap.startM,
        endM: totalM - legM + gap.endM,
      })),
    ),
  };
}
