import { MAX_HAZARD_TEXT_LENGTH } from "@gravelnote/domain/limits";
import { screen, userEvent } from "@testing-library/react-native";

import { fillField, pressButton, selectTab } from "../../../../../../test/mobile/renderApp";
import { listRowLabels, listRowTotals, openEditorOnRide, tapTrack } from "../../../../../../test/mobile/roadbookEditor";

/** Opens the sheet of a new waypoint 2, at 400 m. */
async function openWaypointSheet() {
  const phone = await openEditorOnRide();
  await tapTrack(400);

  async function saveAndGetWaypoint() {
    await pressButton("Done");
    await pressButton("Save");
    await screen.findByText("Draft");
    const [summary] = await phone.account.roadbooks.listRoadbooks();
    return (await phone.account.roadbooks.getRoadbook(summary?.id ?? ""))?.waypoints[1];
  }

  return { ...phone, saveAndGetWaypoint };
}

function chooseOption(role: "radio" | "checkbox", name: string): Promise<void> {
  return userEvent.press(screen.getByRole(role, { name }));
}

it("saves the instruction, hazard, surface and note", async () => {
  const { saveAndGetWaypoint } = await openWaypointSheet();
  await chooseOption("radio", "Fork right");
  await selectTab("Hazard level 2");
  await fillField("Hazard text", "Washout ");
  await chooseOption("radio", "Water crossing");
  await fillField("Note", "Keep right of the big gum");
  expect(await saveAndGetWaypoint()).toMatchObject({
    instruction: "fork_right",
    hazardLevel: 2,
    hazardText: "Washout",
    surface: "water_crossing",
    note: "Keep right of the big gum",
  });
});

it("toggles other roads", async () => {
  const { saveAndGetWaypoint } = await openWaypointSheet();
  await chooseOption("checkbox", "Other roads");
  for (const name of ["Road to the left", "Road ahead right", "Road behind", "Road behind"]) {
    await chooseOption("checkbox", name);
  }
  expect((await saveAndGetWaypoint())?.otherRoadAnglesDeg).toEqual([45, 270]);
});

it("stores no hazard text once the hazard is removed", async () => {
  const { saveAndGetWaypoint } = await openWaypointSheet();
  await selectTab("Hazard level 1");
  await fillField("Hazard text", "Ruts");
  await selectTab("No hazard");
  expect(await saveAndGetWaypoint()).toMatchObject({ hazardLevel: 0, hazardText: null });
});

it("stays open with an error while the hazard text is over its limit", async () => {
  await openWaypointSheet();
  await selectTab("Hazard level 1");
  await fillField("Hazard text", "x".repeat(MAX_HAZARD_TEXT_LENGTH + 1));
  await pressButton("Done");
  expect(await screen.findByText("Use 120 characters or fewer")).toBeOnTheScreen();
});

it("moves the waypoint in 10 m steps", async () => {
  await openWaypointSheet();
  for (const name of ["Forward 10 m", "Forward 10 m", "Back 10 m", "Done"]) await pressButton(name);
  expect(listRowTotals()).toEqual(["0.00", "0.41", "3.00"]);
});

it.each(["Take a photo", "Choose a photo"])("saves a photo from %s as the roadbook's own", async (buttonName) => {
  const { account, saveAndGetWaypoint } = await openWaypointSheet();
  await pressButton(buttonName);
  await screen.findByRole("img", { name: "Waypoint photo" });
  const photo = await account.media.getMedia((await saveAndGetWaypoint())?.photoId ?? "");
  expect(photo).toMatchObject({ rideId: null, roadbookId: expect.any(String), photoUri: expect.any(String) });
});

it("offers only the note when camera permission is denied", async () => {
  const { services } = await openWaypointSheet();
  services.camera.takePhoto = async () => ({ status: "denied" });
  await pressButton("Take a photo");
  expect(await screen.findByText("Camera access is off. You can still write a note.")).toBeOnTheScreen();
  await fillField("Note", "Grid");
  await pressButton("Done");
  expect(listRowLabels()[1]).toMatch(/heading 000°, Grid$/);
});
