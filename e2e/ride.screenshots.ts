import type { DeviceState } from "../dev/preview/src/controls";
import { generateSampleRoute, type RoutePoint, simulateFixes } from "../dev/sample-rides";
import { captureScreen } from "./support/captureScreen";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { addNote, addPhoto, reachPointLimit, rideAlong, startRide } from "./support/ride";

const route = generateSampleRoute({ seed: 14, lengthM: 9000, roadKind: "mountain" });

/** The app reads the device's state again when it returns to the foreground. */
async function changeInSettings(phone: Phone, change: Partial<DeviceState>): Promise<void> {
  await phone.setDeviceState({ isAppActive: false, ...change });
  await phone.setDeviceState({ isAppActive: true });
}

/** Returns at once, with the bike still moving. */
function rideInRealTime(phone: Phone, remainingRoute: RoutePoint[]): Promise<void> {
  const fixes = simulateFixes(remainingRoute, { speedMs: 16, startedAt: 0, noiseSigmaM: 3 });
  return phone.page.evaluate((value) => void window.previewControls.replayFixes(value, 1), fixes);
}

async function captureState(phone: Phone, name: string, text: string | RegExp): Promise<void> {
  await phone.expectText(text);
  await captureScreen(phone.page, `ride-${name}`);
}

test("ride: location access", async ({ openPhone, account }) => {
  const phone = await openPhone({ account, device: { foreground: "undetermined", background: "undetermined" } });
  await captureState(phone, "permission-not-asked", "Allow location");
  await changeInSettings(phone, { foreground: "denied" });
  await captureState(phone, "permission-denied", "Location is off for Gravelnote");
  await changeInSettings(phone, { foreground: "granted", isPrecise: false });
  await captureState(phone, "approximate", "Precise location is off");
  await changeInSettings(phone, { isPrecise: true, areServicesEnabled: false });
  await captureState(phone, "services-off", "Location services are off");
  await changeInSettings(phone, { areServicesEnabled: true });
  await captureState(phone, "searching", "Searching for GPS");
  await changeInSettings(phone, { background: "denied", position: route[0] });
  await captureState(phone, "background-denied", /GPS ±/);
  await changeInSettings(phone, { background: "granted" });
  await captureState(phone, "ready", "Ready to ride");
  await phone.setPosition(null);
  await phone.pressButton("Start");
  await phone.pressButton("Stop");
  await captureState(phone, "too-short", "Too short to save");
});

test("ride: recording and saving", async ({ phone }) => {
  await phone.setDeviceState({ isOnline: false });
  await startRide(phone, route);
  await rideAlong(phone, route.slice(0, 500));
  await addPhoto(phone);
  await rideAlong(phone, route.slice(500, 1200));
  await addNote(phone, "Gate is shut but not locked. Close it behind you.");
  await rideAlong(phone, route.slice(1200, 1500));
  await rideInRealTime(phone, route.slice(1500));
  await expect(phone.page.getByText("Note placed")).toBeHidden();
  await captureState(phone, "recording", /^Recording$/);
  await phone.pressButton("Show whole ride");
  await captureState(phone, "whole-ride", /^Recording$/);
  await phone.page.evaluate(() => window.previewControls.stopReplay());
  await phone.pressButton(/^Photo at/);
  await captureState(phone, "photo", "Delete photo");
  await phone.page.keyboard.press("Escape");
  await phone.pressButton(/^Note at/);
  await captureState(phone, "note", "Delete note");
  await phone.page.keyboard.press("Escape");
  await phone.pressButton("Pause");
  await captureState(phone, "paused", "Paused");
  await phone.pressButton("Stop");
  await captureState(phone, "save", "syncs when you're back in range");
  await phone.pressButton("Discard");
  await captureState(phone, "discard", "Discard this ride?");
});

test("ride: the point limit", async ({ phone }) => {
  await startRide(phone, route);
  await rideAlong(phone, route.slice(0, 400));
  await phone.expectText("2.0");
  await reachPointLimit(phone);
  await captureState(phone, "point-limit", "Ride stopped and saved");
});

test("ride: warnings", async ({ phone }) => {
  await startRide(phone, route);
  await rideAlong(phone, route.slice(0, 400));
  await phone.launchApp();
  await captureState(phone, "recovered", "Ride recovered");
  await phone.pressButton("OK");
  await changeInSettings(phone, { batteryLevel: 0.12 });
  await captureState(phone, "battery-low", "Battery at 12%");
  await changeInSettings(phone, { batteryLevel: 0.8, availableBytes: 20e6 });
  await captureState(phone, "storage-low", "Storage is almost full");
  await changeInSettings(phone, { availableBytes: 0 });
  await captureState(phone, "storage-full", "Storage is full");
  await changeInSettings(phone, { availableBytes: 10e9, isCameraAllowed: false });
  await phone.pressButton("Photo");
  await captureState(phone, "camera-denied", "The camera is off");
  await changeInSettings(phone, { accuracyM: 48 });
  await captureState(phone, "weak-signal", "Weak GPS");
  await phone.setPosition(null);
  await phone.setClock(Date.now() + 3_600_000);
  await captureState(phone, "signal-lost", "GPS signal lost");
  await changeInSettings(phone, { areServicesEnabled: false });
  await captureState(phone, "services-off-recording", "Location services are off");
});
