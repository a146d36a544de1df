import { DAY_MS } from "@gravelnote/domain/durations";
import type { SignInInput } from "@gravelnote/domain/limits";
import { decodeTrack } from "@gravelnote/domain/recording";
import { expect, it } from "vitest";

import { createRandom } from "../../dev/sample-rides/random";
import { INITIAL_TIME } from "../memory/memoryServices";
import { createFaultInterceptor, type RandomPicker } from "./faultInjection";
import { takeSnapshot } from "./phoneSnapshot";
import { createSimulatedRider, listTexts, type SimulatedRider } from "./simulatedRider";
import { setUpSyncSuite } from "./syncSuite";
import type { TestPhone } from "./testPhone";

const SEED_COUNT = Number(process.env.SYNC_SIMULATION_SEEDS ?? 3);
const ROUND_COUNT = 4;
const ROUND_ACTION_COUNT = 20;

const { signUpPhone } = setUpSyncSuite();

function createRandomPicker(seed: number): RandomPicker {
  const random = createRandom(seed);
  const pickInteger = (min: number, max: number) => Math.floor(random.drawUniform(min, max + 1));
  return { pickInteger, pickItem: (items) => items[pickInteger(0, items.length - 1)] };
}

async function reconnectPhone(phone: TestPhone, credentials: SignInInput): Promise<void> {
  if (!phone.services.network.isOnline()) phone.services.network.setOnline(true);
  if (phone.getStatus() === "signedOut") await phone.session.actions.signIn(credentials);
  await phone.waitUntilIdle();
}

function createActions(picker: RandomPicker, rider: SimulatedRider) {
  async function syncUnderFaults(phone: TestPhone, interleave: () => Promise<void>): Promise<void> {
    const stopFaults = phone.network.intercept("", createFaultInterceptor(picker, interleave));
    await phone.sync();
    stopFaults();
  }

  async function killDuringSync(phone: TestPhone): Promise<void> {
    phone.killAfterSteps(picker.pickInteger(0, 80));
    await syncUnderFaults(phone, async () => {});
    // Offline, so that the launch does not repair the interrupted cycle before other phones act.
    phone.services.network.setOnline(false);
    await phone.relaunch();
  }

  return [
    rider.makeRandomChange,
    rider.makeRandomChange,
    rider.makeRandomChange,
    (phone: TestPhone) => syncUnderFaults(phone, () => rider.makeRandomChange(phone)),
    (phone: TestPhone) => syncUnderFaults(phone, () => rider.makeRandomChange(phone)),
    (phone: TestPhone, otherPhone: TestPhone) => syncUnderFaults(phone, () => otherPhone.sync()),
    killDuringSync,
    ({ services }: TestPhone) => services.clock.setTime(INITIAL_TIME + picker.pickInteger(-1, 1) * DAY_MS),
  ];
}

async function expectSavedData({ account, services }: TestPhone, rider: SimulatedRider): Promise<void> {
  const rides = rider.listExpectedRides();
  const media = rides.flatMap((ride) => ride.media);
  const texts = await listTexts(account);
  expect(texts.map(({ id }) => id)).toEqual([...rides, ...media].map(({ id }) => id).sort());
  for (const { id, ...version } of texts) expect(rider.listWinningVersions(id)).toContainEqual(version);
  for (const { id, chunks } of rides) expect(await account.rides.getTrack(id)).toEqual(decodeTrack(chunks));
  expect(services.files.contents.size).toBe(media.filter(({ kind }) => kind === "photo").length);
}

async function expectConvergence(phones: TestPhone[]): Promise<void> {
  const firstSnapshot = await takeSnapshot(phones[0]);
  for (const phone of phones) {
    expect(await takeSnapshot(phone)).toEqual(firstSnapshot);
    const summary = await phone.account.syncStates.getSummary();
    expect(summary).toMatchObject({ unsentRideCount: 0, unsentPhotoCount: 0, unsentOtherCount: 0 });
  }
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

it.each(seeds)("three phones converge on exactly what was saved, with seed %i", async (seed) => {
  const picker = createRandomPicker(seed);
  const rider = createSimulatedRider(picker);
  const actions = createActions(picker, rider);
  const { phone: firstPhone, addPhone, credentials } = await signUpPhone();
  const phones = [firstPhone, await addPhone(), await addPhone()];

  // Checking after each round keeps a later edit from hiding a lost one.
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    for (let actionIndex = 0; actionIndex < ROUND_ACTION_COUNT; actionIndex++) {
      const phoneIndex = picker.pickInteger(0, 2);
      const phone = phones[phoneIndex];
      phone.services.clock.advanceTime(picker.pickInteger(0, 2));
      await picker.pickItem(actions)?.(phone, phones[(phoneIndex + 1) % 3]);
      if (picker.pickInteger(1, 3) === 1) await reconnectPhone(phone, credentials);
    }
    for (const phone of [...phones, ...phones]) {
      await reconnectPhone(phone, credentials);
      await phone.sync();
    }
    await expectConvergence(phones);
    await expectSavedData(firstPhone, rider);
  }

  // A phone that signs in afterwards shows what the server holds.
  await expectConvergence([...phones, await addPhone()]);
});
