import { describe, expect, test } from "vitest";

import { canChangeCategory, canJoinEvent, getEventStatus } from "./status";
import type { EventSchedule } from "./types";

const event: EventSchedule = { publication: "published", startsAt: 1000, endsAt: 2000 };

describe("getEventStatus", () => {
  test.each([
    [999, "published"],
    [1000, "live"],
    [2000, "live"],
    [2001, "closed"],
  ])("at %i, an event with hours 1000 to 2000 is %s", (now, expected) => {
    expect(getEventStatus(event, now)).toBe(expected);
  });

  test.each(["draft", "cancelled"] as const)("a %s event does not become live", (publication) => {
    expect(getEventStatus({ ...event, publication }, 1500)).toBe(publication);
  });
});

describe("canJoinEvent", () => {
  test.each([
    [0, true],
    [2000, true],
    [2001, false],
  ])("at %i, with endsAt 2000, returns %s", (now, expected) => {
    expect(canJoinEvent(event, now)).toBe(expected);
  });

  test("refuses a cancelled event", () => {
    expect(canJoinEvent({ ...event, publication: "cancelled" }, 0)).toBe(false);
  });
});

describe("canChangeCategory", () => {
  test("allows a change before results are published", () => {
    expect(canChangeCategory({ ...event, resultsPublishedAt: null })).toBe(true);
  });

  test("refuses a change after results are published", () => {
    expect(canChangeCategory({ ...event, resultsPublishedAt: 3000 })).toBe(false);
  });
});
