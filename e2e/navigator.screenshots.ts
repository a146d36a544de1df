import { randomUUID } from "node:crypto";

import { captureScreen } from "./support/captureScreen";
import { injectDatabaseFault } from "./support/databaseFaults";
import { expect, test } from "./support/fixtures";
import {
  buildSampleRoadbook,
  createRider,
  getCurrentTile,
  holdButton,
  LONGEST_HAZARD_TEXT,
  openNavigator,
  uploadRoadbook,
} from "./support/navigator";

test("navigator", async ({ account, openPhone }) => {
  const roadbook = buildSampleRoadbook("Pine Ridge loop", 24_000, {
    10: {
      otherRoadAnglesDeg: [0],
      hazardLevel: 2,
      hazardText: "Washout",
      surface: "dirt",
      note: "Keep right of the big gum",
      photoId: randomUUID(),
    },
    11: { hazardLevel: 1, hazardText: "Deep", surface: "water_crossing" },
    12: { surface: "rock", otherRoadAnglesDeg: [0, 90, 270] },
  });
  await uploadRoadbook(account, roadbook);
  const phone = await openPhone({ account });
  const { page } = phone;
  const rider = createRider(phone, roadbook);
  const approachM = rider.getWaypointM(11) - 120;

  await openNavigator(phone, roadbook.title);
  await phone.expectText("Finding GPS");
  await captureScreen(page, "navigator-finding-gps");

  await phone.setPosition(rider.getSidePosition(0, -1200));
  await phone.expectText("Ride to the start");
  await captureScreen(page, "navigator-before-start");

  await rider.rideRoute(0, approachM);
  await expect(getCurrentTile(phone, 11)).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByLabel("Photo of waypoint 11", { exact: true })).toBeVisible();
  await captureScreen(page, "navigator-riding");

  await getCurrentTile(phone, 11).click();
  await captureScreen(page, "navigator-waypoint");
  await phone.pressButton("Back to roadbook");

  await phone.pressButton("Lock touch");
  await captureScreen(page, "navigator-locked");
  await holdButton(phone, "Hold to unlock");

  await rider.leaveRoute(approachM, 420);
  await phone.expectText("Off route");
  await captureScreen(page, "navigator-off-route");

  await phone.pressButton("Show map");
  await captureScreen(page, "navigator-map-off-route");
  await phone.setDeviceState({ isOnline: false, hasMapTiles: false });
  await rider.rideRoute(approachM - 150, approachM + 30);
  await captureScreen(page, "navigator-map-no-tiles");
  await phone.pressButton("Show roadbook");

  await phone.setPosition(null);
  await phone.expectText("No GPS");
  await captureScreen(page, "navigator-no-gps");

  await phone.pressButton("Close");
  await captureScreen(page, "navigator-leave");
  await page.getByRole("dialog").getByRole("button", { name: "Close", exact: true }).last().click();

  await rider.rideRoute(approachM + 30, rider.lengthM);
  await phone.expectText("Finish reached");
  await expect(getCurrentTile(phone, roadbook.waypoints.length)).toBeInViewport({ ratio: 0.99 });
  await captureScreen(page, "navigator-finished");

  await injectDatabaseFault(page, "is_open = 1", "fail");
  await phone.pressButton("Start again");
  await phone.expectText("Couldn't save your place");
  await captureScreen(page, "navigator-save-error");
});

test("navigator with long content and no permission", async ({ account, openPhone }) => {
  const longDetails = {
    hazardLevel: 3,
    hazardText: LONGEST_HAZARD_TEXT,
    surface: "water_crossing",
    note: "Past the second cattle grid the track splits three ways. Take the middle one, close the gate behind you, and watch for logging trucks on weekdays.",
  } as const;
  const indexes = Array.from({ length: 1000 }, (_, index) => index);
  const title = "Wonnangatta, Billy Goat Bluff and the Crooked River in one very long day";
  const roadbook = buildSampleRoadbook(
    title,
    130_000,
    Object.fromEntries(indexes.map((index) => [index, longDetails])),
  );
  await uploadRoadbook(account, roadbook);
  const phone = await openPhone({ account });

  await openNavigator(phone, title);
  await expect(getCurrentTile(phone, 1)).toBeVisible();
  await createRider(phone, roadbook).rideRoute(120_000, 120_500);
  await expect(phone.page.getByRole("button", { name: /^Current: .*, 12\d\.\d\d km/ })).toBeInViewport({ ratio: 0.9 });
  await captureScreen(phone.page, "navigator-long-content");
  await phone.pressButton("Show map");
  await captureScreen(phone.page, "navigator-long-content-map");
  await phone.pressButton("Show roadbook");

  await phone.setDeviceState({ foreground: "denied" });
  await phone.expectText("Until it's on");
  await captureScreen(phone.page, "navigator-no-permission");
});
