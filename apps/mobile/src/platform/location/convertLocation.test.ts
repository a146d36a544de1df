import { createNativeLocation } from "../../../../../test/mobile/nativeLocations";
import { convertToFixBatch, convertToLiveFix } from "./convertLocation";

test("converts every measurement and rounds a fractional timestamp", () => {
  expect(convertToFixBatch([createNativeLocation(1000.6)])).toEqual([
    { lat: -37, lon: 146, altM: 420, accuracyM: 4, speedMs: 15, t: 1001 },
  ]);
});

test.each([-1, 0, null])("drops a location with accuracy %s", (accuracy) => {
  expect(convertToFixBatch([createNativeLocation(1000, { accuracy })])).toEqual([]);
});

test.each([-1, 0, null])("stores no altitude when altitudeAccuracy is %s", (altitudeAccuracy) => {
  expect(convertToLiveFix(createNativeLocation(1000, { altitude: 0, altitudeAccuracy }))?.altM).toBeNull();
});

test("stores no speed for the negative value that iOS reports", () => {
  expect(convertToLiveFix(createNativeLocation(1000, { speed: -1 }))?.speedMs).toBeNull();
});

test("keeps a speed of 0", () => {
  expect(convertToLiveFix(createNativeLocation(1000, { speed: 0 }))?.speedMs).toBe(0);
});

test.each([-1, 0, null])("reports no heading for heading %s", (heading) => {
  expect(convertToLiveFix(createNativeLocation(1000, { heading }))?.headingDeg).toBeNull();
});

test("reports a mocked location", () => {
  expect(convertToLiveFix({ ...createNativeLocation(1000), mocked: true })?.isMocked).toBe(true);
});

test("sorts a batch and keeps one fix for each rounded timestamp", () => {
  const locations = [3000, 1000.2, 2000, 999.9].map((timestamp) => createNativeLocation(timestamp));
  expect(convertToFixBatch(locations).map((fix) => fix.t)).toEqual([1000, 2000, 3000]);
});
