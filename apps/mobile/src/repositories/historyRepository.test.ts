import { afterEach, expect, it, vi } from "vitest";

import { createMemoryServices } from "../../../../test/memory/memoryServices";
import { openTestAccount } from "../../../../test/memory/testAccount";
import { saveTestRide } from "../../../../test/memory/testRides";

const MID_JANUARY = Date.UTC(2027, 0, 15);
const MID_MARCH = Date.UTC(2027, 2, 15);

async function saveRides(startTimes: number[]) {
  const services = createMemoryServices();
  const account = await openTestAccount(services);
  const rides = [];
  for (const startedAt of startTimes) rides.push(await saveTestRide({ services, account }, { startedAt }));
  return { account, history: account.history, rides };
}

afterEach(() => vi.unstubAllEnvs());

it("is empty for a new account", async () => {
  const { history } = await saveRides([]);
  expect(await history.getPage(null)).toEqual({ months: [], nextCursor: null });
});

it("groups rides by month, newest first", async () => {
  const { history } = await saveRides([MID_JANUARY, MID_MARCH, MID_JANUARY + 1]);
  const { months } = await history.getPage(null);
  const startTimes = months.map(({ rides }) => rides.map(({ startedAt }) => startedAt));
  expect(startTimes).toEqual([[MID_MARCH], [MID_JANUARY + 1, MID_JANUARY]]);
});

it("totals a whole month even if the page holds only part of it", async () => {
  const { history, rides } = await saveRides(Array(25).fill(MID_JANUARY));
  const [month] = (await history.getPage(null)).months;
  expect(month.rides).toHaveLength(20);
  expect(month).toMatchObject({ rideCount: 25, distanceM: expect.closeTo(25 * rides[0].ride.distanceM) });
});

it("pages through rides with equal start times without loss or repetition", async () => {
  const { history, rides } = await saveRides(Array(40).fill(MID_JANUARY));
  const firstPage = await history.getPage(null);
  const secondPage = await history.getPage(firstPage.nextCursor);
  const listedIds = [...firstPage.months, ...secondPage.months].flatMap((month) => month.rides.map(({ id }) => id));
  expect(listedIds.sort()).toEqual(rides.map(({ id }) => id).sort());
  expect(secondPage.nextCursor).toBeNull();
});

it("divides months in the phone's time zone", async () => {
  vi.stubEnv("TZ", "Australia/Sydney");
  const { history } = await saveRides([Date.parse("2027-02-01T07:00+11:00")]);
  expect((await history.getPage(null)).months).toMatchObject([{ startsAt: Date.parse("2027-02-01T00:00+11:00") }]);
});

it("leaves deleted rides out of the totals", async () => {
  const { account, history, rides } = await saveRides([MID_JANUARY, MID_MARCH]);
  await account.rides.deleteRide(rides[0].id);
  expect(await history.getTotals()).toEqual({ rideCount: 1, distanceM: rides[1].ride.distanceM });
});
