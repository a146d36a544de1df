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

it("reports a failed read as an error", async () => {
  const query = await renderQuery(await createSignedInPhone(), () => Promise.reject(new Error("Disk I/O error")));
  await waitFor(() => expect(query.current.error?.message).toBe("Disk I/O error"));
});
