import { HOUR_MS } from "@gravelnote/domain/durations";

import { seedEvent } from "../dev/seed/seedEvent";
import { seedSampleEvents } from "../dev/seed/seedSampleEvents";
import { editRecord } from "../test/apiRecords";
import { expireSession } from "./support/account";
import { captureScreen } from "./support/captureScreen";
import { openEvent, selectSection } from "./support/events";
import { createAccount, expect, getApiUrl, type TestAccount, test } from "./support/fixtures";

async function seedEvents(rider: TestAccount) {
  const organiser = await createAccount("Mansfield Trail Riders");
  return seedSampleEvents(getApiUrl(), { organiser: organiser.session, rider: rider.session });
}

test("a rider's events", async ({ openPhone, account }) => {
  const { live } = await seedEvents(account);
  const phone = await openPhone({ account, device: { mapDownload: "stall" } });
  const { page } = phone;

  await test.step("download", async () => {
    await openEvent(phone, "High Country Rally");
    await phone.expectText("Download before you leave coverage");
    await captureScreen(page, "event-not-downloaded");
    await phone.setDeviceState({ isOnline: false });
    await phone.expectText("Download needed — connect");
    await captureScreen(page, "event-download-needed");
    await phone.setDeviceState({ isOnline: true });
    await phone.pressButton("Download");
    await expect(page.getByLabel("Map: 50%")).toBeVisible();
    await captureScreen(page, "event-downloading");
    await phone.setDeviceState({ mapDownload: "fail" });
    await phone.expectText("Download stopped");
    await captureScreen(page, "event-map-failed");
    await phone.setDeviceState({ mapDownload: "succeed" });
    await phone.pressButton("Resume download");
    await phone.expectText("Ready to ride offline");
    await captureScreen(page, "event-tracks");
  });

  await test.step("sections", async () => {
    await selectSection(phone, "About");
    await captureScreen(page, "event-about");
    await selectSection(phone, "Updates");
    await captureScreen(page, "event-updates");
    await selectSection(phone, "Results");
    await captureScreen(page, "event-no-results");
    await phone.pressButton("Event options");
    await phone.pressButton("Remove download");
    await captureScreen(page, "event-remove-download");
    await phone.pressButton("Cancel");
    await phone.pressButton("Back");
    await captureScreen(page, "events-list");
  });

  await test.step("update", async () => {
    await live.organiser.storeRecords(live.checkpoints.slice(-1).map((record) => editRecord(record, { points: 40 })));
    await openEvent(phone, "High Country Rally");
    await phone.expectText("The organiser changed the tracks");
    await captureScreen(page, "event-update-available");
    await phone.pressButton("Back");
  });

  await test.step("results", async () => {
    await openEvent(phone, "Otway Forest Trial");
    await phone.expectText("Your rank");
    await captureScreen(page, "event-results");
    await phone.pressButton(/Your checkpoints/);
    await captureScreen(page, "event-own-checkpoints");
    await phone.pressButton("Close");
    await page.mouse.move(190, 500);
    await page.mouse.wheel(0, 520);
    await captureScreen(page, "event-rankings");
    await phone.pressButton("Back");
  });

  await phone.openTab("Profile");
  await phone.expectText("Bridge at km 14");
  await captureScreen(page, "profile-events");
});

test("joining an event", async ({ openPhone }) => {
  const organiser = (await createAccount("Flinders Rally Club")).session;
  const account = await createAccount(null);
  const event = await seedEvent(organiser, {
    name: "Coast to Range Twenty-Fifth Anniversary Navigation Rally",
    locationText: "Port Augusta to Arkaroola, by the old Ghan railway line, South Australia",
    startsAt: Date.now() + 48 * HOUR_MS,
    endsAt: Date.now() + 80 * HOUR_MS,
    hasMedical: true,
  });
  const phone = await openPhone({ account });
  const { page } = phone;

  await openEvent(phone, event.record.data.name);
  await captureScreen(page, "event-not-joined");
  await phone.pressButton("Join");
  await page.getByRole("radio", { name: "Enduro" }).click();
  await captureScreen(page, "event-join");
  await page.getByRole("textbox", { name: "Display name" }).fill("Zoë");
  await phone.setDeviceState({ isOnline: false });
  await phone.pressButton("Join event");
  await phone.pressButton("Back");
  await captureScreen(page, "events-offline");

  await event.organiser.storeRecords([editRecord(event.record, { publication: "cancelled" })]);
  await openEvent(phone, event.record.data.name);
  await phone.setDeviceState({ isOnline: true });
  await phone.expectText("The organiser cancelled");
  await phone.expectText(/^Cancelled$/);
  await captureScreen(page, "event-join-rejected");
  await phone.pressButton("Dismiss");
  await phone.expectText("This event has been cancelled");
  await captureScreen(page, "event-cancelled");
});

test("an organiser's draft", async ({ openPhone, account }) => {
  await seedEvent(account.session, { name: "Winter Mud Run", publication: "draft", startsAt: null, endsAt: null });
  const phone = await openPhone({ account });

  await openEvent(phone, "Winter Mud Run");
  await captureScreen(phone.page, "event-draft");
  await phone.pressButton("Back");
  await captureScreen(phone.page, "events-with-draft");
});

test("the Events tab without events", async ({ openPhone, account }) => {
  const phone = await openPhone();
  // The database is shared with other tests, whose events would be listed.
  await phone.page.route("**/events?scope=*", async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await phone.signIn(account);

  await phone.openTab("Events");
  await phone.expectText("No events yet");
  await captureScreen(phone.page, "events-empty");
});

test("the Events tab before its first fetch", async ({ openPhone, account }) => {
  const phone = await openPhone();
  const { page } = phone;
  const failure = Promise.withResolvers<void>();
  await page.route("**/events?scope=*", async (route) => {
    await failure.promise;
    await route.abort();
  });
  await phone.signIn(account);

  await phone.openTab("Events");
  await phone.expectText("Looking for events");
  await captureScreen(page, "events-loading");
  failure.resolve();
  await phone.expectText("Couldn't get events");
  await captureScreen(page, "events-failed");
  await phone.setDeviceState({ isOnline: false });
  await phone.expectText("Connect once to see");
  await captureScreen(page, "events-never-fetched");
});

test("the Events tab after the session expired", async ({ openPhone, account }) => {
  const phone = await openPhone();
  await phone.page.route("**/events?scope=*", (route) => route.abort());
  await phone.signIn(account);
  await expireSession(phone);
  await phone.pressButton("Continue offline");

  await phone.openTab("Events");
  await phone.expectText("Sign in to see events");
  await captureScreen(phone.page, "events-expired");
});

test("an event that is gone", async ({ openPhone, account }) => {
  const organiser = await createAccount("Folded Club");
  await seedEvent(organiser.session, { name: "Last Gasp Enduro" });
  const phone = await openPhone({ account });
  await openEvent(phone, "Last Gasp Enduro");
  await phone.setDeviceState({ isOnline: false });

  await organiser.session.requestJson("DELETE", "/account", { password: organiser.password });
  await phone.setDeviceState({ isOnline: true });
  await phone.expectText("This event is gone");
  await captureScreen(phone.page, "event-gone");
});
