import type { Fix } from "@gravelnote/domain/recording";
import { type IndexedRoute, indexRoute } from "@gravelnote/domain/routeMatching";
import { z } from "zod";

import { replayNavigation } from "./replayNavigation";
import { validateJson } from "./validateJson";

const roadbookFileSchema = z.object({
  route: z.array(z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)])).min(2),
  waypointDistancesM: z.array(z.number().nonnegative()).min(1),
});

export function parseRoadbookFile(text: string): IndexedRoute {
  const { route, waypointDistancesM } = validateJson(roadbookFileSchema, JSON.parse(text));
  return indexRoute({ points: route.map(([lat, lon]) => ({ lat, lon })), waypointDistancesM, gaps: [] });
}

/** Returns the fields that `--roadbook` adds to an output line. Only the first pass of a waypoint is listed. */
export function replayRoadbook(route: IndexedRoute, fixes: readonly Fix[]) {
  const { passedWaypoints, offRouteCount } = replayNavigation(route, fixes);
  const firstPassTimes = new Map<number, number>();
  for (const { index, t } of passedWaypoints) if (!firstPassTimes.has(index)) firstPassTimes.set(index, t);
  return { passedWaypoints: Array.from(firstPassTimes, ([index, t]) => ({ index, t })), offRouteCount };
}
