import { act, waitFor } from "@testing-library/react-native";

import { saveTestRide } from "../../../../test/memory/testRides";
import { renderAccountHook } from "../../../../test/mobile/renderAccountHook";
import { createSignedInPhone } from "../../../../test/mobile/renderApp";
import { buildErrorResponse, createTestNetwork } from "../../../../test/sync/testNetwork";
import { createRecorder } from "../recording/recorder";
import { useRideHistory } from "./useRideHistory";

it("joins a month that spans two pages", async () => {
  const phone = await createSignedInPhone();
  for (let index = 0; index < 25; index++) await saveTestRide(phone);
  const history = await renderAccountHook(phone.services, () => ({ ...useRideHistory() }));
  await waitFor(() => expect(history.current.hasNextPage).toBe(true));
  await act(() => history.current.fetchNextPage());
  await waitFor(() => expect(history.current.data?.map(({ rides }) => rides.length)).toEqual([25]));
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
