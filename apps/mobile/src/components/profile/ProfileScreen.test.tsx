import { act, screen } from "@testing-library/react-native";

import { saveTestRide } from "../../../../../test/memory/testRides";
import {
  createSignedInPhone,
  fillField,
  pressButton,
  pressLastButton,
  renderApp,
  selectTab,
} from "../../../../../test/mobile/renderApp";
import { createStubServer } from "../../../../../test/mobile/stubServer";
import { createRecorder } from "../../recording/recorder";

async function openProfile({ rideCount = 0, isOnline = true, server = createStubServer() } = {}) {
  const phone = await createSignedInPhone(server);
  phone.services.network.setOnline(isOnline);
  for (let index = 0; index < rideCount; index++) await saveTestRide(phone, { pointCount: 91 });
  await renderApp(phone.services);
  await selectTab("Profile");
  return phone;
}

async function confirmSignOut() {
  await pressButton("Sign out");
  await pressLastButton("Sign out");
}

async function confirmAccountDeletion() {
  await pressButton("Delete account");
  await fillField("Password", "correct horse");
  await pressLastButton("Delete account");
}

it("totals the account's rides", async () => {
  await openProfile({ rideCount: 2 });

  expect(await screen.findByLabelText("Total distance 2.0 km")).toBeOnTheScreen();
  expect(screen.getByLabelText("Rides 2")).toBeOnTheScreen();
});

it("saves an edited name", async () => {
  await openProfile();

  await pressButton("Edit name");
  await fillField("Name", "Dana Reyes");
  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Dana Reyes" })).toBeOnTheScreen();
});

it("reports community updates that cannot be read", async () => {
  const { services, account } = await createSignedInPhone();
  await account.database.runStatement("INSERT INTO cached_pages (url, page_index, body) VALUES ('/updates', 0, '{')");
  await renderApp(services);

  await selectTab("Profile");

  expect(await screen.findByText("Couldn't load updates.")).toBeOnTheScreen();
});

describe("Sync now", () => {
  it("sends what an earlier cycle could not", async () => {
    const server = createStubServer();
    const endOutage = server.stubError("POST /sync/push", 503, "unavailable");
    await openProfile({ rideCount: 1, server });
    await screen.findByText("1 ride only on this phone");
    endOutage();

    await pressButton("Sync now");

    expect(await screen.findByText("Everything synced")).toBeOnTheScreen();
  });

  it("says when the phone is offline", async () => {
    await openProfile({ isOnline: false });

    await pressButton("Sync now");

    expect(await screen.findByText(/Sync resumes when you're back in range/)).toBeOnTheScreen();
  });
});

describe("Sign out", () => {
  it("works offline", async () => {
    await openProfile({ isOnline: false });

    await confirmSignOut();

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  it("says how much unsynced data stays on the phone", async () => {
    await openProfile({ rideCount: 2, isOnline: false });

    await pressButton("Sign out");

    expect(await screen.findByText(/^2 rides will stay on this phone/)).toBeOnTheScreen();
  });

  it("is refused during a recording", async () => {
    const phone = await openProfile();
    await act(() => createRecorder(phone).start());

    await confirmSignOut();

    expect(await screen.findByText("Finish your ride before you sign out.")).toBeOnTheScreen();
  });
});

describe("Delete account", () => {
  it("returns to Sign in with a confirmation", async () => {
    await openProfile({ rideCount: 1 });

    await confirmAccountDeletion();

    expect(await screen.findByText("Your account and its data have been deleted.")).toBeOnTheScreen();
  });

  it("says so during a recording when another phone deleted the account", async () => {
    const server = createStubServer();
    const phone = await openProfile({ server });
    await act(() => createRecorder(phone).start());
    server.stubError("", 401, "account_deleted");

    await pressButton("Sync now");

    expect(await screen.findByText("This account was deleted")).toBeOnTheScreen();
  });

  it("says that it needs a connection", async () => {
    const { services } = await createSignedInPhone();
    await renderApp(services);
    await selectTab("Profile");

    await confirmAccountDeletion();

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  it("reports a wrong password in the dialog", async () => {
    const server = createStubServer();
    server.stubError("DELETE /account", 403, "wrong_password");
    await openProfile({ server });

    await confirmAccountDeletion();

    expect(await screen.findByText(/That password isn't right/)).toBeOnTheScreen();
  });
});
