import { HOUR_MS } from "@gravelnote/domain/durations";

import type { TrackOptions } from "../dev/seed/seedEvent";
import { captureScreen } from "./support/captureScreen";
import { injectDatabaseFault } from "./support/databaseFaults";
import { openEvent, startTrack } from "./support/events";
import { expect, test } from "./support/fixtures";
import { createRider } from "./support/navigator";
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
  { name: "background-not-asked", text: "Record when locked", device: { background: "undetermined" } },
] as const) {
  test(`Track Run's notice: ${name}`, async ({ openPhone, account }) => {
    const phone = await openPhone({ account, device });
    const run = await startRun(phone, getTrack(await enterEvent(phone, { name: `Rally with ${name}` })));
    await run.rideRoute(0, 300);
    await phone.expectText(text);
    await captureScreen(phone.page, `track-run-${name}`);
  });
}
