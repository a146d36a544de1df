import { expect, it } from "vitest";

import { createFix, RIDE_STARTED_AT } from "../../../../test/trackFixtures";
import { computeDistancesAtTimesM } from "./distanceAtTime";

const POINTS = [
  { ...createFix(0, 0), isSegmentStart: true },
  { ...createFix(10, 100), isSegmentStart: false },
  { ...createFix(60, 900), isSegmentStart: true },
  { ...createFix(70, 1_000), isSegmentStart: false },
];

function getRoundedDistancesM(elapsedTimesS: number[]): number[] {
  const times = elapsedTimesS.map((elapsedS) => RIDE_STARTED_AT + elapsedS * 1000);
  return computeDistancesAtTimesM(POINTS, times).map(Math.round);
}

it("returns the distance at the last point up to each time", () => {
  expect(getRoundedDistancesM([-5, 9, 10, 10])).toEqual([0, 0, 100, 100]);
});

it("excludes travel during a pause", () => {
  expect(getRoundedDistancesM([60, 500])).toEqual([100, 200]);
});
