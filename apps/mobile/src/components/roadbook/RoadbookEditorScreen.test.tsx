import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getMapProps } from "../../../../../test/mobile/FakeMap";
import { describeOnAndroid, pressHardwareBack } from "../../../../../test/mobile/hardwareBack";
import { fillField, pressButton, renderApp, selectTab } from "../../../../../test/mobile/renderApp";
import {
  EDITOR_MAP,
  listRowLabels,
  listRowTotals,
  openEditorOnRide,
  tapTrack,
} from "../../../../../test/mobile/roadbookEditor";
import { createTrackPoints } from "../../../../../test/roadbookTracks";

async function addWaypointAt(northM: number): Promise<void> {
  await tapTrack(northM);
  await pressButton("Done");
}

describe("waypoints", () => {
  it("starts with a start, the ride's note and a finish", async () => {
    await openEditorOnRide({ notes: ["Gate is shut"] });
    expect(listRowLabels()).toEqual([
      "Waypoint 1, Straight, total 0.00 km, leg 0.00 km, heading 000°, Start",
      "Waypoint 2, Straight, total 1.50 km, leg 1.50 km, heading 090°, Gate is shut",
      "Waypoint 3, Stop, total 3.00 km, leg 1.50 km, heading 000°, Finish",
    ]);
  });

  it("adds a waypoint where the track is tapped, with the instruction prefilled", async () => {
    await openEditorOnRide();
    await addWaypointAt(1000);
    expect(listRowLabels()[1]).toBe("Waypoint 2, Right, total 1.00 km, leg 1.00 km, heading 090°");
  });

  it("says so when a tap misses the track", async () => {
    await openEditorOnRide();
    await pressButton("Add waypoint");
    await tapTrack(-500);
    expect(screen.getByText("Tap closer to the track.")).toBeOnTheScreen();
  });

  it("asks which pass on a road ridden twice", async () => {
    await openEditorOnRide({ points: createTrackPoints([0, 1000], [180, 1000]) });
    await tapTrack(400);
    await pressButton(/^Pass 2, heading south/);
    await pressButton("Done");
    expect(listRowTotals()).toEqual(["0.00", "1.60", "2.00"]);
  });

  it("adds a waypoint at a distance typed with a decimal comma", async () => {
    await openEditorOnRide();
    await pressButton("Add waypoint");
    await pressButton("Enter a distance");
    await fillField("Kilometres along the track", "2,25");
    await pressButton("Add waypoint");
    await pressButton("Done");
    expect(listRowTotals()).toEqual(["0.00", "2.25", "3.00"]);
  });

  it("marks a leg that doubles back after the accessible Move up", async () => {
    await openEditorOnRide({ notes: ["Gate"] });
    const finish = screen.getByRole("button", { name: /^Waypoint 3,/ });
    await fireEvent(finish, "accessibilityAction", { nativeEvent: { actionName: "moveUp" } });
    expect(listRowLabels()[2]).toMatch(/total 4.50 km, leg 1.50 km, .* doubles back, Gate$/);
  });

  it("restores ride order with Sort by distance", async () => {
    await openEditorOnRide({ notes: ["Gate"] });
    await pressButton(/^Waypoint 2,/);
    await pressButton("Move down");
    await pressButton("Done");
    await pressButton("Sort by distance");
    expect(listRowTotals()).toEqual(["0.00", "1.50", "3.00"]);
  });

  it("undoes a deletion", async () => {
    await openEditorOnRide({ notes: ["Gate"] });
    await pressButton(/^Waypoint 2,/);
    await pressButton("Delete waypoint");
    expect(listRowTotals()).toEqual(["0.00", "3.00"]);
    await pressButton("Undo");
    expect(listRowTotals()).toEqual(["0.00", "1.50", "3.00"]);
  });
});

describe("map and list", () => {
  it("selects the row of a pressed marker", async () => {
    await openEditorOnRide();
    await pressButton("Marker 2");
    expect(screen.getByRole("button", { name: /^Waypoint 2,/ })).toBeSelected();
  });

  it("centres a panned map on the opened waypoint", async () => {
    await openEditorOnRide();
    await act(() => getMapProps(EDITOR_MAP).onUserMove?.());
    await pressButton(/^Waypoint 2,/);
    await pressButton("Done");
    const { camera, markers } = getMapProps(EDITOR_MAP);
    const marker = markers?.find(({ isSelected }) => isSelected);
    expect(marker?.text).toBe("2");
    expect(camera).toMatchObject({ mode: "center", center: { lat: marker?.lat, lon: marker?.lon } });
  });
});

describe("suggestions", () => {
  it("accepts one and dismisses another", async () => {
    await openEditorOnRide();
    await pressButton("Review");
    await pressButton("Accept Right at 1.00 km");
    await pressButton("Dismiss Left at 2.00 km");
    expect(listRowTotals()).toEqual(["0.00", "1.00", "3.00"]);
    expect(screen.queryByRole("button", { name: "Review" })).toBeNull();
  });

  it("accepts all as one undo step", async () => {
    await openEditorOnRide();
    await pressButton("Review");
    await pressButton("Accept all");
    expect(listRowTotals()).toEqual(["0.00", "1.00", "2.00", "3.00"]);
    await pressButton("Undo");
    expect(screen.getByText("2 more turns found")).toBeOnTheScreen();
  });
});

describe("saving", () => {
  it("stores the roadbook as a draft", async () => {
    const { account } = await openEditorOnRide();
    await addWaypointAt(400);
    await pressButton("Save");
    expect(await screen.findByText("Draft")).toBeOnTheScreen();
    expect(await account.roadbooks.listRoadbooks()).toMatchObject([{ waypointCount: 3, hasUnsavedChanges: false }]);
  });

  it("updates the same roadbook on a second save", async () => {
    const { account } = await openEditorOnRide();
    await pressButton("Save");
    await screen.findByText("Draft");
    await addWaypointAt(400);
    await pressButton("Save");
    await screen.findByText("Draft");
    expect(await account.roadbooks.listRoadbooks()).toMatchObject([{ waypointCount: 3 }]);
  });

  it("needs two waypoints", async () => {
    await openEditorOnRide();
    await pressButton(/^Waypoint 2,/);
    await pressButton("Delete waypoint");
    expect(screen.getByText("A roadbook needs two waypoints")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("refuses waypoints that all share one position", async () => {
    await openEditorOnRide();
    await pressButton(/^Waypoint 2,/);
    await pressButton("Delete waypoint");
    await addWaypointAt(-10);
    expect(listRowTotals()).toEqual(["0.00", "0.00"]);
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("keeps the changes when saving fails", async () => {
    const { services } = await openEditorOnRide({ photoCount: 1 });
    services.files.copyFile = () => Promise.reject(new Error("ENOSPC"));
    await addWaypointAt(400);
    await pressButton("Save");
    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(listRowTotals()).toEqual(["0.00", "0.40", "1.50", "3.00"]);
  });

  it("restores the unsaved draft after a kill", async () => {
    const { services, account, ride } = await openEditorOnRide();
    await addWaypointAt(400);
    await waitFor(async () => expect(await account.roadbookDrafts.getDraft(ride.id)).not.toBeNull());
    await screen.unmount();

    await renderApp(services);
    await selectTab("History");
    await selectTab("Roadbooks");
    await pressButton("Continue");
    await waitFor(() => expect(listRowTotals()).toEqual(["0.00", "0.40", "3.00"]));
  });
});

describe("a hazard of 120 characters", () => {
  it("is shown in full in its row", async () => {
    const hazardText = "Soft edge. ".repeat(11).trim();
    await openEditorOnRide();
    await pressButton(/^Waypoint 2,/);
    await selectTab("Hazard level 2");
    await fillField("Hazard text", hazardText);
    await pressButton("Done");
    expect(await screen.findByText(`!! ${hazardText}`)).not.toHaveProp("numberOfLines");
  });
});

describeOnAndroid("the back button", () => {
  async function pressBackWithChanges() {
    const phone = await openEditorOnRide();
    await addWaypointAt(400);
    await pressHardwareBack();
    await screen.findByText("Save your changes?");
    return phone;
  }

  it("leaves at once without changes", async () => {
    await openEditorOnRide();
    await pressHardwareBack();
    expect(await screen.findByRole("button", { name: "Make a roadbook" })).toBeOnTheScreen();
  });

  it("keeps editing when it is pressed again at the question", async () => {
    await pressBackWithChanges();
    await pressHardwareBack();
    expect(screen.queryByText("Save your changes?")).toBeNull();
    expect(listRowTotals()).toEqual(["0.00", "0.40", "3.00"]);
  });

  it("saves and leaves after Save and leave", async () => {
    const { account } = await pressBackWithChanges();
    await pressButton("Save and leave");
    await waitFor(() => expect(listRowTotals()).toEqual([]));
    expect(await account.roadbooks.listRoadbooks()).toMatchObject([{ waypointCount: 3, hasUnsavedChanges: false }]);
  });

  it("drops the draft and leaves after Discard changes", async () => {
    const { account, ride } = await pressBackWithChanges();
    await pressButton("Discard changes");
    await waitFor(() => expect(listRowTotals()).toEqual([]));
    expect(await account.roadbookDrafts.getDraft(ride.id)).toBeNull();
  });

  it.each(["Add waypoint", "Review"])("returns to the waypoint list after %s", async (buttonName) => {
    await openEditorOnRide();
    await pressButton(buttonName);
    await pressHardwareBack();
    expect(listRowTotals()).toEqual(["0.00", "3.00"]);
  });
});
