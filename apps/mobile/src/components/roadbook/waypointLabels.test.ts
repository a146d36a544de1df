import { roundDistanceM } from "@gravelnote/domain/roadbook";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { formatLegKm, formatRoadbookKm, getCompassPoint } from "./waypointLabels";

describe("formatLegKm", () => {
  it("shows 1.31 for the leg between totals that show 0.79 and 2.10", () => {
    expect(formatLegKm({ totalM: 2096, legM: 1302 })).toBe("1.31");
  });

  it("equals the difference of the displayed totals", async () => {
    const distanceM = fc.integer({ min: 0, max: 50_000_000 }).map((distanceCm) => distanceCm / 100);
    await fc.assert(
      fc.property(distanceM, distanceM, (previousTotalM, legM) => {
        const totalM = roundDistanceM(previousTotalM + legM);
        const expectedKm = Number(formatRoadbookKm(totalM)) - Number(formatRoadbookKm(previousTotalM));
        expect(formatLegKm({ totalM, legM })).toBe(expectedKm.toFixed(2));
      }),
    );
  });
});

describe("getCompassPoint", () => {
  it.each([
    [22, "north"],
    [23, "north-east"],
    [270, "west"],
    [350, "north"],
  ])("maps %i° to %s", (headingDeg, expectedPoint) => {
    expect(getCompassPoint(headingDeg)).toBe(expectedPoint);
  });
});
