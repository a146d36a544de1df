import { expect, it } from "vitest";

import { countDaysUntil, formatEventDates, formatEventHours, formatTimeZone } from "./eventHours";

const timezone = "Australia/Melbourne";

function createHours(start: string, end: string) {
  return { startsAt: Date.parse(start), endsAt: Date.parse(end), timezone };
}

it("names the day of a one-day event once, in the event's time zone", () => {
  const hours = createHours("2027-01-09T07:00+11:00", "2027-01-09T17:00+11:00");

  expect(formatEventHours(hours)).toBe("Sat 9 Jan, 7:00\u00A0am to 5:00\u00A0pm, Melbourne time");
});

it("shows wall-clock hours across a daylight-saving change", () => {
  const hours = createHours("2027-04-03T07:00+11:00", "2027-04-04T17:00+10:00");

  expect(formatEventHours(hours)).toBe("Sat 3 Apr, 7:00\u00A0am to Sun 4 Apr, 5:00\u00A0pm, Melbourne time");
});

it.each([
  ["2027-03-13", "2027-03-13", "13 Mar"],
  ["2027-01-09", "2027-01-10", "9–10 Jan"],
  ["2027-01-31", "2027-02-01", "31 Jan – 1 Feb"],
  ["2026-05-02", "2026-05-03", "2–3 May 2026"],
])("formats the dates %s to %s as %s", (start, end, expected) => {
  const hours = createHours(`${start}T07:00+11:00`, `${end}T17:00+11:00`);

  expect(formatEventDates(hours, Date.parse("2027-06-01"))).toBe(expected);
});

it.each([
  ["America/Argentina/Buenos_Aires", "Buenos Aires time"],
  ["UTC", "UTC"],
])("names the time zone %s as %s", (timeZone, expected) => {
  expect(formatTimeZone(timeZone)).toBe(expected);
});

it("counts days by the event's midnight", () => {
  const { startsAt, endsAt } = createHours("2027-01-09T23:30+11:00", "2027-01-10T00:30+11:00");

  expect(countDaysUntil(endsAt, startsAt, timezone)).toBe(1);
});
