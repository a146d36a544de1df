import { z } from "zod";

const positionShape = { lat: z.number(), lon: z.number() };

/** One hypothesis about where on the route the rider is. */
const candidateSchema = z.object({
  progressM: z.number(),
  /** Relative to the best candidate, whose cost is 0. */
  cost: z.number(),
  /** Where this candidate joined the route. Waypoints before that were bypassed. */
  entryM: z.number(),
  /** False until the rider has followed an unexpected part of the route, rather than crossed it. */
  isConfirmed: z.boolean(),
});

export const navigationStateSchema = z.object({
  /** "inGap" is away from the line where the route itself was bridged straight, which is not an error. */
  phase: z.enum(["beforeStart", "onRoute", "offRoute", "inGap", "finished"]),
  progressM: z.number(),
  /**
   * Where the rider has rejoined the route, until a candidate there is confirmed. It is displayed in place of
   * `progressM`, but passes no waypoint. Progress saved by release 1.0.0 lacks this field.
   */
  provisionalProgressM: z.number().nullable().default(null),
  /** The waypoint that the rider is heading for, or the last one once finished. */
  currentWaypointIndex: z.int().nonnegative(),
  /** True while the rider's choice of current waypoint disagrees with `progressM`. */
  isWaypointPinned: z.boolean(),
  tripOffsetM: z.number(),
  /** The distance ridden since the last match. */
  unmatchedDistanceM: z.number(),
  /** The distance ridden against the route's direction without interruption. */
  reversedDistanceM: z.number(),
  /** The time of the first of the consecutive fixes that are far from the route. */
  departedAt: z.number().nullable(),
  lastFix: z.object({ ...positionShape, t: z.number() }).nullable(),
  /** The position that `candidates` describe. It moves only in steps larger than GPS noise. */
  anchor: z.object(positionShape).nullable(),
  /** Ordered by cost. */
  candidates: z.array(candidateSchema),
});

export type Candidate = z.infer<typeof candidateSchema>;
export type NavigationState = z.infer<typeof navigationStateSchema>;
export type NavigationPhase = NavigationState["phase"];

export const INITIAL_NAVIGATION_STATE: NavigationState = {
  phase: "beforeStart",
  progressM: 0,
  provisionalProgressM: null,
  currentWaypointIndex: 0,
  isWaypointPinned: false,
  tripOffsetM: 0,
  unmatchedDistanceM: 0,
  reversedDistanceM: 0,
  departedAt: null,
  lastFix: null,
  anchor: null,
  candidates: [],
};
