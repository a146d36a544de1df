import { describe, expect, it } from "vitest";

import { convertToTrackPoints, simulateFixes } from "../../../../dev/sample-rides";
import { createTrackPoints, removePointsBetween, type StraightRoad } from "../../../../test/roadbookTracks";
import type { TrackPoint } from "../recording";
import { buildRideTrack } from "./roadbookTrack";
import { suggestTurns } from "./turnSuggestions";

function listInstructions(points: TrackPoint[]) {
  return suggestTurns(buildRideTrack(points)).map((suggestion) => suggestion.instruction);
}

function addNoise(points: TrackPoint[], seed: number): TrackPoint[] {
  return convertToTrackPoints(simulateFixes(points, { speedMs: 12, startedAt: 0, noiseSigmaM: 4, seed }));
}

/** Returns alternating 120° bends with a radius of 48 m. */
function createBends(bendCount: number): StraightRoad[] {
  return Array.from({ length: bendCount * 10 }, (_, index) => [Math.abs((index % 20) - 10) * 12 - 60, 10]);
}

describe("suggestTurns", () => {
  const grid = createTrackPoints([0, 400], [90, 200], [0, 150], [270, 400]);

  it("suggests each corner at its distance, with its side", () => {
    expect(suggestTurns(buildRideTrack(grid))).toMatchObject([
      { distanceM: 400, instruction: "right" },
      { distanceM: 600, instruction: "left" },
      { distanceM: 750, instruction: "left" },
    ]);
  });

  it.each([1, 2, 3, 4, 5])("finds the same corners through GPS noise (seed %i)", (seed) => {
    expect(listInstructions(addNoise(grid, seed))).toEqual(["right", "left", "left"]);
  });

  it("finds every corner among town blocks of 60 m", () => {
    const blocks = Array.from({ length: 13 }, (_, index): StraightRoad => [index % 2 ? 90 : 0, 60]);
    expect(listInstructions(createTrackPoints(...blocks))).toHaveLength(12);
  });

  it("finds both turns of a staggered junction", () => {
    expect(listInstructions(createTrackPoints([0, 400], [270, 30], [0, 400]))).toEqual(["left", "right"]);
  });

  it.each([1, 2, 3, 4, 5])("suggests one U-turn at a noisy turnaround (seed %i)", (seed) => {
    expect(listInstructions(addNoise(createTrackPoints([0, 500], [180, 500]), seed))).toEqual(["u_turn"]);
  });

  it("suggests nothing on a noisy straight road", () => {
    expect(listInstructions(addNoise(createTrackPoints([30, 20_000]), 1))).toEqual([]);
  });

  it("suggests a U-turn where the rider turns back", () => {
    expect(listInstructions(createTrackPoints([0, 500], [180, 500]))).toEqual(["u_turn"]);
  });

  it("suggests nothing for the bends of a winding road", () => {
    expect(listInstructions(createTrackPoints(...createBends(20)))).toEqual([]);
  });

  it("finds a junction among bends", () => {
    const points = createTrackPoints(
      ...createBends(6),
      [60, 60],
      [160, 60],
      ...createBends(6).map(([bearingDeg, lengthM]): StraightRoad => [bearingDeg + 100, lengthM]),
    );
    expect(listInstructions(points)).toEqual(["right"]);
  });

  it("suggests nothing at the ends of a bridged gap", () => {
    expect(listInstructions(removePointsBetween(createTrackPoints([0, 800], [90, 800]), 500, 1100))).toEqual([]);
  });
});
