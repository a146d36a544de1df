import { HOUR_MS } from "@gravelnote/domain/durations";

import type { TrackOptions } from "../dev/seed/seedEvent";
import { editRecord } from "../test/apiRecords";
import { captureScreen } from "./support/captureScreen";
import { injectDatabaseFault } from "./support/databaseFaults";
import { openEvent, startTrack } from "./support/events";
import { expect, test } from "./support/fixtures";
import { createRider, LONGEST_HAZARD_TEXT } from "./support/navigator";
import { reachPointLimit } from "./support/ride";
import { chooseRunAction, enterEvent, getTrack, logCheckpoint, startRun } from "./support/trackRun";

const TRACKS: TrackOptions[] = [
  {
    name: "Ridge Run",
    difficulty: "intermediate",
    route: { seed: 7, lengthM: 14_000, roadKind: "gravel" },
    checkpointPoints: [10, 20, 20, 30, 20, 50],
  },
  { name: "Creek Road", difficulty: "beginner", route: { seed: 21, lengthM: 3000 }, checkpointPoints: [10, 20] },
];

test("Track Run from start to finish", async ({ phone }) => {
  test.slow();
  const { page } = phone;
  const event = await enterEvent(phone, { name: "Howqua Hills Rally", tracks: TRACKS });
  await phone.setDeviceState({ isOnline: false });
  const rider = await startRun(phone, getTrack(event));
  await chooseRunAction(phone, "Checkpoints");
  await phone.pressButton("Log Checkpoint CP1");
  await phone.expectText("Waiting for a GPS position");
  await captureScreen(page, "track-run-no-position");
  await phone.pressButton("OK");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await phone.setPosition(rider.getSidePosition(0, 600));
  await phone.expectText("Ride to the start");
  await captureScreen(page, "track-run-start");

  for (const number of [1, 2]) {
    await rider.rideRoute(rider.getCheckpointM(number - 1), rider.getCheckpointM(number));
    await logCheckpoint(phone, `CP${number}`);
  }
  await captureScreen(page, "track-run-logged");
  await phone.pressButton("CP2 logged");
  await phone.expectText("CP2 is already logged");
  await captureScreen(page, "track-run-existing-log");
  await phone.pressButton("OK");

  await rider.rideRoute(rider.getCheckpointM(2), rider.getCheckpointM(3) - 40);
  await expect(page.getByText("CP2 logged ·")).toBeHidden();
  await captureScreen(page, "track-run-in-range");
  await phone.pressButton("Show map");
  await captureScreen(page, "track-run-map");
  await phone.pressButton("Show roadbook");

  await phone.pressButton("Close");
  await captureScreen(page, "track-run-menu");
  await phone.pressButton(/^Checkpoints/);
  await captureScreen(page, "track-run-checkpoints");
  await phone.pressButton("Log Checkpoint CP4");
  await phone.expectText("Not within checkpoint range");
  await captureScreen(page, "track-run-out-of-range");
  await phone.pressButton("OK");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await logCheckpoint(phone, "CP3");

  await rider.rideRoute(rider.getCheckpointM(3), rider.lengthM);
  await phone.expectText("Finish reached");
  await captureScreen(page, "track-run-finish-reached");
  await phone.pressButton("Finish");
  await phone.expectText("3 checkpoints not logged");
  await captureScreen(page, "track-run-finish-dialog");
  await phone.pressButton("Finish track");
  await phone.expectText("Ride saved to History");
  await captureScreen(page, "track-run-completed");
});

test("Track Run's obstacles and warnings", async ({ phone }) => {
  test.slow();
  const { page } = phone;
  const name = "Jamieson Dawn Rally";
  const startsAt = Math.ceil(Date.now() / HOUR_MS + 2) * HOUR_MS;
  const event = await enterEvent(phone, { name, tracks: TRACKS, startsAt, endsAt: startsAt + 8 * HOUR_MS });
  const rider = createRider(phone, getTrack(event).roadbook.data);
  await phone.launchApp();
  await phone.pressButton("Start");
  await phone.expectText("Recording");
  await rider.rideRoute(1200, 0);

  await openEvent(phone, name);
  await phone.setDeviceState({ foreground: "denied" });
  await startTrack(phone, "Ridge Run");
  await phone.expectText("Location is off for Gravelnote");
  await captureScreen(page, "track-run-location-off");
  await phone.setDeviceState({ foreground: "granted", background: "denied" });
  await phone.expectText("Save your ride first");
  await captureScreen(page, "track-run-save-first");

  await phone.pressButton("Save ride and start");
  await phone.expectText("Keep Gravelnote open");
  await rider.rideRoute(0, rider.lengthM / 7);
  await captureScreen(page, "track-run-background-denied");
  await phone.pressButton("OK");
  await phone.pressButton("Log Checkpoint · CP1");
  await phone.expectText("Outside event hours");
  await captureScreen(page, "track-run-outside-hours");
  await phone.pressButton("OK");

  await phone.setDeviceState({ background: "granted" });
  await chooseRunAction(phone, "Leave");
  await startTrack(phone, "Creek Road");
  await phone.expectText("You're on another track");
  await captureScreen(page, "track-run-other-track");
  await phone.launchApp();
  await phone.expectText("Back to track");
  await captureScreen(page, "track-run-left");

  await phone.pressButton("Back to track");
  await chooseRunAction(phone, "Finish");
  await phone.expectText("6 checkpoints not logged");
  await captureScreen(page, "track-run-finish-without-log");
  await phone.pressButton("Finish track");
  await phone.expectText("Ride saved to History");
  await captureScreen(page, "track-run-not-completed");
});

test("Track Run when the recording stops", async ({ phone }) => {
  const rider = await startRun(phone, getTrack(await enterEvent(phone, { name: "Rally with a pause" })));
  await rider.rideRoute(0, 300);
  await chooseRunAction(phone, "Leave");
  await phone.pressButton("Back");
  await phone.openTab("Ride");
  await phone.pressButton("Pause");
  await phone.expectText("Paused");
  // Opening the run resumes the recording, unless it cannot start.
  await phone.setDeviceState({ foreground: "denied" });
  await phone.pressButton("Back to track");
  await phone.expectText("Recording paused");
  await phone.setDeviceState({ foreground: "granted" });
  await expect(phone.page.getByText(/Until it's on|Finding GPS/)).toBeHidden();
  await captureScreen(phone.page, "track-run-paused");

  await phone.pressButton("Resume");
  await expect(phone.page.getByText("Recording paused")).toBeHidden();
  await reachPointLimit(phone);
  await phone.expectText("Ride full and saved");
  await captureScreen(phone.page, "track-run-point-limit");
});

test("Track Run with an update and the longest hazards", async ({ phone }) => {
  const { page } = phone;
  const name = "Rally with an update";
  const event = await enterEvent(phone, { name });
  const track = getTrack(event);
  await startRun(phone, track);
  const hazard = { hazardLevel: 3, hazardText: LONGEST_HAZARD_TEXT } as const;
  const waypoints = track.roadbook.data.waypoints.map((waypoint) => ({ ...waypoint, ...hazard }));
  await event.organiser.storeRecords([editRecord(track.roadbook, { waypoints })]);
  await chooseRunAction(phone, "Leave");
  await phone.pressButton("Back");
  await openEvent(phone, name);
  await phone.expectText("Update once you finish this one");
  await captureScreen(page, "track-run-update-available");

  await phone.pressButton("Resume, Creek Road");
  await chooseRunAction(phone, "Finish");
  await phone.pressButton("Finish track");
  await phone.pressButton("Done");
  await phone.pressButton("Update");
  await phone.expectText("Ready to ride offline");
  await phone.setDeviceState({ background: "denied" });
  const rider = await startRun(phone, track);
  await rider.rideRoute(0, rider.getCheckpointM(1));
  await captureScreen(page, "track-run-long-hazard");
  await phone.pressButton("Show map");
  await captureScreen(page, "track-run-long-hazard-map");
  await phone.pressButton("Show roadbook");
  await rider.leaveRoute(rider.getCheckpointM(1), 400);
  await phone.expectText("Off route");
  await captureScreen(page, "track-run-long-hazard-off-route");
});

for (const { fault, name, text } of [
  { fault: "stall", name: "loading", text: "Opening the track" },
  { fault: "fail", name: "error", text: "Couldn't start this track" },
] as const) {
  test(`Track Run's ${name} state`, async ({ phone }) => {
    await enterEvent(phone, { name: `Rally with a ${name} state` });
    await injectDatabaseFault(phone.page, "ON event_track_id = track_id", fault);
    await startTrack(phone, "Creek Road");
    await phone.expectText(text);
    await captureScreen(phone.page, `track-run-${name}`);
  });
}

for (const { name, text, device } of [
  { name: "battery-low", text: "Battery low", device: { batteryLevel: 0.09 } },
  { name: "storage-full", text: "Storage is full", device: { availableBytes: 0 } },
  { name: "background-not-asked", text: "Record when locked", device: { background: "undetermined" } },
] as const) {
  test(`Track Run's notice: ${name}`, async ({ openPhone, account }) => {
    const phone = await openPhone({ account });
    const event = await enterEvent(phone, { name: `Rally with ${name}` });
    await phone.setDeviceState({ isAppActive: false, ...device });
    await phone.setDeviceState({ isAppActive: true });
    const run = await startRun(phone, getTrack(event));
    await run.rideRoute(0, 300);
    await phone.expectText(text);
    await captureScreen(phone.page, `track-run-${name}`);
  });
}
