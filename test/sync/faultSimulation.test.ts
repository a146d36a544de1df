import type { SignInInput } from "@gravelnote/domain/limits";
import { decodeTrack } from "@gravelnote/domain/recording";
import { expect, it } from "vitest";

import { createRandom } from "../../dev/sample-rides/random";
import { INITIAL_TIME } from "../memory/memoryServices";
import { type Chooser, createFaultInterceptor } from "./faultInjection";
import { takeSnapshot } from "./phoneSnapshot";
import { createSimulatedRider, listTexts } from "./simulatedRider";
import { setUpSyncSuite } from "./syncSuite";
import type { TestPhone } from "./testPhone";

const SEED_COUNT = Number(process.env.SYNC_SIMULATION_SEEDS ?? 3);
const ACTION_COUNT = 80;
const DAY_MS = 86_400_000;

const { signUpPhone } = setUpSyncSuite();

function createChooser(seed: number): Chooser {
  const random = createRandom(seed);
  const pickInteger = (min: number, max: number) => Math.floor(random.drawUniform(min, max + 1));
  return { pickInteger, pickItem: (items) => items[pickInteger(0, items.length - 1)] };
}

async function signInIfExpired(phone: TestPhone, credentials: SignInInput): Promise<void> {
  if (phone.getStatus() === "signedOut") await phone.session.actions.signIn(credentials);
  await phone.waitUntilIdle();
}

/** Runs random changes, cycles, kills and clock jumps under network faults, then syncs without faults. */
async function runSimulation(seed: number) {
  const chooser = createChooser(seed);
  const rider = createSimulatedRider(chooser);
  const { phone: firstPhone, addPhone, credentials } = await signUpPhone();
  const phones = [firstPhone, await addPhone(), await addPhone()];

  async function syncUnderFaults(phone: TestPhone, interleave: () => Promise<void>): Promise<void> {
    const stopFaults = phone.network.intercept("", createFaultInterceptor(chooser, interleave));
    await phone.sync();
    stopFaults();
  }

  const actions: ((phone: TestPhone, otherPhone: TestPhone) => Promise<unknown>)[] = [
    rider.makeRandomChange,
    rider.makeRandomChange,
    rider.makeRandomChange,
    (phone) => syncUnderFaults(phone, () => rider.makeRandomChange(phone)),
    (phone, otherPhone) => syncUnderFaults(phone, () => otherPhone.sync()),
    async (phone) => {
      phone.killAfterSteps(chooser.pickInteger(0, 120));
      await syncUnderFaults(phone, async () => {});
      phone.services.network.setOnline(false);
      await phone.relaunch();
    },
    async ({ services }) => services.clock.setTime(INITIAL_TIME + chooser.pickInteger(-1, 1) * DAY_MS),
  ];

  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    const phoneIndex = chooser.pickInteger(0, 2);
    const phone = phones[phoneIndex];
    phone.services.clock.advanceTime(chooser.pickInteger(0, 2));
    await chooser.pickItem(actions)?.(phone, phones[(phoneIndex + 1) % 3]);
    if (chooser.pickInteger(1, 3) === 1) await reconnect(phone);
  }

  async function reconnect(phone: TestPhone): Promise<void> {
    if (!phone.services.network.isOnline()) phone.services.network.setOnline(true);
    await signInIfExpired(phone, credentials);
  }

  for (const phone of [...phones, ...phones]) {
    await reconnect(phone);
    await phone.sync();
  }
  return { rider, phones, newPhone: await addPhone() };
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

it.each(seeds)("three phones converge on exactly what was saved, with seed %i", async (seed) => {
  const { rider, phones, newPhone } = await runSimulation(seed);
  const expectedRides = rider.listExpectedRides();
  const expectedMedia = expectedRides.flatMap(({ media }) => media);

  // A phone that signs in afterwards shows what the server holds.
  const texts = await listTexts(newPhone.account);
  expect(texts.map(({ id }) => id)).toEqual([...expectedRides, ...expectedMedia].map(({ id }) => id).sort());
  for (const { id, ...version } of texts) expect(rider.listWinningVersions(id)).toContainEqual(version);
  for (const { id, chunks } of expectedRides) {
    expect(await newPhone.account.rides.getTrack(id)).toEqual(decodeTrack(chunks));
  }
  expect(newPhone.services.files.contents.size).toBe(expectedMedia.filter(({ kind }) => kind === "photo").length);

  const serverSnapshot = await takeSnapshot(newPhone);
  for (const phone of phones) {
    expect(await takeSnapshot(phone)).toEqual(serverSnapshot);
    const summary = await phone.account.syncStates.getSummary();
    expect(summary).toMatchObject({ unsentRideCount: 0, unsentPhotoCount: 0, unsentOtherCount: 0 });
  }
});
