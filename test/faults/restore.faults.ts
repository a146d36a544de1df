import { cp, rm } from "node:fs/promises";

import { HOUR_MS } from "@gravelnote/domain/durations";
import { afterEach, beforeEach, expect, it } from "vitest";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { publishResults, reviewLogs } from "../../dev/seed/seedEntry";
import { type SeededEvent, seedEvent } from "../../dev/seed/seedEvent";
import type { GoServerProcess } from "../goServer";
import { logIn, signUp } from "../httpSession";
import { INITIAL_TIME } from "../memory/memoryServices";
import { saveTestRide } from "../memory/testRides";
import { takeSnapshot } from "../sync/phoneSnapshot";
import { createCredentials, launchPhone, type TestPhone } from "../sync/testPhone";
import { setUpFaultSuite } from "./faultSuite";

// A phone learns the epoch, resends, and then resends what was deferred for another phone's records.
const SYNC_ROUND_COUNT = 3;

const getSuite = setUpFaultSuite();
const phones: TestPhone[] = [];
let server: GoServerProcess;

beforeEach(async () => {
  server = await getSuite().installation.startProcess();
});
afterEach(async () => {
  await Promise.all(phones.splice(0).map((phone) => phone.kill()));
  await server.stop();
});

/** Follows docs/server.md. The returned function restores the backup, rotates the epoch and starts the server. */
async function takeBackup(): Promise<() => Promise<void>> {
  const { mysql, installation } = getSuite();
  const backupDirectory = `${installation.mediaDirectory}-backup`;
  const restoreDatabase = await mysql.dumpDatabase(installation.databaseUrl);
  await cp(installation.mediaDirectory, backupDirectory, { recursive: true });
  return async () => {
    await server.stop();
    await restoreDatabase();
    await rm(installation.mediaDirectory, { recursive: true });
    await cp(backupDirectory, installation.mediaDirectory, { recursive: true });
    await installation.runCommand("rotate-sync-epoch");
    server = await installation.startProcess({ port: server.port });
  };
}

async function launchAuthenticatedPhone(action: "signUp" | "signIn", credentials = createCredentials()) {
  const phone = await launchPhone(server.url);
  phones.push(phone);
  await phone.session.actions[action](credentials);
  await phone.waitUntilIdle();
  return phone;
}

async function signUpUser() {
  const credentials = createCredentials();
  return {
    phone: await launchAuthenticatedPhone("signUp", credentials),
    session: await logIn(server.url, credentials.email, credentials.password),
    takeServerSnapshot: async () => takeSnapshot(await launchAuthenticatedPhone("signIn", credentials)),
  };
}

async function syncPhones(...syncingPhones: TestPhone[]): Promise<void> {
  for (let round = 0; round < SYNC_ROUND_COUNT; round++) {
    for (const phone of syncingPhones) await phone.sync();
  }
}

/** Joins the event, logs every checkpoint, and finishes its track with a ride that has a photo. */
async function rideEvent(phone: TestPhone, { id: eventId, categories, tracks, checkpoints }: SeededEvent) {
  const { participations, checkpointLogs, completions, database } = phone.account;
  await phone.sync();
  await participations.joinEvent(eventId, categories[0]?.id ?? "");
  for (const { id, data } of checkpoints) {
    const sensors = { accuracyM: 5, altM: null, speedMs: null, headingDeg: null, isMocked: false };
    const fix = { lat: data.lat, lon: data.lon, t: phone.services.clock.now(), ...sensors };
    await checkpointLogs.logCheckpoint({ eventId, checkpoint: { id, ...data }, fix });
  }
  const ride = await saveTestRide(phone, { pointCount: 2_500, notes: ["Gate"], photoCount: 1 });
  const run = { eventId, trackId: tracks[0]?.id ?? "", rideId: ride.id, loggedCheckpointCount: checkpoints.length };
  await database.runTransaction((transaction) => completions.completeTrack(transaction, run));
  await syncPhones(phone);
}

/** Runs a whole rally after a backup, restores that backup, and syncs the rider's phone before the organiser's. */
async function restoreBackupFromBeforeRally() {
  const [organiser, rider] = [await signUpUser(), await signUpUser()];
  const restoreBackup = await takeBackup();
  const event = await seedEvent(organiser.session, { startsAt: INITIAL_TIME - HOUR_MS, endsAt: Date.UTC(2100, 0) });
  await rideEvent(rider.phone, event);
  const logs = await organiser.session.requestJson<Schemas["EventLogPage"]>("GET", `/events/${event.id}/logs`);
  await reviewLogs(
    event,
    logs.items.map(({ id }) => id),
  );
  await syncPhones(organiser.phone);
  const savedSnapshots = [await takeSnapshot(rider.phone), await takeSnapshot(organiser.phone)];

  await restoreBackup();
  expect((await organiser.session.sendRequest(`/events/${event.id}`)).status).toBe(404);
  await syncPhones(rider.phone, organiser.phone);
  return { event, organiser, rider, savedSnapshots };
}

it("gets back every record, track and photo file that a restored backup lacks", async () => {
  const { organiser, rider, savedSnapshots } = await restoreBackupFromBeforeRally();

  expect([await rider.takeServerSnapshot(), await organiser.takeServerSnapshot()]).toEqual(savedSnapshots);
});

it("scores the joins, logs, reviews and completions that a restored backup lacks", async () => {
  const { event, rider } = await restoreBackupFromBeforeRally();

  expect(await publishResults(event)).toMatchObject([
    { riderId: rider.session.user.id, points: 30, checkpointCount: 2, tracksCompleted: 1 },
  ]);
});

it("gets back the rides of a lost account after a stranger has sent its id", async () => {
  const restoreBackup = await takeBackup();
  const credentials = createCredentials();
  const phone = await launchAuthenticatedPhone("signUp", credentials);
  await saveTestRide(phone, { photoCount: 1 });
  await syncPhones(phone);
  const savedSnapshot = await takeSnapshot(phone);
  await restoreBackup();
  await signUp(server.url, { previousUserId: phone.account.id });

  await phone.sync();
  await phone.waitUntilIdle();
  await phone.session.actions.signUp({ ...credentials, displayName: "" });
  await syncPhones(phone);

  expect(await takeSnapshot(await launchAuthenticatedPhone("signIn", credentials))).toEqual(savedSnapshot);
});
