import * as fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";

import eligibilityCases from "../../../../test/fixtures/checkpointEligibility.json";
import distanceCases from "../../../../test/fixtures/distances.json";
import { computeDistanceM } from "../geometry";
import { type CheckpointAttempt, evaluateCheckpointAttempt, findCheckpointInRange } from "./eligibility";

const checkpoint = { lat: -37.05, lon: 146.08, radiusM: 100 };
const fix = { lat: -37.05, lon: 146.08, accuracyM: 5, t: 100_000 };
const attempt: CheckpointAttempt = {
  isJoined: true,
  hours: { startsAt: 0, endsAt: 200_000 },
  checkpoint,
  fix,
  now: fix.t,
};

describe("fixtures shared with the server", () => {
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  test.each(eligibilityCases)("$name", (fixture) => {
    vi.stubEnv("TZ", fixture.deviceTimeZone);
    const now = Date.parse(fixture.loggedAt);

    const { outcome } = evaluateCheckpointAttempt({
      isJoined: fixture.isJoined,
      hours: { startsAt: Date.parse(fixture.startsAt), endsAt: Date.parse(fixture.endsAt) },
      checkpoint: fixture.checkpoint,
      fix: { ...fixture.fix, t: now },
      now,
    });

    expect(outcome).toBe(fixture.expected);
  });

  test.each(distanceCases)("measures $name", ({ from, to, expectedDistanceM }) => {
    expect(computeDistanceM(from, to)).toBeCloseTo(expectedDistanceM, 3);
  });
});

describe("evaluateCheckpointAttempt", () => {
  test("accepts a fix just under 15 s old", () => {
    expect(evaluateCheckpointAttempt({ ...attempt, now: fix.t + 14_999 }).outcome).toBe("eligible");
  });

  test("refuses a fix that is 15 s old", () => {
    expect(evaluateCheckpointAttempt({ ...attempt, now: fix.t + 15_000 }).outcome).toBe("noRecentFix");
  });

  test("refuses an attempt before the first fix", () => {
    expect(evaluateCheckpointAttempt({ ...attempt, fix: null }).outcome).toBe("noRecentFix");
  });

  test("reports the distance of an out-of-range fix", () => {
    const eligibility = evaluateCheckpointAttempt({ ...attempt, fix: { ...fix, lat: -37.06 } });

    expect(eligibility).toEqual({ outcome: "outOfRange", distanceM: expect.closeTo(1112, 0) });
  });
});

describe("findCheckpointInRange", () => {
  test("returns the nearest of two overlapping checkpoints", () => {
    const farther = { ...checkpoint, lat: -37.0505 };

    expect(findCheckpointInRange([farther, checkpoint], fix)).toBe(checkpoint);
  });

  test("finds a checkpoint exactly when an attempt there is eligible", async () => {
    const offsetDeg = fc.double({ min: -0.003, max: 0.003, noNaN: true });
    await fc.assert(
      fc.property(offsetDeg, offsetDeg, fc.nat(200), (latOffset, lonOffset, accuracyM) => {
        const nearbyFix = { ...fix, lat: fix.lat + latOffset, lon: fix.lon + lonOffset, accuracyM };
        const { outcome } = evaluateCheckpointAttempt({ ...attempt, fix: nearbyFix });

        expect(findCheckpointInRange([checkpoint], nearbyFix) !== null).toBe(outcome === "eligible");
      }),
    );
  });
});
