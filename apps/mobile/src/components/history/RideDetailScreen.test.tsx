import { act, screen, waitFor } from "@testing-library/react-native";

import { saveTestRide, type TestRideOptions } from "../../../../../test/memory/testRides";
import { getMapProps } from "../../../../../test/mobile/FakeMap";
import {
  createSignedInPhone,
  fillField,
  pressButton,
  pressLastButton,
  renderApp,
  selectTab,
} from "../../../../../test/mobile/renderApp";
import { createStraightFixes } from "../../../../../test/trackFixtures";

/** `setupSql` runs after the ride is saved and before the app opens. */
async function openRide(options: TestRideOptions = {}, setupSql?: string) {
  const phone = await createSignedInPhone();
  phone.services.network.setOnline(false);
  const { id } = await saveTestRide(phone, options);
  if (setupSql) await phone.account.database.runStatement(setupSql);
  await renderApp(phone.services);
  await selectTab("History");
  await pressButton(/^Pine Ridge loop/);
  await screen.findByLabelText("Map of the ride");
  return { ...phone, rideId: id };
}

function buildPoints(altM: number | null) {
  return createStraightFixes({ durationS: 100 }).map((fix, index) => ({ ...fix, altM, isSegmentStart: index === 0 }));
}

async function chooseRideOption(label: string) {
  await pressButton("Ride options");
  await pressButton(label);
}

describe("figures", () => {
  it("shows the ride's distance", async () => {
    await openRide({ points: buildPoints(600) });

    expect(screen.getByLabelText("Distance 1.2 km")).toBeOnTheScreen();
  });

  it("draws the elevation profile", async () => {
    await openRide({ points: buildPoints(600) });

    expect(await screen.findByRole("img", { name: "Elevation profile, from 600 m to 600 m" })).toBeOnTheScreen();
  });

  it("hides climb and the profile for a ride without altitude", async () => {
    await openRide({ points: buildPoints(null) });
    await waitFor(() => expect(screen.getByRole("button", { name: "Make a roadbook" })).toBeEnabled());

    expect(screen.queryByLabelText(/^(Climb|Elevation profile)/)).toBeNull();
  });
});

describe("photos and notes", () => {
  it("marks each at its position on the map", async () => {
    await openRide({ notes: ["Gate"], photoCount: 1 });

    const position = { lat: -36.9995, lon: 145 };
    expect(getMapProps("Map of the ride").markers).toMatchObject([
      { kind: "note", ...position },
      { kind: "photo", ...position },
      { kind: "start" },
      { kind: "finish" },
    ]);
  });

  it("saves text typed into a note opened from its marker", async () => {
    await openRide({ notes: ["Gate"] });

    await pressButton("Note at km 0.0");
    await fillField("Note", "Gate is shut");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Edit note, km 0.0: Gate is shut" })).toBeOnTheScreen();
  });

  it("asks before discarding typed text", async () => {
    await openRide({ notes: ["Gate"] });
    await pressButton("Note at km 0.0");
    await fillField("Note", "Gate is shut");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Gate is shut");
  });

  it("deletes a note after confirmation", async () => {
    await openRide({ notes: ["Gate"] });

    await pressButton("Note at km 0.0");
    await pressButton("Delete note");
    await pressButton("Delete");

    expect(await screen.findByText(/^None on this ride/)).toBeOnTheScreen();
  });

  it("steps through the photos in the viewer", async () => {
    await openRide({ photoCount: 2 });
    await pressLastButton("View photo, km 0.0");

    await pressButton("Previous photo");

    expect(screen.getByRole("img", { name: "Photo 1 of 2" })).toBeOnTheScreen();
  });

  it("labels a photo whose file is not on this phone", async () => {
    await openRide({ photoCount: 1 }, "DELETE FROM photo_files");

    expect(screen.getByText("Not downloaded yet")).toBeOnTheScreen();
  });
});

describe("a track that is not on this phone", () => {
  it("draws the preview line and explains why", async () => {
    await openRide({}, "DELETE FROM track_chunks");

    expect(await screen.findByText("The full track downloads when you're back in range.")).toBeOnTheScreen();
    expect(getMapProps("Map of the ride").lines?.[0]?.segments).toHaveLength(1);
  });

  it("disables Make a roadbook", async () => {
    await openRide({}, "DELETE FROM track_chunks");
    await screen.findByText("Only the outline is here so far");

    expect(screen.getByRole("button", { name: "Make a roadbook" })).toBeDisabled();
  });
});

describe("rename", () => {
  it("shows the new title in History", async () => {
    await openRide();

    await chooseRideOption("Rename");
    await fillField("Title", "  峠 🏍️ ");
    await pressButton("Save");
    await pressButton("Back");

    expect(await screen.findByRole("button", { name: /^峠 🏍️,/ })).toBeOnTheScreen();
  });

  it("refuses a title over 120 characters", async () => {
    await openRide();

    await chooseRideOption("Rename");
    await fillField("Title", "a".repeat(121));
    await pressButton("Save");

    expect(await screen.findByText("Use 120 characters or fewer")).toBeOnTheScreen();
  });

  it("keeps the typed title when the write fails", async () => {
    const { account } = await openRide();
    await chooseRideOption("Rename");
    await fillField("Title", "Old coach road");
    jest.spyOn(account.database, "runTransaction").mockRejectedValue(new Error("database or disk is full"));

    await pressButton("Save");

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Old coach road");
  });
});

describe("delete", () => {
  it("returns to History without the ride", async () => {
    await openRide();

    await chooseRideOption("Delete ride");
    await pressButton("Delete ride");

    expect(await screen.findByText("No rides yet")).toBeOnTheScreen();
  });

  it("keeps the ride on Cancel", async () => {
    const { account, rideId } = await openRide();

    await chooseRideOption("Delete ride");
    await pressButton("Cancel");

    expect(await act(() => account.rides.getRide(rideId))).not.toBeNull();
  });

  it("says that an event ride's completion still counts", async () => {
    await openRide({}, "UPDATE rides SET data = json_set(data, '$.eventTrackId', id)");

    await chooseRideOption("Delete ride");

    expect(screen.getByText(/completed tracks still count/)).toBeOnTheScreen();
  });

  it("warns that an unsaved roadbook is deleted with the ride", async () => {
    const { account, rideId } = await openRide();
    const draft = { title: "Creek road", waypoints: [], dismissedSuggestionDistancesM: [] };
    await act(() => account.roadbookDrafts.storeDraft(rideId, { draft, sourceOffsetM: 0 }));

    await chooseRideOption("Delete ride");

    expect(await screen.findByText(/isn't saved yet/)).toBeOnTheScreen();
  });

  it("says so when the open ride is deleted elsewhere", async () => {
    const { account, rideId } = await openRide();

    await act(() => account.rides.deleteRide(rideId));

    expect(await screen.findByText("This ride was deleted")).toBeOnTheScreen();
  });
});
