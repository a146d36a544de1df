import { MAX_RIDE_POINT_COUNT } from "@gravelnote/domain/limits";
import { screen, waitFor } from "@testing-library/react-native";

import { createFailingDriver, launchRecorder } from "../../../../../test/memory/testRecorder";
import { getMapProps } from "../../../../../test/mobile/FakeMap";
import { fillField, pressButton } from "../../../../../test/mobile/renderApp";
import { leaveAndReturn, openRideTab, rideFixes, startRide } from "../../../../../test/mobile/rideJourneys";
import { createFix, createStraightFixes, getGridPosition } from "../../../../../test/trackFixtures";
import { listRecordingMedia } from "../../recording/recordingMediaRepository";

describe("location access", () => {
  const blockedAccessCases = [
    [{ foreground: "denied" }, "Location is off for Gravelnote"],
    [{ isPrecise: false }, "Precise location is off"],
    [{ areServicesEnabled: false }, "Location services are off"],
  ] as const;

  it.each(blockedAccessCases)("explains why %j disables Start", async (access, title) => {
    await openRideTab({ access });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
  });

  it.each(blockedAccessCases)("opens Settings to correct %j", async (access) => {
    const { services } = await openRideTab({ access });
    await pressButton("Open Settings");

    expect(services.links.openedUrls).toEqual(["app-settings:"]);
  });

  it("enables Start once the rider allows location", async () => {
    await openRideTab({ access: { foreground: "undetermined" } });
    await pressButton("Allow location");

    expect(await screen.findByRole("button", { name: "Start", disabled: false })).toBeOnTheScreen();
  });

  it("reads the permission again on returning from Settings", async () => {
    const phone = await openRideTab({ access: { foreground: "denied" } });
    await screen.findByText("Location is off for Gravelnote");
    await leaveAndReturn(phone, () => phone.services.location.setAccess({ foreground: "granted" }));

    expect(await screen.findByText("Searching for GPS")).toBeOnTheScreen();
  });

  it("asks for background access from an explanation", async () => {
    const { services } = await openRideTab({ access: { background: "undetermined" } });
    await pressButton("Allow");

    expect(await services.location.getAccess()).toMatchObject({ background: "granted" });
  });

  it("records with a warning when background access is denied", async () => {
    await startRide({ access: { background: "denied" } });

    expect(screen.getByText(/Recording will stop when you leave the app/)).toBeOnTheScreen();
  });

  it("keeps a ride stoppable when access is withdrawn", async () => {
    const phone = await startRide();
    await leaveAndReturn(phone, () => phone.services.location.setAccess({ areServicesEnabled: false }));

    expect(await screen.findByText("Location services are off")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Stop" })).toBeEnabled();
  });
});

describe("recording", () => {
  it("shows the time, speed and GPS accuracy", async () => {
    await startRide();

    expect(screen.getByLabelText("Time 0:01:40")).toBeOnTheScreen();
    expect(screen.getByLabelText("Speed 43 km/h")).toBeOnTheScreen();
    expect(screen.getByText("GPS ±5 m")).toBeOnTheScreen();
  });

  it("draws separate lines before Pause and after Resume", async () => {
    const phone = await startRide();
    await pressButton("Pause");
    await screen.findByText("Paused");
    phone.services.clock.advanceTime(60_000);
    await pressButton("Resume");
    await screen.findByText("Recording");
    await rideFixes(phone, createStraightFixes({ fromS: 160, fromM: 3000, durationS: 10 }));

    await waitFor(() => expect(getMapProps("Ride map").lines?.flatMap((line) => line.segments)).toHaveLength(2));
  });

  it("removes the line when the ride ends", async () => {
    const { recorder } = await startRide();
    const listSegments = () => getMapProps("Ride map").lines?.flatMap((line) => line.segments);
    await waitFor(() => expect(listSegments()).toHaveLength(1));
    await recorder.save({ title: "Ridge" });

    await waitFor(() => expect(listSegments()).toEqual([]));
  });

  it("keeps recording after a double tap on Start", async () => {
    const phone = await openRideTab();
    await pressButton("Start");
    phone.services.clock.advanceTime(300);
    await pressButton("Pause");
    await rideFixes(phone, createStraightFixes({ durationS: 100 }));

    expect(await screen.findByLabelText("Distance 1.2 km")).toBeOnTheScreen();
  });

  it("restarts location updates on returning to the foreground", async () => {
    const phone = await startRide();
    await leaveAndReturn(phone, phone.services.location.stopRecordingUpdates);

    await waitFor(() => expect(phone.services.location.hasRecordingUpdates()).toBe(true));
  });

  it("offers to discard a ride with fewer than 2 points", async () => {
    await openRideTab();
    await pressButton("Start");
    await pressButton("Stop");
    await screen.findByText("Too short to save");
    await pressButton("Discard ride");

    expect(await screen.findByRole("button", { name: "Start" })).toBeOnTheScreen();
  });

  it("returns to the ride after a kill", async () => {
    const { driver, recorder, deliverFixes } = await launchRecorder();
    await recorder.start();
    await deliverFixes(createStraightFixes({ durationS: 100 }));
    await openRideTab({ driver, elapsedS: 130 });

    expect(await screen.findByText("Ride recovered")).toBeOnTheScreen();
    expect(screen.getByLabelText("Distance 1.2 km")).toBeOnTheScreen();
  });

  it("shows the time without the downtime before the first new fix", async () => {
    const { driver, recorder, deliverFixes } = await launchRecorder();
    await recorder.start();
    await deliverFixes(createStraightFixes({ durationS: 100 }));
    await openRideTab({ driver, elapsedS: 12 * 3600 });

    expect(await screen.findByLabelText("Time 0:01:40")).toBeOnTheScreen();
  });

  it("stops, saves and says so at the point limit", async () => {
    const phone = await startRide();
    await phone.account.database.runStatement(
      "UPDATE active_recording SET track_state = json_set(track_state, '$.pointCount', ?)",
      [MAX_RIDE_POINT_COUNT - 1],
    );
    await rideFixes(phone, [createFix(101, 1212)]);

    expect(await screen.findByText("Ride stopped and saved")).toBeOnTheScreen();
    expect(await phone.account.history.getTotals()).toMatchObject({ rideCount: 1 });
  });
});

describe("warnings", () => {
  it("says so after 10 s without a fix", async () => {
    const phone = await startRide();
    phone.services.clock.advanceTime(10_001);

    expect(await screen.findByText("GPS signal lost")).toBeOnTheScreen();
  });

  it("warns below 15% battery", async () => {
    const phone = await startRide();
    await leaveAndReturn(phone, () => phone.services.battery.setLevel(0.14));

    expect(await screen.findByText("Battery at 14%")).toBeOnTheScreen();
  });

  it("warns below 50 MB of free storage", async () => {
    const phone = await startRide();
    await leaveAndReturn(phone, () => {
      phone.services.files.getAvailableBytes = async () => 49_000_000;
    });

    expect(await screen.findByText("Storage is almost full")).toBeOnTheScreen();
  });

  it("says so when a fix cannot be stored", async () => {
    const driver = createFailingDriver();
    const phone = await startRide({ driver });
    driver.failAfter(0);
    await expect(rideFixes(phone, [createFix(101, 1212)])).rejects.toThrow("disk is full");

    expect(await screen.findByText("Storage is full")).toBeOnTheScreen();
  });
});

describe("photos and notes", () => {
  it.each(["Photo", "Note"])("places a marker at the current position with one press of %s", async (kind) => {
    await startRide();
    await pressButton(kind);
    await screen.findByRole("button", { name: new RegExp(`^${kind} at`) });

    expect(getMapProps("Ride map").markers).toMatchObject([getGridPosition(1200)]);
  });

  it("adds text to a note from its marker", async () => {
    const { account } = await startRide();
    await pressButton("Note");
    await pressButton(/^Note at/);
    await fillField("Note text", "Gate is shut");
    await pressButton("Save");

    await waitFor(async () =>
      expect(await listRecordingMedia(account.database)).toMatchObject([{ text: "Gate is shut" }]),
    );
  });

  it("allows only notes when the camera is denied", async () => {
    const { services } = await startRide();
    services.camera.takePhoto = async () => ({ status: "denied" });
    await pressButton("Photo");

    expect(await screen.findByText(/The camera is off for Gravelnote/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Photo" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Note" })).toBeEnabled();
  });
});
