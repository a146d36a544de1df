import { createTrackState, recordFixes } from "@gravelnote/domain/recording";
import { expect, it } from "vitest";

import { TEST_USER } from "../../../../../test/memory/testAccount";
import { launchRecorder } from "../../../../../test/memory/testRecorder";
import { buildTestRide } from "../../../../../test/memory/testRides";
import { createNodeSqliteDriver } from "../../../../../test/nodeSqliteDriver";
import { createStraightFixes, RIDE_STARTED_AT } from "../../../../../test/trackFixtures";
import { insertPoints } from "../../recording/pointRepository";
import { upsertRecording } from "../../recording/recordingRepository";
import { insertRide } from "../../repositories/insertRide";
import { createRecordStore } from "../../repositories/records/recordStore";
import { openDatabase } from "../openDatabase";
import { accountMigrations } from "./index";
import { createRecordingFixTables } from "./recordingFixes";

const fixes = createStraightFixes({ durationS: 299 });
const unsentRide = buildTestRide();

/** Stores an unsent ride and a recording of 100 fixes in the schema of release 1.0.0, and launches the updated app. */
async function updateDuringRide() {
  const driver = createNodeSqliteDriver();
  const earlierMigrations = accountMigrations.slice(0, accountMigrations.indexOf(createRecordingFixTables));
  const database = await openDatabase(driver, `account-${TEST_USER.id}.db`, earlierMigrations);
  const intervals = [{ startedAt: RIDE_STARTED_AT, endedAt: null }];
  const { state: trackState, points } = recordFixes(createTrackState(), intervals, fixes.slice(0, 100));
  const records = createRecordStore({ clock: { now: () => RIDE_STARTED_AT } });
  await database.runTransaction((transaction) => insertRide(transaction, records, unsentRide));
  await database.runStatement("INSERT INTO recording_batches VALUES (?, ?, ?)", [
    trackState.lastFixT,
    JSON.stringify(createTrackState()),
    JSON.stringify(fixes.slice(0, 100)),
  ]);
  await insertPoints(database, 0, points);
  await upsertRecording(database, {
    rideId: "ride",
    eventTrackId: null,
    startedAt: RIDE_STARTED_AT,
    status: "recording",
    intervals,
    trackState,
    lastActiveAt: fixes[99].t,
    rewriteCount: 0,
    pendingPhoto: null,
    draftTitle: null,
  });
  return launchRecorder({ driver, elapsedS: 100 });
}

it("keeps an unsent ride in the outbox", async () => {
  const { account } = await updateDuringRide();
  expect(await account.rides.getRide(unsentRide.id)).toMatchObject({ ...unsentRide.ride, syncState: "local" });
});

it.each([
  ["in order", [fixes.slice(100)]],
  ["out of order", [fixes.slice(200), fixes.slice(100, 200)]],
  ["repeated from before the update", [fixes.slice(100), fixes.slice(50, 100)]],
])("continues a ride across the migration with batches %s", async (_name, batches) => {
  const { deliverFixes, recorder, account } = await updateDuringRide();
  for (const batch of batches) await deliverFixes(batch);
  const track = await account.rides.getTrack(await recorder.save({ title: "Ridge" }));
  expect(track?.map(({ t }) => t)).toEqual(fixes.map(({ t }) => t));
});
