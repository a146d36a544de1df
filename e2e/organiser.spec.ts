import { randomUUID } from "node:crypto";

import type { Schemas } from "../apps/mobile/src/api/schemas";
import { joinEvent, logCheckpoints } from "../dev/seed/seedEntry";
import { seedEvent } from "../dev/seed/seedEvent";
import type { HttpSession } from "../test/httpSession";
import { createAccount, expect, test } from "./support/fixtures";
import { buildSampleRoadbook, uploadRoadbook } from "./support/navigator";
import {
  acceptAllLogs,
  addCategory,
  addTrack,
  chooseOption,
  createEvent,
  goBack,
  openConsole,
  openPart,
  publishEvent,
  publishResults,
} from "./support/organiser";

function createEventName(): string {
  return `Rally ${randomUUID().slice(0, 8)}`;
}

/** Seeds a live event in which each named rider has logged the checkpoints at the given indexes (10 and 20 points). */
async function seedRally(organiser: HttpSession, indexesByRider: Record<string, number[]>) {
  const name = createEventName();
  const event = await seedEvent(organiser, { name });

  for (const [riderName, indexes] of Object.entries(indexesByRider)) {
    const { session } = await createAccount(riderName);
    await joinEvent(event, session);
    const checkpoints = event.checkpoints.filter((_, index) => indexes.includes(index));
    await logCheckpoints(event, session, checkpoints);
  }
  return { name, eventId: event.id };
}

async function fetchStandings(session: HttpSession, eventId: string) {
  const { items } = await session.requestJson<Schemas["ResultPage"]>("GET", `/events/${eventId}/results`);
  return items.map(({ rank, displayName, points, prize }) => [rank, displayName, points, prize]);
}

test("acceptance 10: published points are the sum of the accepted logs, and ranks follow them", async ({
  account,
  openPhone,
}) => {
  const { name, eventId } = await seedRally(account.session, { Tom: [0], Mia: [0, 1], Priya: [1] });
  const phone = await openPhone({ account });
  await openConsole(phone, name);

  await acceptAllLogs(phone);
  await publishResults(phone);

  await openPart(phone, "Results and prizes");
  await expect(phone.page.getByRole("button", { name: "Rank 1, Mia, 30 points" })).toBeVisible();
  expect(await fetchStandings(account.session, eventId)).toEqual([
    [1, "Mia", 30, null],
    [2, "Priya", 20, null],
    [3, "Tom", 10, null],
  ]);
});

test("an event built offline from an empty form reaches riders after reconnecting", async ({ account, openPhone }) => {
  const name = createEventName();
  const rider = await createAccount();
  await uploadRoadbook(account, buildSampleRoadbook("Creek loop", 3000));
  const phone = await openPhone({ account, timezoneId: "Europe/London" });
  await phone.openTab("Profile");
  await phone.expectText("Everything synced");
  await phone.setDeviceState({ isOnline: false });

  const hours = { start: { date: "2035-03-10", time: "07:00" }, end: { date: "2035-03-10", time: "17:00" } };
  await createEvent(phone, { name, ...hours, timeZoneCity: "Perth" });
  await addCategory(phone, "Open");
  await addTrack(phone, {
    name: "Morning",
    roadbookTitle: "Creek loop",
    checkpoints: [{ waypointNumber: 2, points: 15 }],
  });
  await publishEvent(phone);
  await phone.expectText("Waiting to sync");
  await phone.setDeviceState({ isOnline: true });
  await phone.expectText(/^Synced$/);

  const { records } = await account.session.requestJson<Schemas["PullResponse"]>("GET", "/sync/pull");
  const eventId = records.find(({ type }) => type === "event")?.id;
  expect(await rider.session.requestJson("GET", `/events/${eventId}`)).toMatchObject({
    name,
    startsAt: Date.parse("2035-03-10T07:00+08:00"),
    timezone: "Australia/Perth",
    categories: [{ name: "Open" }],
    tracks: [{ name: "Morning", checkpointCount: 1 }],
  });
});

test("a rejection, a recorded checkpoint and a prize all reach the results", async ({ account, openPhone }) => {
  const { name, eventId } = await seedRally(account.session, { Tom: [0], Mia: [1] });
  const phone = await openPhone({ account });
  await openConsole(phone, name);

  await openPart(phone, "Checkpoint logs");
  await phone.pressButton("Reject: Mia, CP2");
  await phone.pressDialogButton("Reject");
  await phone.pressButton("Accept 1 log");
  await phone.pressButton("More log actions");
  await phone.pressButton(/^Record a checkpoint/);
  await chooseOption(phone, "Rider", "Tom");
  await chooseOption(phone, "Checkpoint", "CP2");
  await phone.fillField("Reason", "Flat battery");
  await phone.pressButton("Record checkpoint");
  await phone.pressButton("Preview results");
  await phone.pressButton("Rank 1, Tom, 30 points");
  await phone.fillField("Prize", "Tyres");
  await phone.pressButton("Save");
  await goBack(phone);
  await goBack(phone);
  await publishResults(phone);

  expect(await fetchStandings(account.session, eventId)).toEqual([
    [1, "Tom", 30, "Tyres"],
    [2, "Mia", 0, null],
  ]);
});
