import { RADIANS_PER_DEGREE } from "../geometry";
import type { TulipShape } from "./tulipShape";

/** A tulip is laid out in a square of this side, with y pointing down. */
export const TULIP_SIZE = 100;
export const TULIP_ROUTE_WIDTH = 9;
export const TULIP_ROAD_WIDTH = 3.5;
export const TULIP_DOT_RADIUS = 9;

/** Holds the dot and every stroke inside the square. */
const MARGIN = TULIP_DOT_RADIUS + 1;
const MAX_SCALE = 1.1;
const APPROACH_LENGTH = 40;
const EXIT_LENGTH = 24;
const ROAD_LENGTH = 36;
const ARROW_LENGTH = 23;
const ARROW_HALF_WIDTH = 14;
const STOP_MARK_RADIUS = 17;
/** Lengthens the lines that leave a stop mark, which covers their start. */
const STOP_MARK_CLEARANCE = 10;
const CORNER_RADIUS = 10;
/** Beyond this angle the exit would touch the approach, so the corner becomes a wide hook. */
const MAX_CORNER_ANGLE_DEG = 112;
const HOOK_RADIUS = 16;
const HOOK_EXIT_LENGTH = 8;
const CURVE_STEP_COUNT = 10;

export type TulipPoint = { x: number; y: number };

export type TulipLayout = {
  /** Starts at the dot. */
  route: TulipPoint[];
  /** A triangle, tip first; empty without an exit. */
  arrowhead: TulipPoint[];
  /** Each road is a line from the junction. */
  otherRoads: TulipPoint[][];
  /** An octagon; empty without a stop. */
  stopMark: TulipPoint[];
};

type Curve = { length: number; headingDeg: number; bendDeg: number };

/** Lays out `shape` with its approach pointing up, centred and scaled to lie wholly inside the square. */
export function layOutTulip(shape: TulipShape): TulipLayout {
  const junction = { x: 0, y: 0 };
  const isHook = Math.abs(shape.angleDeg) > MAX_CORNER_ANGLE_DEG;
  const clearance = shape.hasStopMark ? STOP_MARK_CLEARANCE : 0;
  const approach = traceCurve(junction, {
    length: APPROACH_LENGTH + clearance,
    headingDeg: 180,
    bendDeg: isHook ? 0 : -shape.approachBendDeg,
  }).reverse();
  const exit = shape.hasExit ? traceExit(junction, shape, isHook, clearance) : [];
  const arrowBase = exit.at(-1);
  return fitToSquare({
    route: [...approach, junction, ...exit],
    arrowhead: arrowBase ? traceArrowhead(arrowBase, shape.angleDeg + shape.exitBendDeg) : [],
    otherRoads: shape.otherRoadAnglesDeg.map((roadDeg) => [
      junction,
      movePoint(junction, roadDeg, ROAD_LENGTH + clearance),
    ]),
    stopMark: shape.hasStopMark ? traceOctagon(junction) : [],
  });
}

function traceExit(junction: TulipPoint, shape: TulipShape, isHook: boolean, clearance: number): TulipPoint[] {
  const isJunctionMarked = shape.otherRoadAnglesDeg.length > 0 || shape.hasStopMark;
  const cornerRadius = isJunctionMarked ? 0 : CORNER_RADIUS;
  const cornerLength =
    (isHook ? HOOK_RADIUS + clearance : cornerRadius) * Math.abs(shape.angleDeg) * RADIANS_PER_DEGREE;
  const corner = traceCurve(junction, { length: cornerLength, headingDeg: 0, bendDeg: shape.angleDeg });
  const exit = traceCurve(corner.at(-1) ?? junction, {
    length: isHook ? HOOK_EXIT_LENGTH : EXIT_LENGTH + clearance - cornerLength / 2,
    headingDeg: shape.angleDeg,
    bendDeg: shape.exitBendDeg,
  });
  return [...corner, ...exit];
}

/** Returns the points of a circular arc, without `start`. */
function traceCurve(start: TulipPoint, { length, headingDeg, bendDeg }: Curve): TulipPoint[] {
  let point = start;
  return Array.from({ length: CURVE_STEP_COUNT }, (_, stepIndex) => {
    const stepHeadingDeg = headingDeg + (bendDeg * (stepIndex + 0.5)) / CURVE_STEP_COUNT;
    point = movePoint(point, stepHeadingDeg, length / CURVE_STEP_COUNT);
    return point;
  });
}

function traceArrowhead(base: TulipPoint, headingDeg: number): TulipPoint[] {
  return [
    movePoint(base, headingDeg, ARROW_LENGTH),
    movePoint(base, headingDeg + 90, ARROW_HALF_WIDTH),
    movePoint(base, headingDeg - 90, ARROW_HALF_WIDTH),
  ];
}

function traceOctagon(center: TulipPoint): TulipPoint[] {
  return Array.from({ length: 8 }, (_, index) => movePoint(center, 22.5 + index * 45, STOP_MARK_RADIUS));
}

function movePoint({ x, y }: TulipPoint, headingDeg: number, distance: number): TulipPoint {
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return { x: x + Math.sin(headingRad) * distance, y: y - Math.cos(headingRad) * distance };
}

function fitToSquare({ route, arrowhead, otherRoads, stopMark }: TulipLayout): TulipLayout {
  const points = [route, arrowhead, stopMark, ...otherRoads].flat();
  const xRange = measureRange(points.map(({ x }) => x));
  const yRange = measureRange(points.map(({ y }) => y));
  const scale = Math.min(MAX_SCALE, (TULIP_SIZE - 2 * MARGIN) / Math.max(xRange.size, yRange.size));

  function fitPoints(line: TulipPoint[]): TulipPoint[] {
    return line.map(({ x, y }) => ({
      x: TULIP_SIZE / 2 + (x - xRange.center) * scale,
      y: TULIP_SIZE / 2 + (y - yRange.center) * scale,
    }));
  }

  return {
    route: fitPoints(route),
    arrowhead: fitPoints(arrowhead),
    otherRoads: otherRoads.map(fitPoints),
    stopMark: fitPoints(stopMark),
  };
}

function measureRange(values: number[]): { center: number; size: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, size: max - min };
}
