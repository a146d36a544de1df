import { describe, expect, it } from "vitest";

import {
  CP1,
  CP2,
  CREEK_ROAD,
  cacheRally,
  cacheRiderLogs,
  RALLY,
  RIDGE_CHECKPOINT,
  RIDGE_RUN,
  storeRallyDownload,
} from "../../../../test/memory/rallyFixture";
import { createFailingDriver, launchRecorder } from "../../../../test/memory/testRecorder";
import { createFix, createStraightFixes, RIDE_STARTED_AT } from "../../../../test/trackFixtures";
import { createTrackRunner } from "./trackRunner";
import { findActiveRun, type RunCheckpoint } from "./trackRunRepository";

type LaunchOptions = Parameters<typeof launchRecorder>[0];

async function launchRunner(options?: LaunchOptions) {
  const phone = await launchRecorder(options);
  const { account, services } = phone;
  const runner = createTrackRunner(phone);
  const getElapsedS = () => (services.clock.now() - RIDE_STARTED_AT) / 1000;
  const openRun = (track = CREEK_ROAD, isLocationBlocked = false) =>
    runner.openRun({ eventId: RALLY.id, trackId: track.id, isLocationBlocked });

  return {
    ...phone,
    openRun,
    finishRun: runner.finishRun,
    async startRun(track = CREEK_ROAD) {
      const result = await openRun(track);
      if (result.status !== "running") throw new Error(`status must be running, got ${result.status}`);
      return result.run;
    },
    rideOneMinute: () => phone.deliverFixes(createStraightFixes({ durationS: 60, fromS: getElapsedS() + 1 })),
    logCheckpoint({ lat, lon, ...checkpoint }: RunCheckpoint) {
      const fix = { ...createFix(getElapsedS(), 0, { lat, lon }), headingDeg: null, isMocked: false };
      return account.checkpointLogs.logCheckpoint({ eventId: RALLY.id, checkpoint: { lat, lon, ...checkpoint }, fix });
    },
  };
}

async function launchJoinedRider(options?: LaunchOptions) {
  const phone = await launchRunner(options);
  await cacheRally(phone.account);
  await storeRallyDownload(phone.account);
  return phone;
}

type Rider = Awaited<ReturnType<typeof launchRunner>>;

/** Starts `track`, rides for a minute and logs `checkpoints`. */
async function rideTrack(phone: Rider, checkpoints: RunCheckpoint[], track = CREEK_ROAD) {
  const run = await phone.startRun(track);
  await phone.rideOneMinute();
  for (const checkpoint of checkpoints) await phone.logCheckpoint(checkpoint);
  return run;
}

describe("openRun", () => {
  it("starts a recording that names the track", async () => {
    const phone = await launchJoinedRider();
    const { rideId } = await phone.startRun();
    expect(await phone.findRecording()).toMatchObject({ rideId, eventTrackId: CREEK_ROAD.id, status: "recording" });
  });

  it("starts outside the event's hours", async () => {
    const phone = await launchJoinedRider({ elapsedS: -86_400 });
    expect(await phone.openRun()).toMatchObject({ status: "running" });
  });

  it("refuses a rider who has not joined", async () => {
    const phone = await launchJoinedRider();
    await cacheRally(phone.account, { joinedCategoryId: null });
    expect(await phone.openRun()).toEqual({ status: "notJoined" });
  });

  it("refuses a track that is not downloaded", async () => {
    const phone = await launchRunner();
    await cacheRally(phone.account);
    expect(await phone.openRun()).toEqual({ status: "notDownloaded" });
  });

  it("records nothing without location access", async () => {
    const phone = await launchJoinedRider();
    expect(await phone.openRun(CREEK_ROAD, true)).toEqual({ status: "locationBlocked" });
    expect(await phone.findRecording()).toBeNull();
  });

  it("leaves a personal recording untouched", async () => {
    const phone = await launchJoinedRider();
    const rideId = await phone.recorder.start();
    expect(await phone.openRun()).toMatchObject({ status: "recordingRide" });
    expect(await phone.findRecording()).toMatchObject({ rideId, eventTrackId: null });
  });

  it("reports the run of another track", async () => {
    const phone = await launchJoinedRider();
    const otherRun = await phone.startRun(RIDGE_RUN);
    expect(await phone.openRun()).toEqual({ status: "runningOtherTrack", otherRun });
  });

  it("returns to the same run after a kill", async () => {
    const phone = await launchJoinedRider();
    const run = await rideTrack(phone, []);
    const relaunched = await launchRunner({ driver: phone.driver, elapsedS: 90 });
    expect(await relaunched.startRun()).toEqual(run);
  });

  it("keeps the roadbook and checkpoints that the run started with", async () => {
    const phone = await launchJoinedRider();
    const run = await phone.startRun();
    await phone.account.database.runStatement("DELETE FROM event_downloads");
    expect(await phone.startRun()).toEqual(run);
  });

  it("opens a run in progress without location access", async () => {
    const phone = await launchJoinedRider();
    await phone.startRun();
    expect(await phone.openRun(CREEK_ROAD, true)).toMatchObject({ status: "running" });
  });

  it("resumes a paused recording", async () => {
    const phone = await launchJoinedRider();
    await phone.startRun();
    await phone.recorder.pause();
    await phone.openRun();
    expect(await phone.findRecording()).toMatchObject({ status: "recording" });
  });

  it("leaves no run when the recording fails to start", async () => {
    const phone = await launchJoinedRider();
    phone.services.location.startRecordingUpdates = () => Promise.reject(new Error("location services are off"));
    await expect(phone.openRun()).rejects.toThrow("location services are off");
    expect(await findActiveRun(phone.account.database)).toBeNull();
  });
});

describe("finishRun", () => {
  it("completes a track with one of its two checkpoints logged", async () => {
    const phone = await launchJoinedRider();
    const run = await rideTrack(phone, [CP2]);
    expect(await phone.finishRun(run)).toMatchObject({ outcome: "completed", loggedCount: 1, points: 20 });
    expect(await phone.account.completions.listCompletions()).toMatchObject([
      { trackId: CREEK_ROAD.id, rideId: run.rideId },
    ]);
  });

  it("saves the ride under the track's name", async () => {
    const phone = await launchJoinedRider();
    const { rideId } = await phone.finishRun(await rideTrack(phone, [CP1]));
    expect(await phone.account.rides.getRide(rideId)).toMatchObject({
      title: "Creek Road",
      eventTrackId: CREEK_ROAD.id,
    });
  });

  it("saves the ride without a completion when nothing is logged", async () => {
    const phone = await launchJoinedRider();
    const { outcome, rideId } = await phone.finishRun(await rideTrack(phone, []));
    expect(outcome).toBe("noCheckpointLogged");
    expect(await phone.account.rides.getRide(rideId)).not.toBeNull();
    expect(await phone.account.completions.listCompletions()).toEqual([]);
  });

  it("does not count a log on another track", async () => {
    const phone = await launchJoinedRider();
    const run = await rideTrack(phone, [RIDGE_CHECKPOINT]);
    expect(await phone.finishRun(run)).toMatchObject({ outcome: "noCheckpointLogged" });
  });

  it("counts a checkpoint that the organiser recorded", async () => {
    const phone = await launchJoinedRider();
    const log = { checkpointId: CP1.id, loggedAt: RIDE_STARTED_AT, reason: "Flat battery", isManual: true };
    await cacheRiderLogs(phone.account, [{ ...log, review: "accepted" }]);
    expect(await phone.finishRun(await rideTrack(phone, []))).toMatchObject({ outcome: "completed" });
  });

  it("gives no points for a rejected log", async () => {
    const phone = await launchJoinedRider();
    const log = { checkpointId: CP1.id, loggedAt: RIDE_STARTED_AT, reason: null, isManual: false };
    await cacheRiderLogs(phone.account, [{ ...log, review: "rejected" }]);
    expect(await phone.finishRun(await rideTrack(phone, [CP2]))).toMatchObject({ loggedCount: 2, points: 20 });
  });

  it("stores no second completion for a track ridden again", async () => {
    const phone = await launchJoinedRider();
    const { rideId } = await phone.finishRun(await rideTrack(phone, [CP1]));
    const secondSummary = await phone.finishRun(await rideTrack(phone, [CP2]));
    expect(secondSummary).toMatchObject({ outcome: "alreadyCompleted", loggedCount: 2 });
    expect(await phone.account.completions.listCompletions()).toMatchObject([{ rideId }]);
  });

  it("completes each track of an event", async () => {
    const phone = await launchJoinedRider();
    await phone.finishRun(await rideTrack(phone, [CP1]));
    await phone.finishRun(await rideTrack(phone, [RIDGE_CHECKPOINT], RIDGE_RUN));
    expect(await phone.account.completions.listCompletions()).toHaveLength(2);
  });

  it("completes the track and ends the recording when the ride is too short to save", async () => {
    const phone = await launchJoinedRider();
    const run = await phone.startRun();
    await phone.logCheckpoint(CP1);
    expect(await phone.finishRun(run)).toMatchObject({ outcome: "completed" });
    expect(await phone.findRecording()).toBeNull();
  });

  it("completes the track after the point limit has saved the ride", async () => {
    const phone = await launchJoinedRider();
    const run = await rideTrack(phone, [CP1]);
    const rideId = await phone.recorder.save({ title: "Saved at the limit" });
    await phone.finishRun(run);
    expect(await phone.account.completions.listCompletions()).toMatchObject([{ rideId }]);
  });

  it("stores both the ride and the completion, or keeps the run, whichever write fails", async () => {
    const driver = createFailingDriver();
    const phone = await launchJoinedRider({ driver });
    const run = await rideTrack(phone, [CP1]);
    const readState = async () => ({
      hasRun: (await findActiveRun(phone.account.database)) !== null,
      hasRide: (await phone.account.rides.getRide(run.rideId)) !== null,
      hasCompletion: (await phone.account.completions.listCompletions()).length > 0,
    });

    let writeCount = 0;
    driver.failAfter(writeCount);
    while (!(await phone.finishRun(run).catch(() => null))) {
      expect(await readState()).toEqual({ hasRun: true, hasRide: false, hasCompletion: false });
      driver.failAfter(++writeCount);
    }
    expect(writeCount).toBeGreaterThan(2);
    expect(await readState()).toEqual({ hasRun: false, hasRide: true, hasCompletion: true });
  });
});
