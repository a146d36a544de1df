import { screen, waitFor } from "@testing-library/react-native";

import { saveTestRide } from "../../../../../test/memory/testRides";
import { createSignedInPhone, renderApp } from "../../../../../test/mobile/renderApp";
import { createStubServer } from "../../../../../test/mobile/stubServer";

async function launchWithRefusedDeletion() {
  const server = createStubServer();
  server.rejectPushedRecords();
  const phone = await createSignedInPhone(server);
  const { id } = await saveTestRide(phone);
  await phone.account.rides.deleteRide(id);
  await renderApp(phone.services);
  return phone;
}

it("tells the rider that the server refused a deletion", async () => {
  await launchWithRefusedDeletion();

  expect(await screen.findByText(/Something you deleted is back/)).toBeOnTheScreen();
});

it("clears the refusal once it is shown", async () => {
  const { account } = await launchWithRefusedDeletion();
  await screen.findByText(/Something you deleted is back/);

  await waitFor(async () => expect(await account.syncStates.findRefusedDeletionCode()).toBeNull());
});
