import { HOUR_MS } from "@gravelnote/domain/durations";
import { dayjs } from "@gravelnote/domain/time";

import { downloadEvent, joinOnPhone, openEvent, selectSection, startTrack } from "./support/events";
import { createAccount, expect, test } from "./support/fixtures";
import { buildSampleRoadbook, createRider, uploadRoadbook } from "./support/navigator";
import {
  acceptAllLogs,
  addCategory,
  addTrack,
  createEvent,
  openConsole,
  publishEvent,
  publishResults,
} from "./support/organiser";
import type { Phone } from "./support/phone";
import { completeRun, logCheckpoint } from "./support/trackRun";

const EVENT_NAME = "Wonnangatta Rally";
const TRACK_NAME = "Zeka Spur";
const CATEGORY_NAME = "Enduro";
const CHECKPOINTS = [
  { code: "CP1", waypointNumber: 2, points: 10 },
  { code: "CP2", waypointNumber: 4, points: 25 },
];

const roadbook = buildSampleRoadbook("Zeka Spur recce", 8000);

function formatDate(dayOffset: number): string {
  return dayjs().add(dayOffset, "day").format("YYYY-MM-DD");
}

async function publishRally(phone: Phone): Promise<void> {
  const hours = { start: { date: formatDate(-2), time: "07:00" }, end: { date: formatDate(2), time: "17:00" } };
  await createEvent(phone, { name: EVENT_NAME, ...hours });
  await addCategory(phone, CATEGORY_NAME);
  await addTrack(phone, { name: TRACK_NAME, roadbookTitle: roadbook.title, checkpoints: CHECKPOINTS });
  await publishEvent(phone);
  await syncPhone(phone);
}

async function rideTrack(phone: Phone, checkpoints: typeof CHECKPOINTS): Promise<void> {
  const rider = createRider(phone, roadbook);
  // A replay advances the clock, and the ride must end before the organiser closes the event in real time.
  await phone.setClock(Date.now() - HOUR_MS);
  await startTrack(phone, TRACK_NAME);
  await phone.expectText("0 of 2 checkpoints");
  let progressM = 0;
  for (const { code, waypointNumber } of checkpoints) {
    await rider.rideRoute(progressM, rider.getWaypointM(waypointNumber));
    await logCheckpoint(phone, code);
    progressM = rider.getWaypointM(waypointNumber);
  }
  await rider.rideRoute(progressM, rider.lengthM);
  await completeRun(phone);
  await phone.setClock(Date.now());
}

/** Relaunches the app, which starts a sync cycle, and waits until nothing is left to send. */
async function syncPhone(phone: Phone): Promise<void> {
  await phone.launchApp();
  await phone.openTab("Profile");
  await phone.expectText("Everything synced");
}

async function expectOwnResult(phone: Phone, { rank, points }: { rank: number; points: number }): Promise<void> {
  await phone.launchApp();
  await openEvent(phone, EVENT_NAME);
  await selectSection(phone, "Results");
  for (const label of [`Your rank ${rank} of 2`, `Points ${points}`, "Tracks 1"]) {
    await expect(phone.page.getByLabel(label, { exact: true })).toBeVisible();
  }
}

test("a whole rally, with the riders offline from Download until after it ends", async ({ openPhone }) => {
  test.slow();
  const organiserAccount = await createAccount("Olive Organiser");
  await uploadRoadbook(organiserAccount, roadbook);
  const organiser = await openPhone({ account: organiserAccount });
  await test.step("the organiser publishes the event", () => publishRally(organiser));

  const mia = await openPhone({ account: await createAccount("Mia") });
  const tom = await openPhone({ account: await createAccount("Tom"), timezoneId: "Europe/London" });
  await test.step("the riders join, download and lose coverage", async () => {
    for (const rider of [mia, tom]) {
      await openEvent(rider, EVENT_NAME);
      await joinOnPhone(rider, CATEGORY_NAME);
      await downloadEvent(rider);
      await rider.setDeviceState({ isOnline: false });
    }
  });

  await test.step("Mia logs both checkpoints, and Tom only the second", async () => {
    await rideTrack(mia, CHECKPOINTS);
    await rideTrack(tom, CHECKPOINTS.slice(1));
  });

  await test.step("the event ends, and the riders reconnect", async () => {
    await organiser.launchApp();
    await openConsole(organiser, EVENT_NAME);
    await organiser.pressButton("Close early");
    await organiser.pressDialogButton("Close now");
    await expect(organiser.page.getByRole("button", { name: "Close early" })).toBeHidden();
    await syncPhone(organiser);
    for (const rider of [mia, tom]) {
      await rider.setDeviceState({ isOnline: true });
      await syncPhone(rider);
    }
  });

  await test.step("the organiser accepts the logs and publishes the results", async () => {
    await organiser.launchApp();
    await openConsole(organiser, EVENT_NAME);
    await acceptAllLogs(organiser);
    await publishResults(organiser);
  });

  await test.step("each rider sees their result", async () => {
    await expectOwnResult(mia, { rank: 1, points: 35 });
    await expectOwnResult(tom, { rank: 2, points: 25 });
  });
});
