import { computeDistanceM, type LatLon } from "./coordinates";
import { interpolatePosition } from "./localProjection";

/** A line with the cumulative distance at each position: `distancesM[0]` is 0 and the last is `lengthM`. */
export type MeasuredPolyline = {
  positions: readonly LatLon[];
  distancesM: readonly number[];
  lengthM: number;
};

export function measurePolyline(positions: readonly LatLon[]): MeasuredPolyline {
  let lengthM = 0;
  const distancesM = positions.map((position, index) => {
    const previous = positions[index - 1];
    if (previous) lengthM += computeDistanceM(previous, position);
    return lengthM;
  });
  return { positions, distancesM, lengthM };
}

/** Returns the index of the last position at or before `distanceM` (0 for a negative distance), by binary search. */
export function findIndexAtDistance({ distancesM }: MeasuredPolyline, distanceM: number): number {
  let lowIndex = 0;
  let highIndex = distancesM.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if ((distancesM[middleIndex] ?? Infinity) <= distanceM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Returns the position `distanceM` along the line, clamped to its ends. */
export function getPositionAtDistance(line: MeasuredPolyline, distanceM: number): LatLon {
  const index = findIndexAtDistance(line, distanceM);
  const start = line.positions[index];
  const startM = line.distancesM[index];
  if (!start || startM === undefined) throw new RangeError("line must have at least 1 position, got 0");
  const end = line.positions[index + 1];
  const endM = line.distancesM[index + 1];
  if (!end || endM === undefined || distanceM <= startM) return { lat: start.lat, lon: start.lon };
  return interpolatePosition(start, end, (distanceM - startM) / (endM - startM));
}

/** Returns the part of the line from `fromM` to `toM`, with interpolated ends. It runs backwards if `fromM > toM`. */
export function slicePolyline(line: MeasuredPolyline, fromM: number, toM: number): LatLon[] {
  if (fromM > toM) return slicePolyline(line, toM, fromM).reverse();
  const endM = Math.min(toM, line.lengthM);
  const lastIndex = findIndexAtDistance(line, endM);
  const isEndOnPosition = line.distancesM[lastIndex] === endM;
  const innerPositions = line.positions.slice(
    findIndexAtDistance(line, fromM) + 1,
    isEndOnPosition ? lastIndex : lastIndex + 1,
  );
  return [getPositionAtDistance(line, fromM)].concat(innerPositions, getPositionAtDistance(line, endM));
}
