import { describe, expect, it } from "vitest";

import { createFix, RIDE_STARTED_AT } from "../../../../test/trackFixtures";
import { estimateSpeedMs, getSignalStatus } from "./signalStatus";

describe("getSignalStatus", () => {
  it("is searching before the first fix", () => {
    expect(getSignalStatus(null, RIDE_STARTED_AT)).toBe("searching");
  });

  it("is weak while accuracyM is above 30", () => {
    expect(getSignalStatus(createFix(0, 0, { accuracyM: 45 }), RIDE_STARTED_AT)).toBe("weak");
  });

  it.each([
    [10_000, "good"],
    [10_001, "lost"],
  ])("%d ms after a fix is %s", (ageMs, expected) => {
    expect(getSignalStatus(createFix(0, 0), RIDE_STARTED_AT + ageMs)).toBe(expected);
  });
});

describe("estimateSpeedMs", () => {
  it("prefers the reported speed", () => {
    expect(estimateSpeedMs(createFix(0, 0), createFix(1, 20, { speedMs: 17 }))).toBe(17);
  });

  it.each([null, 0])("derives the speed from the previous fix when speedMs is %s", (speedMs) => {
    expect(estimateSpeedMs(createFix(0, 0), createFix(1, 20, { speedMs }))).toBeCloseTo(20);
  });

  it.each([1.5, 500])("reads a step of %d m in a second as noise", (stepM) => {
    expect(estimateSpeedMs(createFix(0, 0), createFix(1, stepM))).toBe(0);
  });
});
