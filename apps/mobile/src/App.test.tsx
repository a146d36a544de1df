import { screen } from "@testing-library/react-native";

import { saveTestRide } from "../../../test/memory/testRides";
import { createSignedInPhone, pressButton, renderApp, selectTab } from "../../../test/mobile/renderApp";

afterEach(() => jest.restoreAllMocks());

it("opens a stored session on the Ride tab while offline", async () => {
  const { services } = await createSignedInPhone();
  services.network.setOnline(false);

  await renderApp(services);

  expect(await screen.findByRole("tab", { name: "Ride" })).toBeSelected();
});

it("recovers from a storage failure at launch with every ride intact", async () => {
  const phone = await createSignedInPhone();
  await saveTestRide(phone);
  jest.spyOn(phone.services.databases, "openAccountDatabase").mockRejectedValueOnce(new Error("disk I/O error"));
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp(phone.services);

  await pressButton("Try again");
  await selectTab("History");

  expect(await screen.findByRole("button", { name: /^Pine Ridge loop/ })).toBeOnTheScreen();
});
