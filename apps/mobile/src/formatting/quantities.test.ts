import * as fc from "fast-check";
import { expect, it } from "vitest";

import {
  formatByteCount,
  formatCount,
  formatElapsedTime,
  formatNumber,
  formatQuantity,
  getDistanceQuantity,
  getDurationQuantity,
  getProximityQuantity,
  getSpeedQuantity,
  getTotalDistanceQuantity,
} from "./quantities";

it("groups thousands but not decimals", () => {
  expect(formatNumber(1_234_567.8912, 4)).toBe("1,234,567.8912");
});

it("formats every integer so that it parses back", () => {
  fc.assert(
    fc.property(fc.integer(), (value) => {
      expect(Number(formatNumber(value).replaceAll(",", ""))).toBe(value);
    }),
  );
});

it.each([
  [0, "0 rides"],
  [1, "1 ride"],
  [2_000, "2,000 rides"],
])("formats a count of %i as %s", (count, expected) => {
  expect(formatCount(count, "ride")).toBe(expected);
});

it("formats a ride's distance with one decimal", () => {
  expect(formatQuantity(getDistanceQuantity(128_440))).toBe("128.4 km");
});

it.each([
  [0, "0 km"],
  [400, "0.4 km"],
  [9_960, "10 km"],
  [4_812_300, "4,812 km"],
])("formats a total of %i m as %s", (distanceM, expected) => {
  expect(formatQuantity(getTotalDistanceQuantity(distanceM))).toBe(expected);
});

it.each([
  [620.4, "620 m"],
  [999.6, "1.0 km"],
])("formats a proximity of %d m as %s", (distanceM, expected) => {
  expect(formatQuantity(getProximityQuantity(distanceM))).toBe(expected);
});

it.each([
  [20, "20 s"],
  [3_599, "59 min"],
  [3_600, "1:00 h"],
  [97_500, "27:05 h"],
])("formats a duration of %i s as %s", (durationS, expected) => {
  expect(formatQuantity(getDurationQuantity(durationS))).toBe(expected);
});

it("formats elapsed time as a clock", () => {
  expect(formatElapsedTime(3_984.9)).toBe("1:06:24");
});

it.each([
  [16.1, "58"],
  [null, "–"],
])("formats a speed of %s m/s as %s", (speedMs, expected) => {
  expect(getSpeedQuantity(speedMs).value).toBe(expected);
});

it.each([
  [320_000, "320 kB"],
  [999_900, "1 MB"],
  [84_200_000, "84 MB"],
])("formats %i bytes as %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
