import { expect, it } from "vitest";

import { formatLongDateTime, formatMonth, formatShortDateTime, formatTime, formatTimeAgo } from "./dates";

const SATURDAY_MORNING = new Date(2027, 0, 9, 8, 12).getTime();
const NEXT_YEAR = new Date(2028, 2, 1).getTime();

it("formats an instant in the phone's time zone by default", () => {
  expect(formatShortDateTime(SATURDAY_MORNING)).toBe("Sat 9 Jan · 8:12\u00A0am");
});

it.each([
  ["Australia/Melbourne", "11:00\u00A0am"],
  ["Australia/Adelaide", "10:30\u00A0am"],
  ["America/Denver", "5:00\u00A0pm"],
])("formats an instant in %s", (timeZone, expected) => {
  expect(formatTime(Date.UTC(2027, 0, 9), timeZone)).toBe(expected);
});

it("omits the current year from a date", () => {
  expect(formatLongDateTime(SATURDAY_MORNING, SATURDAY_MORNING)).toBe("Saturday 9 January · 8:12\u00A0am");
});

it("names the year of a month in another year", () => {
  expect(formatMonth(SATURDAY_MORNING, NEXT_YEAR)).toBe("January 2027");
});

it.each([
  [-5, "just now"],
  [2, "2 min ago"],
  [150, "2 h ago"],
  [1_440, "1 day ago"],
  [60_000, "9 Jan 2027"],
])("formats an age of %i minutes as %s", (ageMinutes, expected) => {
  expect(formatTimeAgo(SATURDAY_MORNING, SATURDAY_MORNING + ageMinutes * 60_000)).toBe(expected);
});
