import { expect, it, vi } from "vitest";

import { saveTestRide } from "../../../../test/memory/testRides";
import { getSyncState, takeSnapshot } from "../../../../test/sync/phoneSnapshot";
import { setUpSyncSuite } from "../../../../test/sync/syncSuite";
import type { TestPhone } from "../../../../test/sync/testPhone";

// Each test repeats its scenario once for every step, and the steps grow with the number of record types.
vi.setConfig({ testTimeout: 300_000 });

const { signUpPhone } = setUpSyncSuite();
const RIDE_OPTIONS = { pointCount: 1_001, notes: ["Gate"], photoCount: 1 };

type Scenario = { prepare?(): Promise<unknown>; run(): Promise<unknown>; verify(): Promise<unknown> };

/** Repeats the scenario, killing `phone` one step later each time, until `run` finishes alive. */
async function killAtEachStep(phone: TestPhone, { prepare, run, verify }: Scenario): Promise<void> {
  for (let stepCount = 0, wasKilled = true; wasKilled; stepCount++) {
    await prepare?.();
    phone.killAfterSteps(stepCount);
    await run().catch((error) => {
      if (!phone.isKilled()) throw error;
    });
    wasKilled = phone.isKilled();
    expect(wasKilled || stepCount > 0, "the scenario has at least one step").toBe(true);
    await phone.relaunch();
    await verify();
  }
}

async function setUpPhones() {
  const { phone: first, addPhone } = await signUpPhone();
  const second = await addPhone();

  async function deleteRides(): Promise<void> {
    const { months } = await first.account.history.getPage(null);
    for (const { id } of months.flatMap(({ rides }) => rides)) await first.account.rides.deleteRide(id);
    await first.sync();
  }

  async function replaceRide() {
    await deleteRides();
    const { id } = await saveTestRide(first, RIDE_OPTIONS);
    return { id, snapshot: await takeSnapshot(first) };
  }

  return { first, second, deleteRides, replaceRide };
}

it("saves a ride whole or not at all", async () => {
  const { first, second, deleteRides } = await setUpPhones();
  await killAtEachStep(first, {
    prepare: deleteRides,
    run: () => saveTestRide(first, { pointCount: 1_001, notes: ["Gate"] }),
    async verify() {
      await second.sync();
      const types = (await takeSnapshot(second)).records.map(({ type }) => type);
      expect([["profile"], ["profile", "ride", "media", "trackChunk", "trackChunk"]]).toContainEqual(types);
    },
  });
});

it("loses and duplicates nothing when killed during an upload", async () => {
  const { first, second, replaceRide } = await setUpPhones();
  let saved: Awaited<ReturnType<typeof replaceRide>>;
  await killAtEachStep(first, {
    prepare: async () => (saved = await replaceRide()),
    run: () => first.sync(),
    async verify() {
      await second.sync();
      expect(await takeSnapshot(second)).toEqual(saved.snapshot);
      expect(await getSyncState(first, saved.id)).toBe("synced");
    },
  });
});

it("loses and duplicates nothing when killed during a download", async () => {
  const { first, second, replaceRide } = await setUpPhones();
  await killAtEachStep(second, {
    prepare: () => replaceRide().then(first.sync),
    run: () => second.sync(),
    verify: async () => expect(await takeSnapshot(second)).toEqual(await takeSnapshot(first)),
  });
});

it("leaves no file behind when killed during a deletion", async () => {
  const { first, replaceRide } = await setUpPhones();
  let rideId: string;
  await killAtEachStep(first, {
    prepare: async () => (rideId = (await replaceRide()).id),
    run: () => first.account.rides.deleteRide(rideId).then(first.waitUntilIdle),
    async verify() {
      const rideCount = (await first.account.history.getTotals()).rideCount;
      expect(first.services.files.contents.size).toBe(rideCount);
    },
  });
});
