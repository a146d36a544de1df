import { describe, expect, it } from "vitest";

import {
  createFailingDriver,
  launchRecorder,
  startRecording,
  type TestRecorder,
} from "../../../../test/memory/testRecorder";
import { createFix, createStraightFixes, getGridPosition, RIDE_STARTED_AT } from "../../../../test/trackFixtures";

async function recordOneMinute(options?: Parameters<typeof launchRecorder>[0]): Promise<TestRecorder> {
  const phone = await startRecording(options);
  await phone.deliverFixes(createStraightFixes({ durationS: 60 }));
  return phone;
}

describe("start", () => {
  it("starts location updates", async () => {
    const { services } = await recordOneMinute();
    expect(services.location.hasRecordingUpdates()).toBe(true);
  });

  it("rejects while a ride is active", async () => {
    const { recorder } = await recordOneMinute();
    await expect(recorder.start()).rejects.toThrow("already being recorded");
  });

  it("creates no recording if location updates fail to start", async () => {
    const { services, recorder, findRecording } = await launchRecorder();
    services.location.startRecordingUpdates = () => Promise.reject(new Error("Location services are disabled"));
    await expect(recorder.start()).rejects.toThrow("disabled");
    expect(await findRecording()).toBeNull();
  });
});

describe("save", () => {
  it("stores a pending ride with its totals", async () => {
    const { recorder, account } = await recordOneMinute();
    const rideId = await recorder.save({ title: "Ridge" });
    expect(await account.rides.getRide(rideId)).toMatchObject({
      title: "Ridge",
      startedAt: RIDE_STARTED_AT,
      endedAt: RIDE_STARTED_AT + 60_000,
      distanceM: expect.closeTo(720, 0),
      durationS: 60,
      pointCount: 61,
    });
    expect((await account.syncStates.getSummary()).unsentRideCount).toBe(1);
  });

  it("ends the recording and its location updates", async () => {
    const { recorder, services, findRecording } = await recordOneMinute();
    await recorder.save({ title: "Ridge" });
    expect(await findRecording()).toBeNull();
    expect(services.location.hasRecordingUpdates()).toBe(false);
  });

  it("excludes the time and travel of a pause", async () => {
    const { recorder, account, deliverFixes } = await recordOneMinute();
    await recorder.pause();
    await deliverFixes(createStraightFixes({ fromS: 61, fromM: 732, durationS: 39 }));
    await recorder.resume();
    await deliverFixes(createStraightFixes({ fromS: 100, fromM: 1200, durationS: 10 }));
    const ride = await account.rides.getRide(await recorder.save({ title: "Ridge" }));
    expect(ride).toMatchObject({ distanceM: expect.closeTo(840, 0), durationS: 70 });
  });

  it("ends the ride at Stop, however late it is saved", async () => {
    const { recorder, account, services } = await recordOneMinute();
    await recorder.stop();
    services.clock.advanceTime(3_600_000);
    const ride = await account.rides.getRide(await recorder.save({ title: "Ridge" }));
    expect(ride).toMatchObject({ endedAt: RIDE_STARTED_AT + 60_000, durationS: 60 });
  });

  it("rejects a ride with fewer than 2 points", async () => {
    const { recorder, deliverFixes } = await launchRecorder();
    await recorder.start();
    await deliverFixes([createFix(0, 0)]);
    await expect(recorder.save({ title: "Ridge" })).rejects.toThrow("pointCount must be at least 2, got 1");
  });

  it("links the ride to its event track", async () => {
    const { recorder, account, deliverFixes } = await launchRecorder();
    const rideId = await recorder.start({ eventTrackId: "track-1" });
    await deliverFixes(createStraightFixes({ durationS: 5 }));
    await recorder.save({ title: "Ridge Run" });
    expect(await account.rides.getRide(rideId)).toMatchObject({ eventTrackId: "track-1" });
  });

  it("keeps the recording if onSave fails", async () => {
    const { recorder, findRecording } = await recordOneMinute();
    await expect(
      recorder.save({ title: "Ridge", onSave: () => Promise.reject(new Error("refused")) }),
    ).rejects.toThrow();
    expect(await findRecording()).toMatchObject({ status: "recording" });
  });

  it("creates one ride when it is called twice at once", async () => {
    const { recorder, account } = await recordOneMinute();
    await Promise.allSettled([recorder.save({ title: "Ridge" }), recorder.save({ title: "Ridge" })]);
    expect(await account.history.getTotals()).toMatchObject({ rideCount: 1 });
  });
});

describe("discard", () => {
  it("leaves no ride, recording or photo file", async () => {
    const { recorder, account, services, findRecording } = await recordOneMinute();
    await recorder.addPhoto(getGridPosition(0));
    await recorder.discard();
    expect(await findRecording()).toBeNull();
    expect(await account.history.getTotals()).toMatchObject({ rideCount: 0 });
    expect(services.files.contents.size).toBe(0);
  });
});

describe("after a kill", () => {
  it("restarts location updates for a recording ride", async () => {
    const { driver } = await recordOneMinute();
    const { recorder, services } = await launchRecorder({ driver, elapsedS: 90 });
    await recorder.recover();
    expect(services.location.hasRecordingUpdates()).toBe(true);
  });

  it("leaves a paused ride paused", async () => {
    const firstLaunch = await recordOneMinute();
    await firstLaunch.recorder.pause();
    const { recorder, services, findRecording } = await launchRecorder({ driver: firstLaunch.driver, elapsedS: 9000 });
    await recorder.recover();
    expect(await findRecording()).toMatchObject({ status: "paused" });
    expect(services.location.hasRecordingUpdates()).toBe(false);
  });

  it("excludes a night with a flat battery from the duration", async () => {
    const { driver } = await recordOneMinute();
    const { recorder, account } = await launchRecorder({ driver, elapsedS: 12 * 3600 });
    await recorder.recover();
    expect(await account.rides.getRide(await recorder.save({ title: "Ridge" }))).toMatchObject({ durationS: 60 });
  });

  it("keeps a delayed batch that arrives after the launch", async () => {
    const { driver } = await recordOneMinute();
    const { recorder, account, deliverFixes } = await launchRecorder({ driver, elapsedS: 1800 });
    await recorder.recover();
    await deliverFixes(createStraightFixes({ fromS: 61, fromM: 732, durationS: 1739 }));
    const ride = await account.rides.getRide(await recorder.save({ title: "Ridge" }));
    expect(ride).toMatchObject({ distanceM: expect.closeTo(21_600, -1), durationS: 1800 });
  });

  it("holds exactly one complete ride, whichever write of the save was the last", async () => {
    let isSaved = false;
    for (let writeCount = 0; !isSaved; writeCount++) {
      const driver = createFailingDriver();
      const firstLaunch = await recordOneMinute({ driver });
      await firstLaunch.recorder.addNote(getGridPosition(0));
      const rideId = (await firstLaunch.findRecording())?.rideId ?? "";
      driver.failAfter(writeCount);
      const [saving] = await Promise.allSettled([firstLaunch.recorder.save({ title: "Ridge" })]);
      isSaved = saving.status === "fulfilled";
      driver.failAfter(Infinity);

      const { recorder, account, findRecording } = await launchRecorder({ driver, elapsedS: 61 });
      if (await findRecording()) await recorder.save({ title: "Ridge" });
      expect(await account.history.getTotals()).toMatchObject({ rideCount: 1 });
      expect(await account.rides.getTrack(rideId)).toHaveLength(61);
      expect(await account.media.listMedia(rideId)).toHaveLength(1);
    }
  });
});
