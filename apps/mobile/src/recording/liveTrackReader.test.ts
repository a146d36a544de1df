import { measurePolyline } from "@gravelnote/domain/geometry";
import { expect, it, vi } from "vitest";

import { startRecording } from "../../../../test/memory/testRecorder";
import { createFix, createStraightFixes } from "../../../../test/trackFixtures";
import { createLiveTrackReader, type LiveTrack } from "./liveTrackReader";

async function recordRide(durationS: number) {
  const phone = await startRecording();
  await phone.deliverFixes(createStraightFixes({ durationS }));
  return { ...phone, readLiveTrack: createLiveTrackReader(phone.account.database) };
}

function measureLengthsM({ settledSegments, recentSegments }: LiveTrack): number[] {
  return [...settledSegments, ...recentSegments].map((segment) => Math.round(measurePolyline(segment).lengthM));
}

it("joins the settled and recent parts without a gap", async () => {
  const { readLiveTrack } = await recordRide(450);
  expect(measureLengthsM(await readLiveTrack())).toEqual([400 * 12, 50 * 12]);
});

it("draws no line across a pause", async () => {
  const { recorder, services, deliverFixes, readLiveTrack } = await recordRide(199);
  await recorder.pause();
  services.clock.advanceTime(101_000);
  await recorder.resume();
  await deliverFixes(createStraightFixes({ fromS: 300, fromM: 5000, durationS: 210 }));
  expect(measureLengthsM(await readLiveTrack())).toEqual([199 * 12, 200 * 12, 10 * 12]);
});

it("returns the same settled array until another block is complete", async () => {
  const { deliverFixes, readLiveTrack } = await recordRide(450);
  const { settledSegments } = await readLiveTrack();
  await deliverFixes([createFix(451, 451 * 12)]);
  expect((await readLiveTrack()).settledSegments).toBe(settledSegments);
});

it("reads only the recent points again", async () => {
  const { account, readLiveTrack } = await recordRide(3050);
  await readLiveTrack();
  const selectRows = vi.spyOn(account.database, "selectRows");
  await readLiveTrack();
  expect(selectRows.mock.settledResults.flatMap((result) => result.value)).toHaveLength(51);
});

it("clears the line of a discarded ride", async () => {
  const { recorder, readLiveTrack } = await recordRide(450);
  await readLiveTrack();
  await recorder.discard();
  expect(await readLiveTrack()).toEqual({ settledSegments: [], recentSegments: [] });
});
