import type { LatLon } from "../geometry";

/** One measurement from the location provider. `t` is in epoch milliseconds. */
export type Fix = LatLon & {
  altM: number | null;
  accuracyM: number;
  speedMs: number | null;
  t: number;
};

/** A fix that the recorder stored. No line or distance joins a segment start to the point before it. */
export type TrackPoint = Fix & { isSegmentStart: boolean };
