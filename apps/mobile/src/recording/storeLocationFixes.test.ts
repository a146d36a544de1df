import { MINUTE_MS } from "@gravelnote/domain/durations";
import { MAX_RIDE_POINT_COUNT } from "@gravelnote/domain/limits";
import { computeDurationS, computeTrackDistanceM, type Fix, splitIntoSegments } from "@gravelnote/domain/recording";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { generateSampleRoute, simulateFixes } from "../../../../dev/sample-rides";
import { createMemoryServices } from "../../../../test/memory/memoryServices";
import {
  createFailingDriver,
  launchRecorder,
  startRecording,
  type TestRecorder,
} from "../../../../test/memory/testRecorder";
import { createFix, createStraightFixes, RIDE_STARTED_AT } from "../../../../test/trackFixtures";
import { listPoints } from "./pointRepository";
import { storeLocationFixes } from "./storeLocationFixes";

function listStoredPoints({ account }: TestRecorder) {
  return listPoints(account.database, 0, MAX_RIDE_POINT_COUNT);
}

async function measureStoredM(phone: TestRecorder): Promise<number> {
  return Math.round(computeTrackDistanceM(await listStoredPoints(phone)));
}

async function recordBatches(batches: Fix[][]) {
  const phone = await startRecording();
  for (const batch of batches) await phone.deliverFixes(batch);
  return { points: await listStoredPoints(phone), trackState: (await phone.findRecording())?.trackState };
}

function splitFixes(fixes: Fix[], batchFixCount: number): Fix[][] {
  return Array.from({ length: Math.ceil(fixes.length / batchFixCount) }, (_, index) =>
    fixes.slice(index * batchFixCount, (index + 1) * batchFixCount),
  );
}

describe("delivery order", () => {
  const route = generateSampleRoute({ seed: 3, lengthM: 400, roadKind: "trail" });
  const fixes = simulateFixes(route, { speedMs: 5, startedAt: RIDE_STARTED_AT, noiseSigmaM: 5 });
  const batches = splitFixes(fixes, 5);

  it("stores the same track for one late batch as for live delivery", async () => {
    expect(await recordBatches([fixes])).toEqual(await recordBatches(fixes.map((fix) => [fix])));
  });

  it.each([
    ["an accurate first fix", batches],
    ["a first fix that is an outlier", [[createFix(0, 900)], ...splitFixes(fixes.slice(1), 5)]],
  ])("stores the same track for batches in any order, with %s", async (_name, orderedBatches) => {
    const expected = await recordBatches(orderedBatches);
    const shuffles = fc.shuffledSubarray(orderedBatches, { minLength: orderedBatches.length });
    await fc.assert(
      fc.asyncProperty(shuffles, async (shuffledBatches) => {
        expect(await recordBatches(shuffledBatches)).toEqual(expected);
      }),
      { numRuns: 25 },
    );
  });

  it("stores the same track for a batch that arrives an hour out of order", async () => {
    const [first, delayed, ...later] = splitFixes(createStraightFixes({ durationS: 3_800 }), 100);
    expect(await recordBatches([first, ...later, delayed])).toEqual(await recordBatches([first, delayed, ...later]));
  });

  it("rewrites no point from more than 2 minutes before a delayed batch", async () => {
    const orderedBatches = splitFixes(createStraightFixes({ durationS: 599 }), 5);
    const phone = await startRecording();
    for (const batch of orderedBatches.toSpliced(100, 1)) await phone.deliverFixes(batch);
    await phone.account.database.runStatement("UPDATE recording_points SET alt_m = 0");
    await phone.deliverFixes(orderedBatches[100]);
    const firstRewritten = (await listStoredPoints(phone)).find(({ altM }) => altM !== 0);
    expect(firstRewritten?.t).toBeGreaterThan(orderedBatches[100][0].t - 2 * MINUTE_MS);
  });

  it("ignores batches that are delivered twice", async () => {
    expect(await recordBatches([...batches, ...batches])).toEqual(await recordBatches(batches));
  });

  it("serializes overlapping calls", async () => {
    const phone = await startRecording();
    await Promise.all(batches.map(phone.deliverFixes));
    expect(await listStoredPoints(phone)).toEqual((await recordBatches(batches)).points);
  });

  it("runs a command while batches arrive as fast as they are stored", async () => {
    const { account, recorder, deliverFixes } = await startRecording();
    const remainingBatches = splitFixes(createStraightFixes({ durationS: 99 }), 1);
    const deliveries: Promise<void>[] = [];
    const deliverNextBatch = () => deliveries.push(...remainingBatches.splice(0, 1).map(deliverFixes));
    const unsubscribe = account.database.subscribe(deliverNextBatch);
    deliverNextBatch();
    deliverNextBatch();
    await deliveries[0];
    await recorder.pause();
    unsubscribe();
    await Promise.all(deliveries);
    expect(remainingBatches).not.toHaveLength(0);
  });

  it("keeps fixes from before Pause that arrive after it", async () => {
    const phone = await startRecording();
    phone.services.clock.advanceTime(10_000);
    await phone.recorder.pause();
    await phone.deliverFixes(createStraightFixes({ durationS: 30 }));
    expect(await measureStoredM(phone)).toBe(120);
  });

  it("replaces a stored first fix that is an outlier", async () => {
    const rideFixes = createStraightFixes({ fromS: 1, durationS: 10 });
    const { points } = await recordBatches([[createFix(0, 500)], ...rideFixes.map((fix) => [fix])]);
    expect(points.map((point) => point.t)).toEqual(rideFixes.map((fix) => fix.t));
  });

  it("ignores a fix dated days ahead", async () => {
    const phone = await startRecording();
    await storeLocationFixes(phone.services, [createFix(3 * 86_400, 0)]);
    await phone.deliverFixes(createStraightFixes({ durationS: 10 }));
    expect(await measureStoredM(phone)).toBe(120);
  });
});

describe("gaps", () => {
  async function recordAcrossGap(gapS: number, isKilled: boolean) {
    const firstLaunch = await startRecording();
    await firstLaunch.deliverFixes(createStraightFixes({ durationS: 20 }));
    const phone = isKilled ? await launchRecorder({ driver: firstLaunch.driver, elapsedS: 20 + gapS }) : firstLaunch;
    await phone.deliverFixes(createStraightFixes({ fromS: 20 + gapS, fromM: 1240, durationS: 20 }));
    return {
      distanceM: await measureStoredM(phone),
      segmentCount: splitIntoSegments(await listStoredPoints(phone)).length,
      durationS: computeDurationS((await phone.findRecording())?.intervals ?? [], phone.services.clock.now()),
    };
  }

  it("bridges 10 minutes for which the app was not running", async () => {
    expect(await recordAcrossGap(600, true)).toEqual({ distanceM: 1480, segmentCount: 1, durationS: 640 });
  });

  it("counts more than 10 minutes for which the app was not running as a pause", async () => {
    expect(await recordAcrossGap(601, true)).toEqual({ distanceM: 480, segmentCount: 2, durationS: 40 });
  });

  it("bridges a signal gap of any length while the app runs", async () => {
    expect(await recordAcrossGap(1200, false)).toEqual({ distanceM: 1480, segmentCount: 1, durationS: 1240 });
  });
});

describe("batches that the system delays past a launch", () => {
  const [first, ...delayed] = splitFixes(createStraightFixes({ durationS: 1_799 }), 100);
  const afterLaunch = createStraightFixes({ fromS: 1_800, fromM: 21_600, durationS: 10 });

  async function relaunchAfterFirstBatch(): Promise<TestRecorder> {
    const firstLaunch = await startRecording();
    await firstLaunch.deliverFixes(first);
    return launchRecorder({ driver: firstLaunch.driver, elapsedS: 1_800 });
  }

  async function recordAfterLaunch(batches: Fix[][]) {
    const phone = await relaunchAfterFirstBatch();
    for (const batch of batches) await phone.deliverFixes(batch);
    return { points: await listStoredPoints(phone), intervals: (await phone.findRecording())?.intervals };
  }

  it("gives the same track and downtime in any order, whichever of them arrive", async () => {
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(delayed), async (shuffledBatches) => {
        const orderedBatches = delayed.filter((batch) => shuffledBatches.includes(batch));
        const expected = await recordAfterLaunch([...orderedBatches, afterLaunch]);
        expect(await recordAfterLaunch([afterLaunch, ...shuffledBatches])).toEqual(expected);
      }),
      { numRuns: 15 },
    );
  });

  it("stores them after the rider has pressed Stop", async () => {
    const phone = await relaunchAfterFirstBatch();
    await phone.recorder.stop();
    for (const batch of delayed) await phone.deliverFixes(batch);
    expect(await measureStoredM(phone)).toBe(1_799 * 12);
  });

  it("joins two segments if their inaccurate fixes show that the app was running", async () => {
    const inaccurateFixes = delayed.flat().map((fix) => ({ ...fix, accuracyM: 80 }));
    const { points } = await recordAfterLaunch([afterLaunch, inaccurateFixes]);
    expect(splitIntoSegments(points)).toHaveLength(1);
  });
});

describe("full storage", () => {
  async function failOneBatch(): Promise<TestRecorder> {
    const driver = createFailingDriver();
    const phone = await startRecording({ driver });
    driver.failAfter(1);
    await expect(phone.deliverFixes(createStraightFixes({ durationS: 10 }))).rejects.toThrow("disk is full");
    driver.failAfter(Infinity);
    return phone;
  }

  it("reports a failed write", async () => {
    expect((await failOneBatch()).recorder.writeStatus.getState().hasFailed).toBe(true);
  });

  it("stores the failed batch with the next one", async () => {
    const phone = await failOneBatch();
    await phone.deliverFixes([createFix(11, 132)]);
    expect(await listStoredPoints(phone)).toHaveLength(12);
    expect(phone.recorder.writeStatus.getState().hasFailed).toBe(false);
  });

  it("stops reporting the failure once the ride is discarded", async () => {
    const { recorder } = await failOneBatch();
    await recorder.discard();
    expect(recorder.writeStatus.getState().hasFailed).toBe(false);
  });

  it("saves the failed batch with the ride", async () => {
    const { recorder, account } = await failOneBatch();
    const rideId = await recorder.save({ title: "Ridge" });
    expect(await account.rides.getTrack(rideId)).toHaveLength(11);
  });
});

describe("location updates", () => {
  it("stops them when nobody is signed in", async () => {
    const services = createMemoryServices();
    await services.location.startRecordingUpdates();
    await storeLocationFixes(services, [createFix(0, 0)]);
    expect(services.location.hasRecordingUpdates()).toBe(false);
  });

  it("stops them when no ride is active", async () => {
    const { services, deliverFixes } = await launchRecorder();
    await services.location.startRecordingUpdates();
    await deliverFixes([createFix(0, 0)]);
    expect(services.location.hasRecordingUpdates()).toBe(false);
  });

  it.each([
    [119, true],
    [120, false],
  ])("%d s into a pause, has updates: %s", async (pausedS, expected) => {
    const { services, recorder, deliverFixes } = await startRecording();
    await recorder.pause();
    await deliverFixes([createFix(pausedS, 0)]);
    expect(services.location.hasRecordingUpdates()).toBe(expected);
  });

  it("stops the ride at the point limit", async () => {
    const phone = await startRecording();
    await phone.account.database.runStatement(
      "UPDATE active_recording SET track_state = json_set(track_state, '$.pointCount', ?)",
      [MAX_RIDE_POINT_COUNT - 5],
    );
    await phone.deliverFixes(createStraightFixes({ durationS: 20 }));
    expect(await phone.findRecording()).toMatchObject({
      status: "stopped",
      trackState: { pointCount: MAX_RIDE_POINT_COUNT },
    });
    expect(phone.services.location.hasRecordingUpdates()).toBe(false);
  });
});
