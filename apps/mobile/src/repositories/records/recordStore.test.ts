import { expect, it, vi } from "vitest";

import { createMemoryServices, INITIAL_TIME } from "../../../../../test/memory/memoryServices";
import { openTestAccount } from "../../../../../test/memory/testAccount";
import { buildTestRide, saveTestRide } from "../../../../../test/memory/testRides";
import { createNodeSqliteDriver } from "../../../../../test/nodeSqliteDriver";
import { rideDescriptor } from "../../sync/descriptors/ride";
import { insertRide } from "../insertRide";
import { listPendingEntries, loadPendingRecords } from "./outbox";

async function setUpRecordStore(driver = createNodeSqliteDriver()) {
  const services = createMemoryServices({ driver });
  const account = await openTestAccount(services);
  const listPending = async (type: string) =>
    loadPendingRecords(account.database, await listPendingEntries(account.database, type));
  return { services, account, listPending };
}

it("queues a saved record with the clock's time", async () => {
  const phone = await setUpRecordStore();
  const { id } = await saveTestRide(phone);
  expect(await phone.listPending("ride")).toMatchObject([{ id, updatedAt: INITIAL_TIME, deleted: false }]);
});

it("rolls back a record together with its outbox entry", async () => {
  const { account, listPending } = await setUpRecordStore();
  const ride = buildTestRide();
  const save = account.database.runTransaction(async (transaction) => {
    await insertRide(transaction, account.records, ride);
    throw new Error("Storage is full");
  });
  await expect(save).rejects.toThrow("Storage is full");
  expect([await account.rides.getRide(ride.id), await listPending("ride")]).toEqual([null, []]);
});

it("queues only the newest version of an edited record", async () => {
  const phone = await setUpRecordStore();
  const { id } = await saveTestRide(phone);
  await phone.account.rides.renameRide(id, "Renamed");
  expect(await phone.listPending("ride")).toMatchObject([{ data: { title: "Renamed" } }]);
});

it("increases updatedAt after the clock moved back", async () => {
  const phone = await setUpRecordStore();
  const { id } = await saveTestRide(phone);
  phone.services.clock.advanceTime(-86_400_000);
  await phone.account.rides.renameRide(id, "Renamed");
  expect(await phone.listPending("ride")).toMatchObject([{ updatedAt: INITIAL_TIME + 1 }]);
});

it("queues a deletion as a tombstone without data", async () => {
  const phone = await setUpRecordStore();
  const { id } = await saveTestRide(phone);
  await phone.account.rides.deleteRide(id);
  expect(await phone.listPending("ride")).toEqual([{ type: "ride", id, updatedAt: INITIAL_TIME + 1, deleted: true }]);
});

it("drops the unsent children of a deleted record", async () => {
  const phone = await setUpRecordStore();
  const { id } = await saveTestRide(phone, { notes: ["Gate"] });
  await phone.account.rides.deleteRide(id);
  expect([await phone.listPending("trackChunk"), await phone.listPending("media")]).toEqual([[], []]);
});

it("refuses to save over a tombstone", async () => {
  const phone = await setUpRecordStore();
  const { database, records, rides } = phone.account;
  const ride = await saveTestRide(phone);
  await rides.deleteRide(ride.id);
  await expect(database.runTransaction((transaction) => insertRide(transaction, records, ride))).rejects.toThrow(
    "is deleted",
  );
});

it("refuses invalid data, naming the field", async () => {
  const phone = await setUpRecordStore();
  const { database, records } = phone.account;
  const { id } = await saveTestRide(phone);
  const update = database.runTransaction((transaction) =>
    records.updateRecord(transaction, rideDescriptor, id, { distanceM: Number.NaN }),
  );
  await expect(update).rejects.toThrow("distanceM");
});

it("writes 10,000 records with as many statements as one record", async () => {
  const driver = createNodeSqliteDriver();
  const openConnection = vi.spyOn(driver, "openConnection");
  const { account } = await setUpRecordStore(driver);
  const runStatement = vi.spyOn(await openConnection.mock.results.at(-1)?.value, "runStatement");
  const data = { ...buildTestRide().ride, chunkCount: 1 };

  async function countStatements(recordCount: number): Promise<number> {
    runStatement.mockClear();
    const rides = Array.from({ length: recordCount }, (_, index) => ({ id: `${recordCount}-${index}`, data }));
    await account.database.runTransaction((transaction) =>
      account.records.saveRecords(transaction, rideDescriptor, rides),
    );
    return runStatement.mock.calls.length;
  }

  expect(await countStatements(10_000)).toBe(await countStatements(1));
  expect(await account.history.getTotals()).toMatchObject({ rideCount: 10_001 });
});
