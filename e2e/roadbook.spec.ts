import { createTrackPoints, type StraightRoad } from "../test/roadbookTracks";
import { expect, test } from "./support/fixtures";
import { chooseRideOption, openRide } from "./support/history";
import { getCurrentTile, LONGEST_HAZARD_TEXT, openNavigator } from "./support/navigator";
import { addNote, addPhoto, rideAlong, saveRide, startRide } from "./support/ride";
import {
  acceptAllSuggestions,
  dragRow,
  enterConditions,
  getCenter,
  getWaypointRow,
  openEditorOnRide,
  openRoadbookList,
  pressHeaderBack,
  saveRoadbook,
  tapBetweenMarkers,
  uploadRide,
} from "./support/roadbook";

const TITLE = "Creek road";

test("acceptance 5: a roadbook with 3 waypoints shows its distances, and the Navigator its hazard and surface", async ({
  account,
  openPhone,
}) => {
  const points = createTrackPoints([90, 3000]);
  await uploadRide(account, TITLE, points);
  const phone = await openPhone({ account });
  await openEditorOnRide(phone, TITLE);

  await tapBetweenMarkers(phone, 1, 2, 1 / 3);
  await enterConditions(phone, 2, "Washout", "Gravel");
  await phone.pressButton("Done");
  await saveRoadbook(phone);

  // One point of the map is 9 m, so the tap lands within 20 m of 1 km.
  await expect(getWaypointRow(phone, 2)).toHaveAccessibleName(/total (0\.9[89]|1\.0[0-2]) km, leg \1 km/);
  await expect(getWaypointRow(phone, 3)).toHaveAccessibleName(/total 3\.00 km, leg (1\.9[89]|2\.0[0-2]) km/);

  await phone.pressButton("Navigate");
  await expect(getCurrentTile(phone, 1)).toBeVisible();
  await rideAlong(phone, points.slice(0, 50));
  await expect(getCurrentTile(phone, 2)).toContainText(/!! Washout/i);
  await expect(getCurrentTile(phone, 2)).toContainText(/Gravel/i);
});

test("a roadbook built offline outlives its ride and is navigated to its end on a second phone", async ({
  account,
  phone,
  openPhone,
}) => {
  const route = createTrackPoints([0, 900], [90, 900], [0, 600]);
  await phone.setDeviceState({ isOnline: false });
  await startRide(phone, route);
  await rideAlong(phone, route.slice(0, 51));
  await addPhoto(phone);
  await rideAlong(phone, route.slice(50, 141));
  await addNote(phone, "Close the gate");
  await rideAlong(phone, route.slice(140));
  await saveRide(phone, TITLE);

  await phone.pressButton("Make a roadbook");
  await acceptAllSuggestions(phone);
  await saveRoadbook(phone);
  await expect(getWaypointRow(phone, 2)).toHaveAccessibleName(/total 0\.(4[89]|5[0-3]) km.*photo$/);
  await expect(getWaypointRow(phone, 3)).toHaveAccessibleName(/^Waypoint 3, Right/);
  await expect(getWaypointRow(phone, 4)).toHaveAccessibleName(/total 1\.(3[7-9]|4[0-4]) km.*Close the gate$/);

  await phone.launchApp();
  await phone.setDeviceState({ isOnline: true });
  await openRoadbookList(phone);
  await expect(phone.page.getByRole("button", { name: /Draft, 6 waypoints, .*, Synced$/ })).toBeVisible();
  await phone.page.getByRole("tab", { name: "Rides" }).click();
  await openRide(phone, TITLE);
  await chooseRideOption(phone, "Delete ride");
  await phone.pressButton("Delete ride");

  const secondPhone = await openPhone({ account });
  await expect(async () => {
    await secondPhone.launchApp();
    await openRoadbookList(secondPhone);
    await secondPhone.expectText("Draft · 6 waypoints");
    await secondPhone.page.getByRole("tab", { name: "Rides" }).click();
    await expect(secondPhone.page.getByText("No rides yet")).toBeVisible({ timeout: 5000 });
  }).toPass();

  await openNavigator(secondPhone, TITLE);
  await expect(getCurrentTile(secondPhone, 1)).toBeVisible();
  await rideAlong(secondPhone, route.slice(0, 21));
  await expect(secondPhone.page.getByRole("img", { name: "Photo of waypoint 2", exact: true })).toBeVisible();
  await rideAlong(secondPhone, route.slice(20, 111));
  await expect(getCurrentTile(secondPhone, 4)).toContainText("Close the gate");
  await rideAlong(secondPhone, route.slice(110));
  await secondPhone.expectText(/Finish reached/i);
});

test.describe("editing 40 waypoints", () => {
  const roads = Array.from({ length: 39 }, (_, index): StraightRoad => [index % 2 ? 90 : 0, 500]);
  const editorTest = test.extend({
    async phone({ account, openPhone }, use) {
      await uploadRide(account, TITLE, createTrackPoints(...roads));
      const phone = await openPhone({ account });
      await openEditorOnRide(phone, TITLE);
      await acceptAllSuggestions(phone);
      await use(phone);
    },
  });

  editorTest("dragging a row by its handle reorders it", async ({ phone }) => {
    await dragRow(phone, 2, (await getCenter(getWaypointRow(phone, 3))).y);
    await phone.page.mouse.up();
    await expect(getWaypointRow(phone, 3)).toHaveAccessibleName(/total 1\.50 km, leg 0\.50 km.*doubles back/);
  });

  editorTest("dragging a row past one with a long hazard moves it by one position", async ({ phone }) => {
    await getWaypointRow(phone, 2).click();
    await enterConditions(phone, 3, LONGEST_HAZARD_TEXT, "Water crossing");
    await phone.pressButton("Done");
    await expect(getWaypointRow(phone, 2)).toContainText(LONGEST_HAZARD_TEXT);
    await dragRow(phone, 1, (await getCenter(getWaypointRow(phone, 2))).y);
    await phone.page.mouse.up();
    await expect(getWaypointRow(phone, 1)).toContainText(LONGEST_HAZARD_TEXT);
    await expect(getWaypointRow(phone, 2)).toHaveAccessibleName(/Start$/);
  });

  editorTest("holding a dragged row at the list's edge scrolls it to the end", async ({ phone }) => {
    await dragRow(phone, 2, (await getCenter(phone.page.getByRole("button", { name: "Navigate" }))).y);
    await expect(getWaypointRow(phone, 40)).toBeInViewport();
    await phone.page.mouse.up();
    await expect(getWaypointRow(phone, 40)).toHaveAccessibleName(/leg 19\.00 km.*doubles back/);
  });

  editorTest("a press that slips a few points on a header button is not a drag", async ({ phone }) => {
    const { x, y } = await getCenter(phone.page.getByRole("button", { name: "More actions" }));
    await phone.page.mouse.move(x, y);
    await phone.page.mouse.down();
    await phone.page.mouse.move(x, y + 6, { steps: 3 });
    await phone.page.mouse.up();
    await phone.expectText("Sort by distance");
  });

  editorTest("pressing a marker scrolls its row into view", async ({ phone }) => {
    await phone.page.getByRole("button", { name: "Marker 40", exact: true }).dispatchEvent("click");
    await expect(getWaypointRow(phone, 40)).toBeInViewport();
  });

  editorTest("the unsaved draft survives a kill", async ({ phone }) => {
    await phone.expectText("40 waypoints");
    await pressHeaderBack(phone);
    await phone.pressButton("Keep editing");
    await phone.launchApp();
    await openRoadbookList(phone);
    await phone.pressButton("Continue");
    await phone.expectText("40 waypoints");
  });

  editorTest("leaving asks first, and Discard changes drops the draft", async ({ phone }) => {
    await pressHeaderBack(phone);
    await phone.pressButton("Discard changes");
    await phone.pressButton("Make a roadbook");
    await phone.expectText(/^2 waypoints/);
  });

  editorTest("Save and leave stores the roadbook", async ({ phone }) => {
    await pressHeaderBack(phone);
    await phone.pressButton("Save and leave");
    await phone.pressButton("Back");
    await openRoadbookList(phone);
    await phone.expectText("Draft · 40 waypoints");
  });
});
