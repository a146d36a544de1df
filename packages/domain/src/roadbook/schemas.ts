import { z } from "zod";

import type { RoadbookDraft } from "./roadbookDraft";
import { INSTRUCTIONS, MAX_HAZARD_LEVEL, type Roadbook, SURFACES } from "./types";

const waypointSchema = z.object({
  id: z.string(),
  lat: z.number(),
  lon: z.number(),
  routeDistanceM: z.number().nonnegative(),
  instruction: z.enum(INSTRUCTIONS),
  otherRoadAnglesDeg: z.array(z.int()),
  hazardLevel: z.int().min(0).max(MAX_HAZARD_LEVEL),
  hazardText: z.string().nullable(),
  surface: z.enum(SURFACES),
  note: z.string().nullable(),
  photoId: z.string().nullable(),
});

export const roadbookSchema = z.object({
  title: z.string(),
  status: z.enum(["draft", "published"]),
  sourceRideId: z.string().nullable(),
  sourceOffsetM: z.number().nonnegative(),
  route: z.string().min(1),
  gaps: z.array(z.object({ startM: z.number(), endM: z.number() })),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  distanceM: z.number().nonnegative(),
  waypoints: z.array(waypointSchema),
}) satisfies z.ZodType<Roadbook>;

export const roadbookDraftSchema = z.object({
  title: z.string(),
  waypoints: z.array(waypointSchema),
  dismissedSuggestionDistancesM: z.array(z.number()),
}) satisfies z.ZodType<RoadbookDraft>;
