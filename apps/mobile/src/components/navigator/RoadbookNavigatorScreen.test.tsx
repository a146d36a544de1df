import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { getMapProps } from "../../../../../test/mobile/FakeMap";
import { describeOnAndroid, pressHardwareBack } from "../../../../../test/mobile/hardwareBack";
import {
  createNavigatorPhone,
  createStraightRoadbook,
  holdButton,
  ROADBOOK_ID,
} from "../../../../../test/mobile/navigatorPhone";
import { pressButton } from "../../../../../test/mobile/renderApp";

const roadbook = createStraightRoadbook(2000, [
  { distanceM: 0 },
  {
    distanceM: 500,
    instruction: "fork_right",
    surface: "dirt",
    hazardLevel: 2,
    hazardText: "Washout",
    note: "Keep right of the big gum",
  },
  { distanceM: 1200 },
  { distanceM: 2000 },
]);

async function openNavigator() {
  const phone = await createNavigatorPhone(roadbook);
  await phone.launchApp();
  return phone;
}

/** Opens the Navigator and rides `distanceM` from the start. */
async function startRiding(distanceM: number) {
  const phone = await openNavigator();
  await phone.ridePath([0, 0], [0, distanceM]);
  return phone;
}

function getCurrentTile(waypointNumber: number) {
  return screen.getByRole("button", { name: new RegExp(`^Current: Waypoint ${waypointNumber},`) });
}

describe("following a roadbook", () => {
  it("shows the distance and direction to the start", async () => {
    const phone = await openNavigator();
    await phone.ridePath([-400, 0]);
    expect(screen.getByLabelText("To start 400 m")).toBeOnTheScreen();
    expect(screen.getByText("Head east · 090°")).toBeOnTheScreen();
  });

  it("shows the hazard, surface and note of the next waypoint", async () => {
    await startRiding(100);
    expect(getCurrentTile(2)).toHaveTextContent(/!! Washout.*Fork right · Dirt.*Keep right of the big gum/);
  });

  it("advances past a waypoint by itself", async () => {
    await startRiding(600);
    expect(getCurrentTile(3)).toBeOnTheScreen();
    expect(screen.getByLabelText("Next in 600 m")).toBeOnTheScreen();
  });

  it("announces a hazard and a plain waypoint once each, with different haptics", async () => {
    const { services } = await startRiding(1100);
    expect(services.haptics.playedKinds).toEqual(["warning", "impact"]);
  });

  it("shows Off route with the distance and direction back", async () => {
    const phone = await startRiding(100);
    await phone.ridePath([0, 100], [300, 100]);
    expect(screen.getByRole("alert", { name: "Off route" })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^To route 3[01]0 m$/)).toBeOnTheScreen();
    expect(screen.getByText("Head west · 270°")).toBeOnTheScreen();
  });

  it("shows the waypoint ahead as soon as the rider rejoins far behind", async () => {
    const phone = await startRiding(900);
    await phone.ridePath([0, 900], [300, 900], [300, 200], [0, 200]);
    expect(getCurrentTile(2)).toBeOnTheScreen();
    expect(screen.getByLabelText("Next in 300 m")).toBeOnTheScreen();
  });

  it("starts again from the finish", async () => {
    await startRiding(2000);
    await pressButton("Start again");
    expect(getCurrentTile(1)).toBeOnTheScreen();
  });

  it("opens the full note from a tile", async () => {
    await startRiding(100);
    await pressButton(/^Current: /);
    expect(screen.getByLabelText("Waypoint 2 · 0.50 km")).toHaveTextContent(/Keep right of the big gum/);
  });
});

describe("without a position", () => {
  it("shows No GPS after 10 s without a fix", async () => {
    const { services } = await startRiding(100);
    services.clock.advanceTime(10_001);
    expect(await screen.findByText("No GPS")).toBeOnTheScreen();
  });

  it("offers Settings when location is denied", async () => {
    const { services, launchApp } = await createNavigatorPhone(roadbook);
    services.location.setAccess({ foreground: "denied" });
    await launchApp();
    await pressButton("Settings");
    await waitFor(() => expect(services.links.openedUrls).toEqual(["app-settings:"]));
  });

  it("requests an undetermined permission", async () => {
    const { services, launchApp } = await createNavigatorPhone(roadbook);
    services.location.setAccess({ foreground: "undetermined" });
    await launchApp();
    await pressButton("Allow");
    expect(await screen.findByText("Finding GPS")).toBeOnTheScreen();
  });
});

describe("controls", () => {
  it.each([
    ["Add 0.1 km to trip", "0.40"],
    ["Subtract 0.1 km from trip", "0.20"],
    ["Reset trip", "0.30"],
  ])("after a tap on %s at 0.30, shows %s", async (buttonName, expectedTrip) => {
    await startRiding(300);
    await pressButton(buttonName);
    expect(screen.getByLabelText(`Trip km ${expectedTrip}`)).toBeOnTheScreen();
  });

  it("zeroes the trip on a long press of Reset", async () => {
    await startRiding(300);
    await holdButton("Reset trip");
    expect(screen.getByLabelText("Trip km 0.00")).toBeOnTheScreen();
  });

  it("makes a tile current on a long press", async () => {
    await startRiding(300);
    await holdButton(/^Waypoint 3,/);
    expect(getCurrentTile(3)).toBeOnTheScreen();
  });

  it("suspends following after a drag, until the resume button is pressed", async () => {
    await startRiding(300);
    await fireEvent(screen.getByLabelText("Waypoints"), "scrollBeginDrag");
    await pressButton("Back to waypoint 2");
    expect(screen.queryByRole("button", { name: "Back to waypoint 2" })).toBeNull();
  });

  it("selects the current waypoint on the map", async () => {
    await startRiding(600);
    await pressButton("Show map");
    expect(getMapProps("Route map").markers?.filter(({ isSelected }) => isSelected)).toMatchObject([{ text: "3" }]);
  });

  it("ignores touches while locked", async () => {
    await startRiding(300);
    await pressButton("Lock touch");
    await holdButton(/^Waypoint 3,/);
    await pressButton("Show map");
    await pressButton("Hold to unlock");
    expect(getCurrentTile(2)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Route map")).toBeNull();
    expect(screen.queryByLabelText("Reset trip")).toBeNull();
  });

  it("unlocks on a long press", async () => {
    await startRiding(300);
    await pressButton("Lock touch");
    await holdButton("Hold to unlock");
    expect(screen.getByRole("button", { name: "Close" })).toBeEnabled();
  });
});

describe("on a short screen", () => {
  const regularWindow = Dimensions.get("window");
  beforeEach(() => Dimensions.set({ window: { ...regularWindow, width: 360, height: 640, fontScale: 1.3 } }));
  afterEach(() => act(() => Dimensions.set({ window: regularWindow })));

  it("gives the map the trip controls' space", async () => {
    await startRiding(300);
    await pressButton("Show map");
    expect(screen.queryByLabelText("Reset trip")).toBeNull();
  });

  it("can be unlocked while the map is shown", async () => {
    await startRiding(300);
    await pressButton("Show map");
    await pressButton("Lock touch");
    await holdButton("Hold to unlock");
    expect(screen.getByRole("button", { name: "Close" })).toBeEnabled();
  });
});

describe("leaving", () => {
  it("keeps the screen on only while it is open", async () => {
    const { services } = await openNavigator();
    expect([...services.keepAwake.activeTags]).toEqual(["navigator"]);
    await pressButton("Close");
    await waitFor(() => expect(services.keepAwake.activeTags.size).toBe(0));
  });

  it("returns to the same waypoint and trip offset after a kill", async () => {
    const phone = await startRiding(600);
    await pressButton("Add 0.1 km to trip");
    await screen.unmount();
    await phone.launchApp();
    expect(getCurrentTile(3)).toBeOnTheScreen();
    expect(screen.getByLabelText("Trip km 0.70")).toBeOnTheScreen();
  });

  it("keeps the progress, closed, after Continue later", async () => {
    const phone = await startRiding(600);
    await pressButton("Close");
    await pressButton(/Continue later/);
    expect(await phone.getSavedProgress()).toMatchObject({ currentWaypointIndex: 2 });
    expect(await phone.repository.findOpenRoadbookId()).toBeNull();
  });

  it("deletes the progress after End navigation", async () => {
    const phone = await startRiding(600);
    await pressButton("Close");
    await pressButton(/End navigation/);
    expect(await phone.getSavedProgress()).toBeNull();
  });

  it("continues when the roadbook is deleted during the run", async () => {
    const phone = await startRiding(100);
    await phone.account.roadbooks.deleteRoadbook(ROADBOOK_ID);
    await phone.ridePath([0, 100], [0, 600]);
    expect(getCurrentTile(3)).toBeOnTheScreen();
  });

  it("reports a failed save and continues", async () => {
    const phone = await startRiding(100);
    jest.spyOn(phone.account.database, "runStatement").mockRejectedValue(new Error("database or disk is full"));
    await phone.ridePath([0, 100], [0, 600]);
    expect(await screen.findByText(/Couldn't save your place/)).toBeOnTheScreen();
    expect(getCurrentTile(3)).toBeOnTheScreen();
  });
});

describeOnAndroid("the back button", () => {
  it("asks before leaving a roadbook under way", async () => {
    await startRiding(300);
    await pressHardwareBack();
    expect(screen.getByText("Leave the Navigator?")).toBeOnTheScreen();
  });

  it.each([
    ["before the start", -400],
    ["under way", 300],
  ])("does nothing under the touch lock, %s", async (_phase, northM) => {
    const phone = await openNavigator();
    await phone.ridePath([0, Math.min(0, northM)], [0, northM]);
    await pressButton("Lock touch");
    await pressHardwareBack();
    expect(screen.queryByText("Leave the Navigator?")).toBeNull();
    expect(screen.getByRole("button", { name: "Hold to unlock" })).toBeOnTheScreen();
  });

  it("works again once the touch lock is released", async () => {
    await startRiding(300);
    await pressButton("Lock touch");
    await pressHardwareBack();
    await holdButton("Hold to unlock");
    await pressHardwareBack();
    expect(screen.getByText("Leave the Navigator?")).toBeOnTheScreen();
  });
});
