import { act, screen, waitFor } from "@testing-library/react-native";

import { createFailingDriver } from "../../../../../test/memory/testRecorder";
import { describeOnAndroid, pressHardwareBack } from "../../../../../test/mobile/hardwareBack";
import { fillField, pressButton, selectTab } from "../../../../../test/mobile/renderApp";
import { openRideTab, startRide } from "../../../../../test/mobile/rideJourneys";
import { formatDefaultRideTitle } from "./rideTitle";

async function stopRide(options?: Parameters<typeof startRide>[0]) {
  const phone = await startRide(options);
  await pressButton("Stop");
  await screen.findByLabelText("Title");
  return phone;
}

it.each([
  [8, "Saturday morning ride"],
  [12, "Saturday afternoon ride"],
  [17, "Saturday evening ride"],
  [23, "Saturday night ride"],
])("titles a ride that starts at hour %d %s", (hour, expected) => {
  expect(formatDefaultRideTitle(new Date(2026, 2, 14, hour).getTime())).toBe(expected);
});

it("saves the ride with its title and opens it", async () => {
  const { findRecording } = await stopRide();
  await fillField("Title", "Ridge 🏍️");
  await pressButton("Save ride");

  expect(await screen.findByRole("heading", { name: "Ridge 🏍️" })).toBeOnTheScreen();
  expect(await findRecording()).toBeNull();
});

it("refuses a title over 120 characters", async () => {
  const { findRecording } = await stopRide();
  await fillField("Title", "x".repeat(121));
  await pressButton("Save ride");

  expect(await screen.findByText(/120/)).toBeOnTheScreen();
  expect(await findRecording()).not.toBeNull();
});

it("says that an offline ride syncs later", async () => {
  const { services } = await stopRide();
  await act(async () => services.network.setOnline(false));

  expect(await screen.findByText(/syncs when you're back in range/)).toBeOnTheScreen();
});

it("keeps the ride and says so when the save fails", async () => {
  const driver = createFailingDriver();
  const { findRecording } = await stopRide({ driver });
  driver.failAfter(0);
  await pressButton("Save ride");

  expect(await screen.findByText(/Couldn't save. Your ride is still here/)).toBeOnTheScreen();
  expect(await findRecording()).toMatchObject({ status: "stopped" });
});

it("keeps the ride when Discard is not confirmed", async () => {
  const { findRecording } = await stopRide();
  await pressButton("Discard");
  await pressButton("Keep ride");

  expect(await findRecording()).not.toBeNull();
});

it("discards the ride after confirmation", async () => {
  const { account } = await stopRide();
  await pressButton("Discard");
  await pressButton("Discard ride");

  expect(await screen.findByRole("button", { name: "Start" })).toBeOnTheScreen();
  expect(await account.history.getTotals()).toMatchObject({ rideCount: 0 });
});

it("returns with the typed title after a kill", async () => {
  const { driver, findRecording } = await stopRide();
  await fillField("Title", "Half typed");
  await waitFor(async () => expect(await findRecording()).toMatchObject({ draftTitle: "Half typed" }));
  await screen.unmount();
  await openRideTab({ driver, elapsedS: 200 });

  expect(await screen.findByDisplayValue("Half typed")).toBeOnTheScreen();
});

describeOnAndroid("the back button", () => {
  it("returns to the paused ride", async () => {
    const { findRecording } = await stopRide();
    await pressHardwareBack();

    expect(await screen.findByRole("button", { name: "Resume" })).toBeOnTheScreen();
    await waitFor(async () => expect(await findRecording()).toMatchObject({ status: "paused" }));
  });

  it("keeps the typed title for the next Stop", async () => {
    const { findRecording } = await stopRide();
    await fillField("Title", "Half typed");
    await pressHardwareBack();
    await waitFor(async () => expect(await findRecording()).toMatchObject({ status: "paused" }));
    await pressButton("Stop");

    expect(await screen.findByDisplayValue("Half typed")).toBeOnTheScreen();
  });

  it("closes only the Discard dialog", async () => {
    await stopRide();
    await pressButton("Discard");
    await pressHardwareBack();

    expect(screen.queryByText("Discard this ride?")).toBeNull();
    expect(screen.getByLabelText("Title")).toBeOnTheScreen();
  });

  it("keeps the tabs when a save ends after it", async () => {
    const { services } = await stopRide();
    // Stopping location updates is the last step of a save.
    const { promise, resolve: finishSave } = Promise.withResolvers<void>();
    const stopUpdates = jest.spyOn(services.location, "stopRecordingUpdates").mockReturnValue(promise);
    await pressButton("Save ride");
    await waitFor(() => expect(stopUpdates).toHaveBeenCalled());
    await pressHardwareBack();
    await act(async () => finishSave());
    await waitFor(() => expect(services.haptics.playedKinds.at(-1)).toBe("success"));

    await selectTab("History");
    expect(await screen.findByRole("heading", { name: "History" })).toBeOnTheScreen();
  });
});
