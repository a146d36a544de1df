import { act, waitFor } from "@testing-library/react-native";

import { saveTestRide } from "../../../../test/memory/testRides";
import { renderAccountHook } from "../../../../test/mobile/renderAccountHook";
import { createSignedInPhone } from "../../../../test/mobile/renderApp";
import { useDatabaseQuery } from "./useDatabaseQuery";

async function renderQuery<Data>(phone: Awaited<ReturnType<typeof createSignedInPhone>>, queryFn: () => Promise<Data>) {
  return renderAccountHook(phone.services, () => ({
    ...useDatabaseQuery({ queryKey: ["test"], tables: ["rides"], queryFn }),
  }));
}

it("runs again after a commit to one of its tables", async () => {
  const phone = await createSignedInPhone();
  const query = await renderQuery(phone, phone.account.history.getTotals);
  await waitFor(() => expect(query.current.data?.rideCount).toBe(0));
  await act(() => saveTestRide(phone));
  await waitFor(() => expect(query.current.data?.rideCount).toBe(1));
});

it("ignores a commit to another table", async () => {
  const phone = await createSignedInPhone();
  const queryFn = jest.fn(phone.account.history.getTotals);
  const query = await renderQuery(phone, queryFn);
  await waitFor(() => expect(query.current.isSuccess).toBe(true));
  await act(() => phone.account.profile.setDisplayName("Mia"));
  expect(queryFn).toHaveBeenCalledTimes(1);
});

it("drops a first load that a commit made stale", async () => {
  const phone = await createSignedInPhone();
  const queryFn = jest.fn(phone.account.history.getTotals).mockReturnValueOnce(new Promise(() => {}));
  const query = await renderQuery(phone, queryFn);
  await act(() => saveTestRide(phone));
  await waitFor(() => expect(query.current.data?.rideCount).toBe(1));
});

it("shows data before a run of commits ends, although one lands during every load", async () => {
  const phone = await createSignedInPhone();
  let remainingCommitCount = 10;
  async function queryFn() {
    if (remainingCommitCount-- > 0) await saveTestRide(phone);
    const totals = await phone.account.history.getTotals();
    await new Promise(setImmediate);
    return totals;
  }
  const shownRideCounts: number[] = [];

  await renderAccountHook(phone.services, () => {
    const { data } = useDatabaseQuery({ queryKey: ["test"], tables: ["rides"], queryFn });
    if (data) shownRideCounts.push(data.rideCount);
    return {};
  });

  await waitFor(() => expect(shownRideCounts).toContain(10));
  expect(shownRideCounts[0]).toBeLessThan(10);
});

it("reports a failed read as an error", async () => {
  const query = await renderQuery(await createSignedInPhone(), () => Promise.reject(new Error("Disk I/O error")));
  await waitFor(() => expect(query.current.error?.message).toBe("Disk I/O error"));
});
