import { describe, expect, it } from "vitest";

import { createCheckpointFormSchema, suggestCheckpointCode } from "./checkpointForm";
import { createEmptyEvent, createEventFormSchema, type EventFormValues, toEventFormValues } from "./eventForm";
import { createManualLogFormSchema } from "./manualLogForm";

const HOURS = {
  startsAt: Date.parse("2027-01-09T07:00:00+11:00"),
  endsAt: Date.parse("2027-01-09T16:59:42+11:00"),
  timezone: "Australia/Melbourne",
};

describe("the event form", () => {
  const event = { ...createEmptyEvent(HOURS.timezone), ...HOURS, name: "Club Rally" };

  function submitEvent(changes: Partial<EventFormValues>) {
    return createEventFormSchema(event).safeParse({ ...toEventFormValues(event, 0), ...changes });
  }

  it("returns an unedited event unchanged, to the second", () => {
    expect(submitEvent({}).data).toEqual(event);
  });

  it("keeps the local hours when the time zone changes", () => {
    expect(submitEvent({ timezone: "Australia/Perth" }).data?.startsAt).toBe(Date.parse("2027-01-09T07:00+08:00"));
  });

  it("refuses an end that is not after the start", () => {
    expect(submitEvent({ end: { date: "2027-01-09", time: "07:00" } }).error?.issues).toMatchObject([
      { path: ["end"] },
    ]);
  });

  it("clears both ends when the dates are undecided", () => {
    expect(submitEvent({ hasHours: false }).data).toMatchObject({ startsAt: null, endsAt: null });
  });

  it("stores blank safety information as null", () => {
    expect(submitEvent({ safetyInfo: "  " }).data?.safetyInfo).toBeNull();
  });
});

describe("the checkpoint form", () => {
  const values = { code: "CP2", points: "10", radiusM: "100", position: { lat: -37, lon: 146 } };

  it.each([
    { radiusM: "24" },
    { radiusM: "501" },
    { points: "10001" },
    { points: "1,5" },
    { code: "cp1" },
    { code: "ABCDEFGHIJKLM" },
    { position: null },
  ])("refuses %j", (change) => {
    const { error } = createCheckpointFormSchema(["CP1"]).safeParse({ ...values, ...change });
    expect(error?.issues).toMatchObject([{ path: Object.keys(change) }]);
  });

  it.each([
    ["1,000", 1000],
    ["1.000", 1000],
    ["10 000", 10_000],
    ["15,0", 15],
    [" 15.00 ", 15],
  ])("parses the points %j as %d", (points, expected) => {
    expect(createCheckpointFormSchema([]).parse({ ...values, points }).points).toBe(expected);
  });

  it("suggests a code that the track does not use", () => {
    expect(suggestCheckpointCode(["CP1", "CP3"])).toBe("CP4");
  });
});

describe("the manual log form", () => {
  it.each([
    ["06:59", false],
    ["07:00", true],
    ["16:59", true],
    ["17:00", false],
  ])("at %s is valid: %s", (time, isValid) => {
    const log = {
      riderId: "rider",
      checkpointId: "checkpoint",
      reason: "Flat battery",
      loggedAt: { date: "2027-01-09", time },
    };
    expect(createManualLogFormSchema(HOURS).safeParse(log).success).toBe(isValid);
  });
});
