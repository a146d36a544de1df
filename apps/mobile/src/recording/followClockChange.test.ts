import * as fc from "fast-check";
import { expect, it } from "vitest";

import { launchRecorder, startRecording, type TestRecorder } from "../../../../test/memory/testRecorder";
import { createFix, createStraightFixes, RIDE_STARTED_AT } from "../../../../test/trackFixtures";
import { storeLocationFixes } from "./storeLocationFixes";

const FIRST_HALF = createStraightFixes({ durationS: 100 });

/** The 100 s that follow FIRST_HALF, dated by a clock that has been set back by `changeS`. */
function createSecondHalf(changeS: number) {
  return createStraightFixes({ durationS: 99, fromS: 101 - changeS, fromM: 1_212 });
}

async function recordFirstHalf(): Promise<TestRecorder> {
  const phone = await startRecording();
  await phone.deliverFixes(FIRST_HALF);
  return phone;
}

async function recordSecondHalf(phone: TestRecorder, changeS: number): Promise<void> {
  const fixes = createSecondHalf(changeS);
  phone.services.clock.setTime(fixes[0].t);
  for (let index = 0; index < fixes.length; index += 5) await phone.deliverFixes(fixes.slice(index, index + 5));
}

async function saveRide({ account, recorder }: TestRecorder) {
  return account.rides.getRide(await recorder.save({ title: "Ridge" }));
}

it("keeps the distance and duration of a ride during which the clock is set back", async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 11, max: 200_000 }), async (changeS) => {
      const phone = await recordFirstHalf();
      await recordSecondHalf(phone, changeS);
      expect(await saveRide(phone)).toMatchObject({ distanceM: expect.closeTo(2_400, -1), durationS: 200 });
    }),
    { numRuns: 20 },
  );
});

it("dates the ride by the corrected clock", async () => {
  const phone = await recordFirstHalf();
  await recordSecondHalf(phone, 3_600);
  expect(await saveRide(phone)).toMatchObject({ startedAt: RIDE_STARTED_AT - 3_600_000 });
});

it("moves a note with its part of the track", async () => {
  const phone = await recordFirstHalf();
  const noteId = await phone.recorder.addNote(FIRST_HALF[100]);
  await recordSecondHalf(phone, 3_600);
  await saveRide(phone);
  expect(await phone.account.media.getMedia(noteId)).toMatchObject({ createdAt: FIRST_HALF[100].t - 3_600_000 });
});

it("continues a ride after a restart with an earlier clock", async () => {
  const { driver } = await recordFirstHalf();
  const phone = await launchRecorder({ driver, elapsedS: 101 - 86_400 });
  await recordSecondHalf(phone, 86_400);
  expect((await saveRide(phone))?.distanceM).toBeCloseTo(2_400, -1);
});

it("records both segments when the clock is set back during a pause", async () => {
  const phone = await recordFirstHalf();
  await phone.recorder.pause();
  phone.services.clock.setTime(createSecondHalf(3_600)[0].t);
  await phone.recorder.resume();
  await recordSecondHalf(phone, 3_600);
  expect((await saveRide(phone))?.distanceM).toBeCloseTo(1_200 + 1_188, -1);
});

it("keeps the start time when one fix is dated in the future", async () => {
  const phone = await recordFirstHalf();
  await storeLocationFixes(phone.services, [createFix(3_600, 1_200, { accuracyM: 100 })]);
  await recordSecondHalf(phone, 0);
  expect(await saveRide(phone)).toMatchObject({ startedAt: RIDE_STARTED_AT });
});
