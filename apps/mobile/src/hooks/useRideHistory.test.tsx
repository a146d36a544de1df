import { act, waitFor } from "@testing-library/react-native";

import { saveTestRide } from "../../../../test/memory/testRides";
import { renderAccountHook } from "../../../../test/mobile/renderAccountHook";
import { createSignedInPhone } from "../../../../test/mobile/renderApp";
import { buildErrorResponse, createTestNetwork } from "../../../../test/sync/testNetwork";
import { useAccount } from "../contexts/AccountContext";
import { createRecorder } from "../recording/recorder";
import { useRideHistory } from "./useRideHistory";

async function renderFirstOfTwoPages() {
  const phone = await createSignedInPhone();
  phone.services.network.setOnline(false);
  for (let index = 0; index < 25; index++) await saveTestRide(phone);
  const history = await renderAccountHook(phone.services, () => ({ ...useRideHistory(), account: useAccount() }));
  const listRides = () => history.current.data?.flatMap(({ rides }) => rides) ?? [];
  await waitFor(() => expect(listRides()).toHaveLength(20));
  return { account: history.current.account, history, listRides };
}

it("joins a month that spans two pages", async () => {
  const { history } = await renderFirstOfTwoPages();
  await act(() => history.current.loadOlderRides());
  await waitFor(() => expect(history.current.data?.map(({ rides }) => rides.length)).toEqual([25]));
});

it("loads older rides although a commit happens meanwhile", async () => {
  const { account, history, listRides } = await renderFirstOfTwoPages();
  await act(() =>
    Promise.all([account.rides.renameRide(listRides()[0].id, "Ridge"), history.current.loadOlderRides()]),
  );
  await waitFor(() => expect(listRides()).toHaveLength(25));
});

it("shows a change although loading older rides interrupts its reload", async () => {
  const { account, history, listRides } = await renderFirstOfTwoPages();
  await act(() => account.rides.renameRide(listRides()[0].id, "Ridge").then(history.current.loadOlderRides));
  await waitFor(() => expect(listRides()[0].title).toBe("Ridge"));
});

it("shows an unsent ride as local once the session expires", async () => {
  const network = createTestNetwork("https://api.invalid");
  network.intercept("", async () => buildErrorResponse(401, "unauthorized"));
  const phone = await createSignedInPhone({ httpClient: network.httpClient });
  phone.services.network.setOnline(false);
  await saveTestRide(phone);
  // A recording keeps the app open after the 401.
  await createRecorder(phone).start();
  const history = await renderAccountHook(phone.services, () => ({ ...useRideHistory() }));
  await waitFor(() => expect(history.current.data?.[0].rides[0].syncState).toBe("pending"));
  await act(() => phone.services.network.setOnline(true));
  await waitFor(() => expect(history.current.data?.[0].rides[0].syncState).toBe("local"));
});
