import { act, screen } from "@testing-library/react-native";

import { saveTestRide } from "../../../../../test/memory/testRides";
import { createSignedInPhone, renderApp, selectTab } from "../../../../../test/mobile/renderApp";

async function openHistory(phone: Awaited<ReturnType<typeof createSignedInPhone>>) {
  await renderApp(phone.services);
  await selectTab("History");
}

it("shows the empty state for a new account", async () => {
  await openHistory(await createSignedInPhone());

  expect(await screen.findByText("No rides yet")).toBeOnTheScreen();
});
