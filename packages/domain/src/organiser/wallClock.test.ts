import * as fc from "fast-check";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { MINUTE_MS } from "../durations";
import { formatUtcOffset, listTimeZones } from "./timeZones";
import { parseWallClock, toWallClock } from "./wallClock";

const MELBOURNE = "Australia/Melbourne";

describe("parseWallClock", () => {
  it("uses the offset of the given day", () => {
    expect(parseWallClock({ date: "2027-07-10", time: "07:00" }, MELBOURNE)).toBe(Date.parse("2027-07-10T07:00+10:00"));
    expect(parseWallClock({ date: "2027-01-09", time: "07:00" }, MELBOURNE)).toBe(Date.parse("2027-01-09T07:00+11:00"));
  });

  it("returns null for a time that daylight saving skips", () => {
    expect(parseWallClock({ date: "2027-10-03", time: "02:30" }, MELBOURNE)).toBeNull();
  });

  it("returns the earlier instant of a repeated time", () => {
    expect(parseWallClock({ date: "2027-04-04", time: "02:30" }, MELBOURNE)).toBe(Date.parse("2027-04-04T02:30+11:00"));
  });

  it("accepts a time that the phone's own zone skips", () => {
    vi.stubEnv("TZ", MELBOURNE);
    onTestFinished(() => void vi.unstubAllEnvs());
    const wallClock = { date: "2027-10-03", time: "02:30" };

    expect(parseWallClock(wallClock, "Australia/Perth")).toBe(Date.parse("2027-10-03T02:30+08:00"));
  });

  it("inverts toWallClock in any zone", async () => {
    const zones = fc.constantFrom(...listTimeZones([]).map(({ id }) => id));
    const minutes = fc.integer({ min: Date.UTC(2025, 0) / MINUTE_MS, max: Date.UTC(2035, 0) / MINUTE_MS });
    await fc.assert(
      fc.property(zones, minutes, (zone, minute) => {
        const wallClock = toWallClock(minute * MINUTE_MS, zone);
        expect(toWallClock(parseWallClock(wallClock, zone) ?? 0, zone)).toEqual(wallClock);
      }),
    );
  });
});

describe("time zones", () => {
  it("has an offset for every listed zone", () => {
    for (const { id } of listTimeZones([]))
      expect(formatUtcOffset(Date.UTC(2027, 0), id)).toMatch(/^UTC[+−]\d+(:\d\d)?$/);
  });

  it("formats a negative half-hour offset", () => {
    expect(formatUtcOffset(Date.UTC(2027, 0), "America/St_Johns")).toBe("UTC−3:30");
  });

  it("lists a preferred zone first and once", () => {
    const ids = listTimeZones([MELBOURNE, MELBOURNE]).map(({ id }) => id);
    expect(ids.lastIndexOf(MELBOURNE)).toBe(0);
  });
});
