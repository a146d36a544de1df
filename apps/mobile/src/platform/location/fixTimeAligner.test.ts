import { HOUR_MS } from "@gravelnote/domain/durations";

import { createMemoryServices } from "../../../../../test/memory/memoryServices";
import { createFixTimeAligner } from "./fixTimeAligner";

const createFix = (t: number) => ({ lat: -37, lon: 146, altM: null, accuracyM: 5, speedMs: null, t });

async function setUpAligner() {
  const services = createMemoryServices();
  const { clock } = services;
  const aligner = createFixTimeAligner(services);
  await aligner.alignBatch([]);
  return {
    services,
    clock,
    aligner,
    /** Delivers a live fix each second for 5 s, dated `lagMs` before the clock. Returns the last one's aligned time. */
    deliverLiveFixes(lagMs: number) {
      let alignedTime = 0;
      for (let index = 0; index < 5; index++) {
        clock.advanceTime(1_000);
        alignedTime = aligner.alignLiveFix(createFix(clock.now() - lagMs)).t;
      }
      return alignedTime;
    },
  };
}

test.each([HOUR_MS, 18_000, -18_000, -HOUR_MS])("aligns live fixes when the clock is %d ms ahead", async (lagMs) => {
  const { clock, deliverLiveFixes } = await setUpAligner();

  expect(deliverLiveFixes(lagMs)).toBe(clock.now());
});

test("keeps the time of fixes that arrive with the usual latency", async () => {
  const { clock, deliverLiveFixes } = await setUpAligner();

  expect(deliverLiveFixes(800)).toBe(clock.now() - 800);
});

test("keeps the time of a cached fix that is delivered repeatedly", async () => {
  const { clock, aligner } = await setUpAligner();
  const cachedFix = createFix(clock.now() - HOUR_MS);

  const alignedFixes = Array.from({ length: 10 }, () => {
    clock.advanceTime(500);
    return aligner.alignLiveFix(cachedFix);
  });

  expect(alignedFixes.at(-1)).toEqual(cachedFix);
});

test("keeps the times of delayed fixes that arrive in a burst", async () => {
  const { clock, aligner } = await setUpAligner();
  const delayedFixes = Array.from({ length: 30 }, (_, index) => createFix(clock.now() - 60_000 + index * 1_000));

  expect(delayedFixes.map(aligner.alignLiveFix)).toEqual(delayedFixes);
});

test("aligns a batch after a restart with no live fix", async () => {
  const { services, clock, deliverLiveFixes } = await setUpAligner();
  deliverLiveFixes(HOUR_MS);

  const batch = await createFixTimeAligner(services).alignBatch([createFix(clock.now() - HOUR_MS - 4_000)]);

  expect(batch).toEqual([createFix(clock.now() - 4_000)]);
});

test("keeps the time of a fix that is already dated by a clock that is ahead", async () => {
  const { clock, aligner, deliverLiveFixes } = await setUpAligner();
  deliverLiveFixes(HOUR_MS);

  expect(await aligner.alignBatch([createFix(clock.now())])).toEqual([createFix(clock.now())]);
});

test("keeps the times of a batch after a clock that was behind has been corrected", async () => {
  const { clock, aligner, deliverLiveFixes } = await setUpAligner();
  deliverLiveFixes(-HOUR_MS);
  clock.advanceTime(HOUR_MS);
  const batch = [createFix(clock.now() - 4_000)];

  expect(await aligner.alignBatch(batch)).toEqual(batch);
});

test("keeps the order of a batch after a clock that was seconds ahead has been corrected", async () => {
  const { clock, aligner, deliverLiveFixes } = await setUpAligner();
  deliverLiveFixes(8_000);
  const batch = [createFix(clock.now() - 4_000), createFix(clock.now())];

  expect(await aligner.alignBatch(batch)).toEqual(batch);
});

test("aligns a batch whose delay exceeds a small negative offset", async () => {
  const { clock, aligner, deliverLiveFixes } = await setUpAligner();
  deliverLiveFixes(-18_000);

  expect(await aligner.alignBatch([createFix(clock.now() - 42_000)])).toEqual([createFix(clock.now() - 60_000)]);
});

test("aligns a batch dated in the future before any live fix", async () => {
  const { clock, aligner } = await setUpAligner();

  const batch = await aligner.alignBatch([createFix(clock.now() + HOUR_MS - 1_000), createFix(clock.now() + HOUR_MS)]);

  expect(batch).toEqual([createFix(clock.now() - 1_000), createFix(clock.now())]);
});

test("measures no offset from one corrupt timestamp in a batch", async () => {
  const { clock, aligner } = await setUpAligner();
  const batch = [createFix(clock.now()), createFix(clock.now() + 60_000)];

  expect(await aligner.alignBatch(batch)).toEqual(batch);
});

test("drops the offset once the clock has been corrected", async () => {
  const { clock, deliverLiveFixes } = await setUpAligner();
  deliverLiveFixes(-HOUR_MS);

  expect(deliverLiveFixes(800)).toBe(clock.now() - 800);
});

test("passes a batch through when the stored offset cannot be read", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const services = createMemoryServices();
  jest.spyOn(services.secureStorage, "getItem").mockRejectedValue(new Error("The keystore is locked"));

  expect(await createFixTimeAligner(services).alignBatch([createFix(1_000)])).toEqual([createFix(1_000)]);
});
