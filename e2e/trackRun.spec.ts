import { HOUR_MS } from "@gravelnote/domain/durations";
import { offsetPosition } from "@gravelnote/domain/geometry";

import type { Schemas } from "../apps/mobile/src/api/schemas";
import type { SeededEvent, TrackOptions } from "../dev/seed/seedEvent";
import { startTrack } from "./support/events";
import { expect, test } from "./support/fixtures";
import { getCurrentTile } from "./support/navigator";
import { chooseRunAction, completeRun, enterEvent, getTrack, logCheckpoint, startRun } from "./support/trackRun";

const TWO_TRACKS: TrackOptions[] = [
  { name: "Creek Road", difficulty: "beginner", route: { seed: 21, lengthM: 1500 }, checkpointPoints: [10] },
  { name: "Ridge Run", difficulty: "advanced", route: { seed: 22, lengthM: 1500 }, checkpointPoints: [30] },
];

async function listServerLogs({ id, organiser }: SeededEvent): Promise<Schemas["EventLog"][]> {
  return (await organiser.requestJson<{ items: Schemas["EventLog"][] }>("GET", `/events/${id}/logs`)).items;
}

/** Returns the position `distanceM` east of the event's first checkpoint. */
function getPositionNearCheckpoint({ checkpoints: [checkpoint] }: SeededEvent, distanceM: number) {
  return checkpoint ? offsetPosition(checkpoint.data, 90, distanceM) : null;
}

test("acceptance 6: a joined rider within 50 m of a checkpoint logs it for review", async ({ phone, account }) => {
  const event = await enterEvent(phone, { name: "Buckland Valley Rally" });
  await startRun(phone, getTrack(event));
  await phone.setPosition(getPositionNearCheckpoint(event, 45));
  await logCheckpoint(phone, "CP1");

  await phone.expectText("1 of 2 checkpoints");
  await expect.poll(() => listServerLogs(event)).toMatchObject([{ riderId: account.id, review: "pending", flags: [] }]);
});

test("acceptance 7: before the start, Log Checkpoint says Outside event hours and creates no log", async ({
  phone,
}) => {
  const startsAt = Date.now() + HOUR_MS;
  const event = await enterEvent(phone, { name: "Early Bird Rally", startsAt, endsAt: startsAt + HOUR_MS });
  await startRun(phone, getTrack(event));
  await phone.setPosition(getPositionNearCheckpoint(event, 0));
  await phone.pressButton("Log Checkpoint · CP1");
  await phone.expectText("Outside event hours");

  await phone.pressButton("OK");
  await phone.expectText("0 of 2 checkpoints");
  expect(await listServerLogs(event)).toEqual([]);
});

test("acceptance 8: 400 m from a checkpoint with a 100 m radius is not within range", async ({ phone }) => {
  const event = await enterEvent(phone, { name: "Long Shot Rally" });
  await startRun(phone, getTrack(event));
  await phone.setPosition(getPositionNearCheckpoint(event, 400));
  await chooseRunAction(phone, "Checkpoints");
  await phone.expectText("400 m away");
  await phone.pressButton("Log Checkpoint CP1");

  await phone.expectText("Not within checkpoint range");
  await phone.expectText("CP1 is 400 m away. Get within 100 m of it.");
});

test("acceptance 9: a downloaded track shows its roadbook, photo and map offline", async ({ phone }) => {
  const event = await enterEvent(phone, { name: "No Signal Rally" });
  await phone.setDeviceState({ isOnline: false });
  await startRun(phone, getTrack(event));
  await expect(getCurrentTile(phone, 1)).toBeVisible();
  await expect(getCurrentTile(phone, 1).locator("img")).not.toHaveJSProperty("naturalWidth", 0);

  await phone.pressButton("Show map");
  await expect(phone.page.getByRole("img", { name: "Route map" })).toBeVisible();
  await expect(phone.page.getByRole("img", { name: "Checkpoint CP1" })).toBeAttached();
});

test("acceptance 11: two tracks completed in one event show on Profile", async ({ phone }) => {
  const event = await enterEvent(phone, { name: "Double Header Rally", tracks: TWO_TRACKS });
  for (const track of event.tracks) {
    const rider = await startRun(phone, track);
    await rider.rideRoute(0, rider.getCheckpointM(1));
    await logCheckpoint(phone, "CP1");
    await completeRun(phone);
  }

  await phone.launchApp();
  await phone.openTab("Profile");
  await expect(phone.page.getByLabel("Events joined 1")).toBeVisible();
  await expect(phone.page.getByLabel("Tracks completed 2")).toBeVisible();
});

test("a run resumes after a kill, with its logs and its ride", async ({ phone }) => {
  const event = await enterEvent(phone, { name: "Flat Battery Rally" });
  await phone.setDeviceState({ isOnline: false });
  const rider = await startRun(phone, getTrack(event));
  await rider.rideRoute(0, rider.getCheckpointM(1));
  await logCheckpoint(phone, "CP1");

  await phone.launchApp();
  await phone.expectText("1 of 2 checkpoints");
  await rider.rideRoute(rider.getCheckpointM(1), rider.lengthM);
  await phone.expectText("Finish reached");
  await phone.pressButton("Finish");
  await phone.pressButton("Finish track");
  await phone.expectText("Track completed");
  await expect(phone.page.getByLabel(/^Distance (2\.9|3\.0|3\.1) km$/).filter({ visible: true })).toBeVisible();
});

test("a completed track is ridden again for its remaining checkpoint", async ({ phone }) => {
  const event = await enterEvent(phone, { name: "Second Lap Rally" });
  const rider = await startRun(phone, getTrack(event));
  await rider.rideRoute(0, rider.getCheckpointM(1));
  await logCheckpoint(phone, "CP1");
  await completeRun(phone);

  await phone.setPosition(null);
  await phone.pressButton("Ride again, Creek Road");
  await expect(getCurrentTile(phone, 1)).toBeVisible();
  await rider.rideRoute(0, rider.getCheckpointM(2));
  await logCheckpoint(phone, "CP2");
  await chooseRunAction(phone, "Finish");
  await phone.pressButton("Finish track");
  await phone.expectText("Track ridden again");
});

test("a track starts once location is allowed in Settings", async ({ phone }) => {
  await enterEvent(phone, { name: "Permission Rally" });
  await phone.setDeviceState({ foreground: "denied" });
  await startTrack(phone, "Creek Road");
  await phone.expectText("Location is off for Gravelnote");

  await phone.setDeviceState({ isAppActive: false });
  await phone.setDeviceState({ foreground: "granted", isAppActive: true });
  await phone.expectText("0 of 2 checkpoints");
});
