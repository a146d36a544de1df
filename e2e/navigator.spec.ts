import { injectDatabaseFault } from "./support/databaseFaults";
import { test as base, expect } from "./support/fixtures";
import {
  buildSampleRoadbook,
  createRider,
  getCurrentTile,
  holdButton,
  openNavigator,
  uploadRoadbook,
} from "./support/navigator";
import { getCenter } from "./support/roadbook";

const roadbook = buildSampleRoadbook("Pine Ridge", 20_000);
const waypointCount = roadbook.waypoints.length;

const test = base.extend({
  async phone({ account, openPhone }, use) {
    await uploadRoadbook(account, roadbook);
    await use(await openPhone({ account }));
  },
});

test("navigates offline through a detour to the finish", async ({ phone }) => {
  const rider = createRider(phone, roadbook);
  await openNavigator(phone, "Pine Ridge");
  await phone.setDeviceState({ isOnline: false });
  await rider.rideRoute(0, rider.getWaypointM(3) + 30);
  await expect(getCurrentTile(phone, 4)).toBeInViewport({ ratio: 0.99 });

  await rider.leaveRoute(rider.getWaypointM(3) + 30, 1500);
  await phone.expectText("Off route");

  await rider.rideRoute(rider.getWaypointM(8), rider.getWaypointM(11) + 30);
  await expect(getCurrentTile(phone, 12)).toBeInViewport({ ratio: 0.99 });

  await rider.rideRoute(rider.getWaypointM(11) + 30, rider.lengthM);
  await phone.expectText("Finish reached");
  await expect(getCurrentTile(phone, waypointCount)).toBeInViewport({ ratio: 0.99 });
  await phone.pressButton("Done");
  await expect(phone.page.getByRole("button", { name: "Navigate Pine Ridge" })).toBeVisible();
});

test("returns to the same waypoint after a kill without a signal", async ({ phone }) => {
  const rider = createRider(phone, roadbook);
  await openNavigator(phone, "Pine Ridge");
  await rider.rideRoute(0, rider.getWaypointM(11) + 30);
  await expect(getCurrentTile(phone, 12)).toBeInViewport();
  await phone.setPosition(null);
  await phone.pressButton("Close");
  await phone.pressButton(/Continue later/);
  await phone.pressButton("Navigate Pine Ridge");
  await expect(getCurrentTile(phone, 12)).toBeInViewport({ ratio: 0.99 });

  await phone.launchApp();
  await expect(getCurrentTile(phone, 12)).toBeInViewport({ ratio: 0.99 });
});

test("a recording continues while the Navigator is open", async ({ phone }) => {
  const rider = createRider(phone, roadbook);
  await phone.pressButton("Start");
  await phone.expectText("Recording");
  await openNavigator(phone, "Pine Ridge");
  await expect(getCurrentTile(phone, 1)).toBeVisible();
  await rider.rideRoute(0, 2000);
  await expect(phone.page.getByLabel(/^Trip km 2\.0/)).toBeVisible();

  await phone.pressButton("Close");
  await phone.pressButton(/End navigation/);
  await phone.openTab("Ride");
  await expect(phone.page.getByLabel("Distance 2.0 km")).toBeVisible();
});

test("an error message leaves the header and the instruments uncovered", async ({ phone }) => {
  await openNavigator(phone, "Pine Ridge");
  await injectDatabaseFault(phone.page, "is_open = 1", "fail");
  await phone.pressButton("Add 0.1 km to trip");
  const message = await getCenter(phone.page.getByText("Couldn't save your place"));
  expect(message.y).toBeGreaterThan((await getCenter(getCurrentTile(phone, 1))).y);
});

test("the touch lock blocks the tiles until a long press releases it", async ({ phone }) => {
  await openNavigator(phone, "Pine Ridge");
  await phone.pressButton("Lock touch");
  await phone.page.getByRole("button", { name: /^Waypoint 2,/ }).click({ force: true, delay: 1500 });
  await expect(getCurrentTile(phone, 1)).toBeVisible();

  await holdButton(phone, "Hold to unlock");
  await holdButton(phone, /^Waypoint 2,/);
  await expect(getCurrentTile(phone, 2)).toBeVisible();
});
