import path from "node:path";

import { INSTRUCTIONS } from "@gravelnote/domain/roadbook";

import { SAMPLE_ROUTE_OPTIONS } from "../dev/sample-rides/sampleRouteOptions";
import { seedRide } from "../dev/seed/seedRide";
import { createTrackPoints, removePointsBetween } from "../test/roadbookTracks";
import { captureScreen } from "./support/captureScreen";
import { injectDatabaseFault } from "./support/databaseFaults";
import { expect, test } from "./support/fixtures";
import { buildSampleRoadbook, LONGEST_HAZARD_TEXT, uploadRoadbook } from "./support/navigator";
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

const LONG_TITLE = "Wonnangatta Station and the Zeka Spur track, returning over Howitt High Plains 🏍";

test("editor, waypoint sheet and suggestions", async ({ account, openPhone }) => {
  await seedRide(account.session, {
    title: "Ridge Run",
    startedAt: Date.now() - 86_400_000,
    route: SAMPLE_ROUTE_OPTIONS["Ridge Run"],
    media: [
      { kind: "photo", text: "Keep right of the big gum" },
      { kind: "note", text: "Gate is shut but not locked" },
      { kind: "photo", text: null },
    ],
  });
  const phone = await openPhone({ account });
  const { page } = phone;
  await openEditorOnRide(phone, "Ridge Run");
  await captureScreen(page, "roadbook-editor-new");

  await getWaypointRow(phone, 2).click();
  await page.getByRole("radio", { name: "Fork right" }).click();
  await enterConditions(phone, 2, "Washout", "Dirt");
  await page.getByRole("radio", { name: "Fork right" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "roadbook-waypoint");
  await page.getByRole("checkbox", { name: "Other roads" }).click();
  await page.getByRole("checkbox", { name: "Road ahead left" }).click();
  await captureScreen(page, "roadbook-waypoint-other-roads");
  await page.getByRole("checkbox", { name: "Other roads" }).click();
  await phone.setDeviceState({ isCameraAllowed: false });
  await phone.pressButton("Take a photo");
  await phone.expectText("Camera access is off");
  await page.getByRole("button", { name: "Move up" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "roadbook-waypoint-position-camera-denied");
  await phone.pressButton("Done");
  await captureScreen(page, "roadbook-editor");

  await phone.pressButton("Review");
  await page
    .getByRole("button", { name: /^Show .* km$/ })
    .nth(1)
    .click();
  await captureScreen(page, "roadbook-suggestions");
  await phone.pressButton("Accept all");
  await saveRoadbook(phone);
  await captureScreen(page, "roadbook-editor-saved");

  await dragRow(phone, 2, (await getCenter(getWaypointRow(phone, 3))).y + 20);
  await page.screenshot({ path: path.join(__dirname, "screenshots/light/roadbook-editor-dragging.png") });
  await page.mouse.up();
  await phone.pressButton("Add waypoint");
  await captureScreen(page, "roadbook-editor-add");
  await phone.pressButton("Enter a distance");
  await page.getByRole("textbox", { name: "Kilometres along the track" }).fill("900");
  await page.keyboard.press("Enter");
  await captureScreen(page, "roadbook-editor-distance-error");
  await phone.pressButton("Close");
  await pressHeaderBack(phone);
  await captureScreen(page, "roadbook-editor-leave");
});

test("passes, gaps and too few waypoints", async ({ account, openPhone }) => {
  await uploadRide(account, LONG_TITLE, removePointsBetween(createTrackPoints([90, 4000], [270, 1800]), 800, 1400));
  const phone = await openPhone({ account });
  const { page } = phone;
  await openEditorOnRide(phone, LONG_TITLE);
  await tapBetweenMarkers(phone, 1, 2, 1.4);
  await captureScreen(page, "roadbook-editor-which-pass");
  await phone.pressButton(/^Pass 2/);
  await enterConditions(phone, 3, LONGEST_HAZARD_TEXT, "Water crossing");
  await page.getByRole("textbox", { name: "Note" }).fill("Walk it first. ".repeat(20));
  await phone.pressButton("Move down");
  await phone.pressButton("Done");
  await captureScreen(page, "roadbook-editor-doubles-back");

  for (const waypointNumber of [3, 2]) {
    await getWaypointRow(phone, waypointNumber).click();
    await phone.pressButton("Delete waypoint");
  }
  await captureScreen(page, "roadbook-editor-one-waypoint");
});

test("rows with the longest hazard", async ({ account, openPhone }) => {
  const details = {
    hazardLevel: 3,
    hazardText: LONGEST_HAZARD_TEXT,
    surface: "water_crossing",
    note: "Walk it first",
  } as const;
  await uploadRoadbook(account, buildSampleRoadbook("Zeka Spur", 18_000, { 0: details, 2: details }));
  const phone = await openPhone({ account });
  await openRoadbookList(phone);
  await phone.pressButton(/^Zeka Spur, /);
  await expect(getWaypointRow(phone, 1)).toContainText(LONGEST_HAZARD_TEXT);
  await captureScreen(phone.page, "roadbook-editor-long-hazard");
});

const UNOPENED_STATES = [
  { fault: "stall", name: "loading", editorText: "Reading the route", navigatorText: "Opening the roadbook" },
  { fault: "fail", name: "error", editorText: "Couldn't open", navigatorText: "Couldn't open" },
  { fault: "empty", name: "missing", editorText: "was deleted", navigatorText: "was deleted" },
] as const;

for (const { fault, name, editorText, navigatorText } of UNOPENED_STATES) {
  test(`editor and Navigator: ${name}`, async ({ account, openPhone }) => {
    await uploadRoadbook(account, buildSampleRoadbook("Valley Cruise", 3000));
    const phone = await openPhone({ account });
    const screens = [
      { prefix: "roadbook-editor", buttonName: /^Valley Cruise, /, expectedText: editorText },
      { prefix: "navigator", buttonName: "Navigate Valley Cruise", expectedText: navigatorText },
    ];
    for (const { prefix, buttonName, expectedText } of screens) {
      await phone.launchApp();
      await openRoadbookList(phone);
      await phone.expectText("Valley Cruise");
      await injectDatabaseFault(phone.page, "SELECT data FROM roadbooks WHERE id = ?", fault);
      await phone.pressButton(buttonName);
      await phone.expectText(expectedText);
      await captureScreen(phone.page, `${prefix}-${name}`);
    }
  });
}

test("roadbook list", async ({ account, phone }) => {
  const { page } = phone;
  await openRoadbookList(phone);
  await phone.expectText("No roadbooks yet");
  await captureScreen(page, "roadbook-list-empty");

  await uploadRoadbook(account, buildSampleRoadbook(LONG_TITLE, 90_000));
  await uploadRoadbook(account, buildSampleRoadbook("Valley Cruise", 18_000));
  await uploadRide(account, "Creek road", createTrackPoints([0, 900], [90, 900]));
  await phone.launchApp();
  await openEditorOnRide(phone, "Creek road");
  await acceptAllSuggestions(phone);
  await pressHeaderBack(phone);
  await phone.expectText("Save your changes?");
  await phone.launchApp();
  await openRoadbookList(phone);
  await phone.expectText("Not saved yet");
  await captureScreen(page, "roadbook-list");
  await phone.pressButton("More actions for Valley Cruise");
  await captureScreen(page, "roadbook-list-menu");
  await phone.pressButton("Delete roadbook");
  await captureScreen(page, "roadbook-list-delete");
});

test("a sheet of tulips from a noisy track", async ({ account, openPhone }) => {
  // The first rows show every instruction with other roads; the rest follow the track.
  const overrides = INSTRUCTIONS.map((instruction, index) => [
    index + 1,
    { instruction, otherRoadAnglesDeg: [instruction === "straight" ? 90 : 0] },
  ]);
  await uploadRoadbook(account, buildSampleRoadbook("Tulips", 120_000, Object.fromEntries(overrides)));
  const phone = await openPhone({ account });
  const { page } = phone;
  await page.setViewportSize({ width: 390, height: 9000 });
  await openRoadbookList(phone);
  await phone.pressButton(/^Tulips, /);
  await expect(getWaypointRow(phone, 20)).toBeVisible();

  const tulips = await page.locator('svg[viewBox="0 0 100 100"]').evaluateAll((all) => all.map((svg) => svg.outerHTML));
  await page.setViewportSize({ width: 640, height: 400 });
  await page.setContent(`<body style="display: flex; flex-wrap: wrap; gap: 10px">${tulips.join("")}</body>`);
  await page.screenshot({ path: path.join(__dirname, "screenshots/light/roadbook-tulips.png"), fullPage: true });
});
