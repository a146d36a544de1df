import { decode, encode } from "@googlemaps/polyline-codec";

import type { LatLon } from "./coordinates";

/** The number of decimal places that each coordinate keeps. */
export type PolylinePrecision = 5 | 6;

export function encodePolyline(positions: readonly LatLon[], precision: PolylinePrecision): string {
  return encode(
    positions.map(({ lat, lon }) => [lat, lon]),
    precision,
  );
}

export function decodePolyline(encodedLine: string, precision: PolylinePrecision): LatLon[] {
  return decode(encodedLine, precision).map(([lat, lon]) => ({ lat, lon }));
}
