import { expect, it } from "vitest";

import { describeSyncStatus, describeUnsentData } from "./syncDescription";

const SUMMARY = { unsentRideCount: 0, unsentPhotoCount: 0, unsentOtherCount: 0, errorCount: 0, lastSyncedAt: 0 };
const CONDITIONS = { isExpired: false, isOnline: true, hasFailed: false, now: 120_000 };

it.each([
  [{}, null],
  [{ unsentOtherCount: 1 }, "1 change"],
  [{ unsentRideCount: 2, unsentPhotoCount: 1 }, "2 rides and 1 photo"],
  [{ unsentRideCount: 1, unsentPhotoCount: 2, unsentOtherCount: 3 }, "1 ride, 2 photos and 3 other changes"],
])("describes the unsent data %o as %s", (counts, expected) => {
  expect(describeUnsentData({ ...SUMMARY, ...counts })).toBe(expected);
});

it("reports the age of the last sync when everything is sent", () => {
  expect(describeSyncStatus(SUMMARY, CONDITIONS)).toMatchObject({
    title: "Everything synced",
    detail: "Last synced 2 min ago",
  });
});

it.each([
  [{ errorCount: 1, unsentRideCount: 1 }, { isExpired: true }, "Sign in again to sync"],
  [{ errorCount: 1, unsentRideCount: 1 }, {}, "Couldn't sync"],
  [{ unsentRideCount: 1 }, { isOnline: false }, "Waiting to sync"],
  [{}, { isOnline: false }, "You're offline"],
  [{}, { hasFailed: true }, "Can't reach Gravelnote"],
  [{ lastSyncedAt: null }, {}, "Waiting to sync"],
])("titles the summary %o under %o as %s", (summary, conditions, expected) => {
  expect(describeSyncStatus({ ...SUMMARY, ...summary }, { ...CONDITIONS, ...conditions }).title).toBe(expected);
});
