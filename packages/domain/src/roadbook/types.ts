import type { Bounds, LatLon, MeasuredPolyline } from "../geometry";

export const INSTRUCTIONS = ["left", "straight", "right", "u_turn", "fork_left", "fork_right", "stop"] as const;
export type Instruction = (typeof INSTRUCTIONS)[number];

export const SURFACES = ["sealed", "gravel", "dirt", "sand", "rock", "mud", "water_crossing", "unknown"] as const;
export type Surface = (typeof SURFACES)[number];

/** The directions of roads not taken, clockwise from the direction of approach. */
export const OTHER_ROAD_ANGLES_DEG = [0, 45, 90, 135, 180, 225, 270, 315] as const;

export const MAX_HAZARD_LEVEL = 3;

/** The part of a waypoint that the author enters. */
export type WaypointDetails = {
  instruction: Instruction;
  /** Distinct members of OTHER_ROAD_ANGLES_DEG. */
  otherRoadAnglesDeg: number[];
  /** 0 (none) to MAX_HAZARD_LEVEL. */
  hazardLevel: number;
  hazardText: string | null;
  surface: Surface;
  note: string | null;
  /** The id of a media record whose `roadbookId` is this roadbook. */
  photoId: string | null;
};

export type Waypoint = WaypointDetails &
  LatLon & {
    id: string;
    /** The position along `Roadbook.route`. It distinguishes the passes of a road ridden twice. */
    routeDistanceM: number;
  };

/** An interval along a line that was bridged straight across a pause or a loss of signal. */
export type RouteGap = { startM: number; endM: number };

export type RoadbookStatus = "draft" | "published";

/** The data of a roadbook record, as stored and sent. Legs and totals are derived from the waypoints' order. */
export type Roadbook = {
  title: string;
  status: RoadbookStatus;
  sourceRideId: string | null;
  /** The distance along the source ride at which `route` starts. */
  sourceOffsetM: number;
  /** The line between the outermost waypoints in ride order, as an encoded polyline of precision 6. */
  route: string;
  gaps: RouteGap[];
  bounds: Bounds;
  /** The sum of the legs, which exceeds the length of `route` if a leg doubles back. */
  distanceM: number;
  /** In navigation order. */
  waypoints: Waypoint[];
};

/** The line on which waypoints are placed: a whole ride, or a roadbook's own route. */
export type RoadbookTrack = {
  line: MeasuredPolyline;
  gaps: readonly RouteGap[];
  /** The distance along the source ride at which `line` starts. */
  sourceOffsetM: number;
};
