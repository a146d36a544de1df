import { generateSampleRoute } from "../dev/sample-rides";
import { expect, type TestAccount, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { addNote, addPhoto, rideAlong, saveRide, startRide } from "./support/ride";

/** 1 km, with a position every 5 m. */
const route = generateSampleRoute({ seed: 21, lengthM: 1000 });
const FIRST_300_M = route.slice(0, 61);
const NEXT_400_M = route.slice(60, 141);
const LAST_300_M = route.slice(140);

async function recordRideOffline(phone: Phone): Promise<void> {
  await phone.setDeviceState({ isOnline: false });
  await startRide(phone, route);
  await rideAlong(phone, FIRST_300_M);
  await addPhoto(phone);
  await rideAlong(phone, NEXT_400_M);
  await addNote(phone, "Gate is shut but not locked");
  await rideAlong(phone, LAST_300_M);
  await saveRide(phone, "Creek road");
}

async function listServerRides({ session }: TestAccount) {
  const { records } = await session.pullPage();
  return records.flatMap((record) => (record.type === "ride" ? [record.data] : []));
}

function getDistanceFigure({ page }: Phone, kilometres: string) {
  return page.getByLabel(`Distance ${kilometres} km`).filter({ visible: true });
}

test("acceptance 2: a 1 km ride recorded offline is saved within 5% and waits to sync", async ({ phone, account }) => {
  await recordRideOffline(phone);

  // The screen rounds to 0.1 km, so "1.0" is the range from 950 to 1,050 m.
  await expect(getDistanceFigure(phone, "1.0")).toBeVisible();
  await phone.expectText("Waiting to sync");
  expect(await listServerRides(account)).toEqual([]);
});

test("acceptance 3: a pending ride syncs on reconnection and appears on a second phone", async ({
  phone,
  account,
  openPhone,
}) => {
  await recordRideOffline(phone);
  await phone.setDeviceState({ isOnline: true });
  await phone.expectText(/^Synced$/);

  const secondPhone = await openPhone({ account });
  await secondPhone.openTab("History");
  await secondPhone.pressButton(/^Creek road/);
  await expect(getDistanceFigure(secondPhone, "1.0")).toBeVisible();
  await secondPhone.expectText("Gate is shut but not locked");
  const photo = secondPhone.page.getByRole("button", { name: "View photo, km 0.3" }).locator("img");
  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
});

test("acceptance 4: a photo and a note appear at their positions in Ride Detail", async ({ phone }) => {
  await recordRideOffline(phone);

  await expect(phone.page.getByRole("button", { name: "Photo at km 0.3" })).toBeVisible();
  await expect(phone.page.getByRole("button", { name: "Note at km 0.7" })).toBeVisible();
  await phone.expectText("Gate is shut but not locked");
});

test("acceptance 12: denied location shows an explanation and Settings, and disables Start", async ({
  openPhone,
  account,
}) => {
  const phone = await openPhone({ account, device: { foreground: "denied", background: "denied" } });

  await phone.expectText("Gravelnote needs your location to record where you ride");
  await expect(phone.page.getByRole("button", { name: "Start" })).toBeDisabled();
  await phone.pressButton("Open Settings");
  expect((await phone.getActivity()).openedUrls).toEqual(["app-settings:"]);
});

test("a kill while recording, in Save Ride and after saving leaves one complete ride", async ({ phone, account }) => {
  await startRide(phone, route);
  await rideAlong(phone, FIRST_300_M);
  await addPhoto(phone);

  await phone.launchApp();
  await phone.expectText("Ride recovered");
  await expect(getDistanceFigure(phone, "0.3")).toBeVisible();
  await rideAlong(phone, route.slice(60));
  await phone.pressButton("Stop");
  await expect(phone.page.getByRole("textbox", { name: "Title" })).toBeVisible();

  await phone.launchApp();
  await phone.pressButton("Save ride");
  await expect(phone.page.getByRole("button", { name: "Photo at km 0.3" })).toBeVisible();

  await phone.launchApp();
  await phone.openTab("History");
  await expect(phone.page.getByRole("button", { name: /1\.0 km.*Synced/ })).toHaveCount(1);
  expect(await listServerRides(account)).toMatchObject([{ distanceM: expect.closeTo(1000, -2) }]);
});

test("going back from Save Ride returns to the paused ride", async ({ phone }) => {
  await startRide(phone, route);
  await rideAlong(phone, FIRST_300_M);
  await phone.pressButton("Stop");
  await phone.page.getByLabel(/back/i).click();
  await phone.pressButton("Resume");
  await phone.expectText(/^Recording$/);
  await rideAlong(phone, NEXT_400_M);

  await expect(getDistanceFigure(phone, "0.7")).toBeVisible();
});
