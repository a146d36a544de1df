import { act, screen } from "@testing-library/react-native";

import type { MemoryServices } from "../../../../../test/memory/memoryServices";
import { saveTestRide } from "../../../../../test/memory/testRides";
import { createSignedInPhone, pressButton, renderApp, selectTab } from "../../../../../test/mobile/renderApp";
import { createStubServer } from "../../../../../test/mobile/stubServer";

async function openHistory(services: MemoryServices) {
  await renderApp(services);
  await selectTab("History");
}

it("shows the empty state for a new account", async () => {
  await openHistory((await createSignedInPhone()).services);

  expect(await screen.findByText("No rides yet")).toBeOnTheScreen();
});

it("opens the Ride tab from the empty state", async () => {
  await openHistory((await createSignedInPhone()).services);

  await pressButton("Record a ride");

  expect(screen.getByRole("tab", { name: "Ride" })).toBeSelected();
});

it("groups rides by month with each month's totals", async () => {
  const phone = await createSignedInPhone();
  await saveTestRide(phone, { startedAt: Date.UTC(2027, 0, 9), pointCount: 91 });
  await saveTestRide(phone, { startedAt: Date.UTC(2027, 0, 5), pointCount: 91 });
  await saveTestRide(phone, { startedAt: Date.UTC(2026, 11, 20), pointCount: 91 });

  await openHistory(phone.services);

  const labels = await screen.findAllByText(/^(January|December 2026|\d rides? · .*)$/);
  expect(labels.map(({ props }) => props.children)).toEqual([
    "January",
    "2 rides · 2.0 km",
    "December 2026",
    "1 ride · 1.0 km",
  ]);
});

it("lists a ride that is saved while History is open", async () => {
  const phone = await createSignedInPhone();
  await openHistory(phone.services);
  await screen.findByText("No rides yet");

  await act(() => saveTestRide(phone, { title: "Old coach road" }));

  expect(await screen.findByRole("button", { name: /^Old coach road/ })).toBeOnTheScreen();
});

it("changes a ride from waiting to synced when the connection returns", async () => {
  const phone = await createSignedInPhone(createStubServer());
  phone.services.network.setOnline(false);
  await saveTestRide(phone);
  await openHistory(phone.services);
  await screen.findByRole("button", { name: /Waiting to sync$/ });

  await act(() => phone.services.network.setOnline(true));

  expect(await screen.findByRole("button", { name: /Synced$/ })).toBeOnTheScreen();
});

it("sends a rejected ride again on Retry", async () => {
  const server = createStubServer();
  const stopRejecting = server.rejectPushedRecords();
  const phone = await createSignedInPhone(server);
  await saveTestRide(phone);
  await openHistory(phone.services);
  await screen.findByRole("button", { name: /Couldn't sync$/ });
  stopRejecting();

  await pressButton("Retry");

  expect(await screen.findByRole("button", { name: /Synced$/ })).toBeOnTheScreen();
});

it("shows an error, not the empty state, when rides cannot be read", async () => {
  const phone = await createSignedInPhone();
  await saveTestRide(phone);
  await phone.account.database.runStatement("UPDATE rides SET data = json_remove(data, '$.title')");

  await openHistory(phone.services);

  expect(await screen.findByText("Couldn't load your rides")).toBeOnTheScreen();
});
