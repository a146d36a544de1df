import { randomUUID } from "node:crypto";

import { joinEvent, logCheckpoints, publishResults, reviewLogs } from "../dev/seed/seedEntry";
import { type EventOptions, postUpdate, seedEvent } from "../dev/seed/seedEvent";
import { editRecord } from "../test/apiRecords";
import { downloadEvent, joinOnPhone, openEvent, selectSection } from "./support/events";
import { createAccount, expect, test } from "./support/fixtures";

async function seedUniqueEvent(options?: EventOptions) {
  const name = `Rally ${randomUUID().slice(0, 8)}`;
  return { name, ...(await seedEvent((await createAccount("Club")).session, { name, ...options })) };
}

test("a join made offline reaches the organiser with the new display name", async ({ openPhone }) => {
  const event = await seedUniqueEvent();
  const phone = await openPhone({ account: await createAccount(null) });
  await openEvent(phone, event.name);
  await phone.setDeviceState({ isOnline: false });

  await phone.pressButton("Join");
  await phone.page.getByRole("radio", { name: "Enduro" }).click();
  await phone.page.getByRole("textbox", { name: "Display name" }).fill("Zoë");
  await phone.pressButton("Join event");
  await phone.expectText("Download needed — connect to get this roadbook");
  await phone.setDeviceState({ isOnline: true });

  await expect
    .poll(() => event.organiser.requestJson("GET", `/events/${event.id}/entrants`))
    .toMatchObject({ items: [{ displayName: "Zoë", categoryId: event.categories[1]?.id }] });
});

test("a downloaded event and its safety information survive a kill while offline", async ({ openPhone, account }) => {
  const event = await seedUniqueEvent({ safetyInfo: "Marshals monitor UHF 12." });
  const phone = await openPhone({ account });
  await openEvent(phone, event.name);
  await joinOnPhone(phone);
  await downloadEvent(phone);

  await phone.setDeviceState({ isOnline: false });
  await phone.launchApp();
  await openEvent(phone, event.name);

  await phone.expectText("Ready to ride offline");
  await selectSection(phone, "About");
  await phone.expectText("Marshals monitor UHF 12.");
});

test("a failed map leaves the roadbooks ready, and resumes", async ({ openPhone, account }) => {
  const event = await seedUniqueEvent();
  await joinEvent(event, account.session);
  const phone = await openPhone({ account, device: { mapDownload: "fail" } });
  await openEvent(phone, event.name);

  await phone.pressButton("Download");
  await expect(phone.page.getByLabel("Map: Not downloaded")).toBeVisible();
  await expect(phone.page.getByLabel("Roadbooks: Ready")).toBeVisible();
  await phone.setDeviceState({ mapDownload: "succeed" });
  await phone.pressButton("Resume download");

  await phone.expectText("1 roadbook and the map · 84 MB");
});

test("a join that arrives after a cancellation is explained and can be dismissed", async ({ openPhone, account }) => {
  const event = await seedUniqueEvent();
  const phone = await openPhone({ account });
  await openEvent(phone, event.name);
  await phone.setDeviceState({ isOnline: false });
  await joinOnPhone(phone);
  await event.organiser.storeRecords([editRecord(event.record, { publication: "cancelled" })]);

  await phone.setDeviceState({ isOnline: true });
  await phone.expectText("The organiser cancelled the event before this reached them.");
  await phone.pressButton("Dismiss");

  await expect(phone.page.getByText("Couldn't join")).toHaveCount(0);
  await expect(phone.page.getByRole("button", { name: "Join", exact: true })).toHaveCount(0);
});

test("a rider changes category", async ({ openPhone, account }) => {
  const event = await seedUniqueEvent();
  await joinEvent(event, account.session);
  const phone = await openPhone({ account });
  await openEvent(phone, event.name);

  await phone.pressButton("Event options");
  await phone.pressButton("Change category");
  await phone.page.getByRole("radio", { name: "Enduro" }).click();
  await phone.pressButton("Save");

  await phone.expectText("Joined · Enduro");
});

test("results explain the rider's points and a rejection", async ({ openPhone, account }) => {
  const event = await seedUniqueEvent();
  await joinEvent(event, account.session);
  const logIds = await logCheckpoints(event, account.session, event.checkpoints);
  await reviewLogs(event, logIds.slice(0, 1), { review: "rejected", reason: "Logged from the highway" });
  await reviewLogs(event, logIds.slice(1));
  await publishResults(event);
  const phone = await openPhone({ account });

  await openEvent(phone, event.name);
  await phone.expectText("Demo Rider (you)");
  await phone.pressButton(/Your checkpoints/);

  await phone.expectText("CP2 · Creek Road");
  await expect(phone.page.getByLabel("+20 pts")).toBeVisible();
  await phone.expectText("CP1 · Creek Road");
  await phone.expectText("Logged from the highway");
});

test("hours are in the event's time zone on a phone in another", async ({ openPhone, account }) => {
  const hours = { startsAt: Date.parse("2099-01-10T07:00+11:00"), endsAt: Date.parse("2099-01-10T17:00+11:00") };
  const event = await seedUniqueEvent(hours);
  await joinEvent(event, account.session);
  const phone = await openPhone({ account, timezoneId: "America/Denver" });

  await openEvent(phone, event.name);

  await phone.expectText("Sat 10 Jan, 7:00 am to 5:00 pm, Melbourne time");
});

test("Profile shows the updates of a joined event", async ({ openPhone, account }) => {
  const event = await seedUniqueEvent();
  await joinEvent(event, account.session);
  await postUpdate(event, { title: "Bridge is open", body: "**Fuel** is at CP2.", postedAt: Date.now() });
  const phone = await openPhone({ account });

  await phone.openTab("Profile");

  await phone.expectText("Fuel is at CP2.");
});
