import { MAX_RIDE_POINT_COUNT } from "@gravelnote/domain/limits";
import { act, screen, waitFor } from "@testing-library/react-native";

import { cacheRally, RALLY } from "../../../../../test/memory/rallyFixture";
import { getMapProps } from "../../../../../test/mobile/FakeMap";
import { describeOnAndroid, pressHardwareBack } from "../../../../../test/mobile/hardwareBack";
import { pressButton } from "../../../../../test/mobile/renderApp";
import { leaveAndReturn } from "../../../../../test/mobile/rideJourneys";
import { createStubServer } from "../../../../../test/mobile/stubServer";
import {
  chooseRunAction,
  createRallyPhone,
  findCurrentTile,
  pressStartTrack,
} from "../../../../../test/mobile/trackRunPhone";
import { createRecorder } from "../../recording/recorder";
import { findRecording } from "../../recording/recordingRepository";

/** Starts Creek Road, whose checkpoints are at 600 m and 1,200 m, and rides `distanceM`. */
async function startRiding(distanceM: number, options?: Parameters<typeof createRallyPhone>[0]) {
  const phone = await createRallyPhone(options);
  await phone.launchApp();
  await pressStartTrack("Creek Road");
  await findCurrentTile(1);
  await phone.rideNorth(0, distanceM);
  return phone;
}

describe("logging a checkpoint", () => {
  it("shows the large button, with a haptic, only in range", async () => {
    const phone = await startRiding(400);
    expect(screen.queryByRole("button", { name: /^Log Checkpoint/ })).toBeNull();
    expect(phone.services.haptics.playedKinds).not.toContain("success");

    await phone.rideNorth(400, 560);
    expect(await screen.findByRole("button", { name: "Log Checkpoint · CP1" })).toBeOnTheScreen();
    expect(phone.services.haptics.playedKinds.filter((kind) => kind === "success")).toHaveLength(1);
  });

  it("shows the existing log on a second tap", async () => {
    const phone = await startRiding(600);
    await pressButton("Log Checkpoint · CP1");
    await pressButton("CP1 logged");
    expect(await screen.findByText("CP1 is already logged")).toBeOnTheScreen();
    expect(await phone.account.checkpointLogs.listLogs(RALLY.id)).toHaveLength(1);
  });

  it("works under the touch lock", async () => {
    await startRiding(600);
    await pressButton("Lock touch");
    await pressButton("Log Checkpoint · CP1");
    expect(await screen.findByText("1 of 2 checkpoints")).toBeOnTheScreen();
  });

  it("refuses from the list with the distance", async () => {
    await startRiding(200);
    await chooseRunAction("Checkpoints");
    await pressButton("Log Checkpoint CP1");
    expect(await screen.findByText("CP1 is 400 m away. Get within 100 m of it.")).toBeOnTheScreen();
  });

  it("refuses once the server has rejected the rider's join", async () => {
    const phone = await startRiding(600);
    await cacheRally(phone.account, { joinedCategoryId: null });
    await pressButton("Log Checkpoint · CP1");
    expect(await screen.findByText("Join this event first")).toBeOnTheScreen();
  });

  it("marks the checkpoint on the map", async () => {
    await startRiding(600);
    await pressButton("Log Checkpoint · CP1");
    await pressButton("Show map");
    expect(await screen.findByLabelText("Checkpoint CP1, logged")).toBeOnTheScreen();
    expect(getMapProps("Route map").circles).toMatchObject([{ radiusM: 100 }, { radiusM: 100 }]);
  });
});

describe("finishing", () => {
  it("does not happen by passing the last waypoint", async () => {
    const phone = await startRiding(2400);
    expect(await screen.findByText("Finish reached")).toBeOnTheScreen();
    expect(await findRecording(phone.account.database)).toMatchObject({ status: "recording" });
  });

  it("asks first and names the unlogged checkpoints", async () => {
    await startRiding(200);
    await chooseRunAction("Finish");
    expect(await screen.findByText("CP1, CP2")).toBeOnTheScreen();
  });

  it("says that a track without a log is not completed", async () => {
    await startRiding(200);
    await chooseRunAction("Finish");
    await pressButton("Finish track");
    expect(await screen.findByText("Track not completed")).toBeOnTheScreen();
    expect(await screen.findByText("Ride saved to History")).toBeOnTheScreen();
  });

  it("asks for sign-in only then, after a 401 during the run", async () => {
    const server = createStubServer();
    server.stubError("", 503, "server_busy");
    const phone = await startRiding(600, { httpClient: server.httpClient });
    server.stubError("", 401, "invalid_token");
    server.clearRequests();
    await act(() => {
      phone.services.network.setOnline(false);
      phone.services.network.setOnline(true);
    });
    await waitFor(() => expect(server.requests).not.toEqual([]));

    await pressButton("Log Checkpoint · CP1");
    await chooseRunAction("Finish");
    await pressButton("Finish track");
    expect(await screen.findByRole("button", { name: "Continue offline" })).toBeOnTheScreen();
    expect(await phone.account.completions.listCompletions()).toHaveLength(1);
  });
});

describe("starting", () => {
  it("offers to save a ride that is being recorded", async () => {
    const phone = await createRallyPhone();
    const rideId = await createRecorder(phone).start();
    await phone.launchApp();
    await phone.rideNorth(0, 400);
    await pressStartTrack("Creek Road");
    await pressButton("Save ride and start");
    expect(await findCurrentTile(1)).toBeOnTheScreen();
    expect(await phone.account.rides.getRide(rideId)).toMatchObject({ eventTrackId: null });
  });

  it("continues once location is allowed", async () => {
    const phone = await createRallyPhone();
    phone.services.location.setAccess({ foreground: "undetermined" });
    await phone.launchApp();
    await pressStartTrack("Creek Road");
    await pressButton("Allow location");
    expect(await findCurrentTile(1)).toBeOnTheScreen();
  });

  it("warns that recording stops in the background without that permission", async () => {
    const phone = await createRallyPhone();
    phone.services.location.setAccess({ background: "denied" });
    await phone.launchApp();
    await pressStartTrack("Creek Road");
    expect(await screen.findByText("Recording will stop when you leave the app.")).toBeOnTheScreen();
  });

  it("offers to finish the run of another track", async () => {
    await startRiding(200);
    await chooseRunAction("Leave");
    await pressButton("Start track, Ridge Run");
    await pressButton("Finish that track");
    await pressButton("Finish track");
    expect(await screen.findByText("0 of 1 checkpoint")).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  it("keeps recording, and the Ride tab leads back instead of offering Stop", async () => {
    const phone = await startRiding(800);
    await chooseRunAction("Leave");
    await screen.findByRole("button", { name: "Resume, Creek Road" });
    await screen.unmount();
    await phone.launchApp();
    await screen.findByRole("button", { name: "Back to track" });
    expect(screen.getByText("Recording")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Stop" })).toBeNull();

    await pressButton("Back to track");
    expect(await findCurrentTile(3)).toBeOnTheScreen();
  });
});

describe("notices", () => {
  it("warns below 15% battery", async () => {
    const phone = await startRiding(200);
    await leaveAndReturn(phone, () => phone.services.battery.setLevel(0.14));
    expect(await screen.findByText("Battery low")).toBeOnTheScreen();
  });

  it("says that the point limit has stopped the recording", async () => {
    const phone = await startRiding(200);
    await phone.account.database.runStatement(
      "UPDATE active_recording SET track_state = json_set(track_state, '$.pointCount', ?)",
      [MAX_RIDE_POINT_COUNT - 1],
    );
    await phone.rideNorth(200, 300);
    expect(await screen.findByText("Ride full and saved")).toBeOnTheScreen();
  });
});

describeOnAndroid("the back button", () => {
  it("opens the run's menu", async () => {
    await startRiding(200);
    await pressHardwareBack();
    expect(screen.getByRole("button", { name: /^Leave./ })).toBeOnTheScreen();
  });

  it("closes the menu and stays in the run", async () => {
    await startRiding(200);
    await pressHardwareBack();
    await pressHardwareBack();
    expect(screen.queryByRole("button", { name: /^Leave./ })).toBeNull();
    expect(await findCurrentTile(2)).toBeOnTheScreen();
  });

  it("does nothing under the touch lock", async () => {
    await startRiding(200);
    await pressButton("Lock touch");
    await pressHardwareBack();
    expect(screen.queryByRole("button", { name: /^Leave./ })).toBeNull();
    expect(await findCurrentTile(2)).toBeOnTheScreen();
  });

  it("goes from the summary to the event, not back into the run", async () => {
    await startRiding(200);
    await chooseRunAction("Finish");
    await pressButton("Finish track");
    await screen.findByText("Track not completed");
    await pressHardwareBack();
    expect(await screen.findByRole("button", { name: "Start track, Creek Road" })).toBeOnTheScreen();
  });
});
