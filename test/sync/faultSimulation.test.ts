import { DAY_MS } from "@gravelnote/domain/durations";
import type { SignInInput } from "@gravelnote/domain/limits";
import { listWaypointPhotoIds } from "@gravelnote/domain/roadbook";
import { expect, it } from "vitest";

import { getPhotoPath } from "../../apps/mobile/src/repositories/photoPaths";
import { createRandom } from "../../dev/sample-rides/random";
import { INITIAL_TIME } from "../memory/memoryServices";
import { saveTestDraft } from "../memory/testOrganisedEvent";
import { saveTestRide } from "../memory/testRides";
import { type ChangeLedger, createChangeLedger } from "./changeLedger";
import type { Change } from "./changes/changeContext";
import { archiveRejectedTracks, EVENT_CHANGES } from "./changes/eventChanges";
import { RIDE_CHANGES } from "./changes/rideChanges";
import { ROADBOOK_CHANGES } from "./changes/roadbookChanges";
import { createFaultInterceptor, type RandomPicker } from "./faultInjection";
import { listLiveRecords, takeSnapshot } from "./phoneSnapshot";
import { setUpSyncSuite } from "./syncSuite";
import type { TestPhone } from "./testPhone";

const SEED_COUNT = Number(process.env.SYNC_SIMULATION_SEEDS ?? 4);
const FIRST_SEED = Number(process.env.SYNC_SIMULATION_FIRST_SEED ?? 1);
const ROUND_COUNT = 4;
const ROUND_ACTION_COUNT = 20;

/** Seeds take these in turn. Few kinds of change in one run make two changes to the same record likely. */
const CHANGE_MIXES = [
  RIDE_CHANGES,
  ROADBOOK_CHANGES,
  EVENT_CHANGES,
  [...RIDE_CHANGES, ...ROADBOOK_CHANGES, ...EVENT_CHANGES],
];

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

function createActions(picker: RandomPicker, ledger: ChangeLedger, changes: readonly Change[]) {
  let changeCount = 0;

  async function makeRandomChange(phone: TestPhone): Promise<void> {
    await picker.pickItem(changes)?.({ phone, picker, ledger, text: `Edit ${++changeCount}` });
    await ledger.recordWrites(phone);
  }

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
    makeRandomChange,
    makeRandomChange,
    makeRandomChange,
    (phone: TestPhone) => syncUnderFaults(phone, () => makeRandomChange(phone)),
    (phone: TestPhone) => syncUnderFaults(phone, () => makeRandomChange(phone)),
    (phone: TestPhone, otherPhone: TestPhone) => syncUnderFaults(phone, () => otherPhone.sync()),
    killDuringSync,
    ({ services }: TestPhone) => services.clock.setTime(INITIAL_TIME + picker.pickInteger(-1, 1) * DAY_MS),
  ];
}

/** Two cycles each let every phone push and then pull. The third delivers the changes that rejections called for. */
async function settlePhones(phones: TestPhone[], credentials: SignInInput, ledger: ChangeLedger): Promise<void> {
  for (const phone of [...phones, ...phones, ...phones]) {
    await reconnectPhone(phone, credentials);
    await archiveRejectedTracks(phone);
    await ledger.recordWrites(phone);
    await phone.sync();
  }
}

async function expectSavedRecords({ account }: TestPhone, ledger: ChangeLedger): Promise<void> {
  const records = (await listLiveRecords(account)).filter(
    ({ type, id }) => type !== "profile" && ledger.isPredictable(id),
  );
  expect(records.map(({ id }) => id).sort()).toEqual(ledger.listExpectedIds().sort());
  for (const record of records) expect(ledger.listWinningVersions(record)).toContainEqual(record);
}

/** Each photo record has a file and each file a record, and each photo that a roadbook shows exists. */
async function expectCompletePhotos({ account, services }: TestPhone, ledger: ChangeLedger): Promise<void> {
  const records = await listLiveRecords(account);
  const photoIds = records.filter(({ data }) => JSON.parse(data).kind === "photo").map(({ id }) => id);
  const getPath = (id: string) => getPhotoPath(account.id, id);
  const paths = [...services.files.contents.keys()];
  expect(paths).toEqual(expect.arrayContaining(photoIds.filter(ledger.isPredictable).map(getPath)));
  expect(photoIds.map(getPath)).toEqual(expect.arrayContaining(paths));

  for (const { id } of records.filter(({ type, id }) => type === "roadbook" && ledger.isPredictable(id))) {
    const waypoints = (await account.roadbooks.getRoadbook(id))?.waypoints ?? [];
    expect(photoIds).toEqual(expect.arrayContaining(listWaypointPhotoIds(waypoints)));
  }
}

async function expectConvergence(phones: TestPhone[]): Promise<void> {
  const firstSnapshot = await takeSnapshot(phones[0]);
  for (const phone of phones) {
    expect(await takeSnapshot(phone)).toEqual(firstSnapshot);
    const summary = await phone.account.syncStates.getSummary();
    expect(summary).toMatchObject({ unsentRideCount: 0, unsentPhotoCount: 0, unsentOtherCount: 0 });
  }
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

it.each(seeds)("three phones converge on exactly what was saved, with seed %i", async (seed) => {
  const picker = createRandomPicker(seed);
  const ledger = createChangeLedger();
  const actions = createActions(picker, ledger, CHANGE_MIXES[seed % CHANGE_MIXES.length]);
  const { phone: firstPhone, addPhone, credentials } = await signUpPhone();
  // Roadbooks need a ride, and most changes to events need an event.
  await saveTestRide(firstPhone, { photoCount: 2 });
  ledger.recordProtection((await saveTestDraft(firstPhone)).roadbookId);
  await ledger.recordWrites(firstPhone);
  await firstPhone.sync();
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
    await settlePhones(phones, credentials, ledger);
    await expectConvergence(phones);
    await expectSavedRecords(firstPhone, ledger);
    await expectCompletePhotos(firstPhone, ledger);
  }

  // A phone that signs in afterwards shows what the server holds.
  await expectConvergence([...phones, await addPhone()]);
});
