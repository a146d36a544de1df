import { getLiveEventOptions } from "../dev/seed/sampleEvents";
import { joinEvent, logCheckpoints } from "../dev/seed/seedEntry";
import { postUpdate, seedEvent } from "../dev/seed/seedEvent";
import { seedSampleEvents } from "../dev/seed/seedSampleEvents";
import { captureScreen } from "./support/captureScreen";
import { injectDatabaseFault } from "./support/databaseFaults";
import { openEvent } from "./support/events";
import { createAccount, expect, getApiUrl, type TestAccount, test } from "./support/fixtures";
import { buildLongText, seedLongEvent } from "./support/longEvent";
import { chooseOption, goBack, openConsole, openPart } from "./support/organiser";
import type { Phone } from "./support/phone";

/** Waits for `text`, then captures the screen. */
async function capture(phone: Phone, name: string, text: string | RegExp): Promise<void> {
  await phone.expectText(text);
  await captureScreen(phone.page, `organiser-${name}`);
}

async function seedSamples({ session }: TestAccount) {
  return seedSampleEvents(getApiUrl(), { organiser: session, rider: (await createAccount()).session });
}

test("a new event", async ({ account, openPhone }) => {
  await seedEvent(account.session, { ...getLiveEventOptions(), name: "Last year's draft", publication: "draft" });
  const phone = await openPhone({ account, timezoneId: "Australia/Melbourne" });
  await openConsole(phone, "Last year's draft");
  await capture(phone, "console-ready", "Ready to publish");
  await phone.pressButton("Publish event");
  await capture(phone, "publish-dialog", "Publish this event?");
  await phone.pressDialogButton("Not yet");

  await phone.pressButton("Create another event");
  await phone.fillField("Event name", "Snowy River Roadbook Rally");
  await phone.fillField("Location", "Buchan, VIC");
  await capture(phone, "event-form", "New event");
  await phone.pressButton(/^Time zone: Melbourne/);
  await phone.fillField("Search by city or country", "australia");
  await capture(phone, "time-zones", "Adelaide");
  await phone.pressDialogButton("Close");
  await phone.page.getByLabel("Safety information").scrollIntoViewIfNeeded();
  await capture(phone, "event-form-safety", "Recovery on site");
  await phone.pressButton("Create draft");
  await capture(phone, "console-draft", "Before you publish");

  await openPart(phone, "Categories");
  await capture(phone, "categories-empty", "No categories yet");
  await goBack(phone);
  await openPart(phone, "Tracks and checkpoints");
  await capture(phone, "tracks-empty", "No tracks yet");
  await phone.pressButton("Add track");
  await phone.fillField("Track name", "River Loop");
  await capture(phone, "track-sheet", "Difficulty");
  await phone.pressButton("Continue");
  await capture(phone, "track-empty", "No roadbook yet");
  await phone.pressButton("Choose a roadbook");
  await capture(phone, "roadbook-choice", "Ridge Run");
  await phone.pressButton(/^Valley Cruise/);
  await capture(phone, "roadbook-preview", "Everyone who joins");
  await phone.pressButton("Attach roadbook");
  await capture(phone, "track-no-checkpoints", "Riders won't see this track");
  await phone.pressButton("Add checkpoint");
  await phone.pressButton("Save checkpoint");
  await capture(phone, "checkpoint-unplaced", "Tap the map or choose a waypoint");
  await phone.pressButton("Place at a waypoint");
  await capture(phone, "checkpoint-waypoints", "Waypoint 2");
  await phone.pressButton(/^Waypoint 4 /);
  await phone.page.getByRole("radio", { name: "250 m" }).click();
  await capture(phone, "checkpoint-placed", "Tap to move it");
  await goBack(phone);
  await capture(phone, "discard-dialog", "Discard your changes?");
});

test("a live event's set-up", async ({ account, openPhone }) => {
  await seedSamples(account);
  const phone = await openPhone({ account });
  await openConsole(phone, "High Country Rally");
  await capture(phone, "console-live", /^Review \d+ logs/);
  await phone.page.getByRole("button", { name: "Cancel event" }).scrollIntoViewIfNeeded();
  await capture(phone, "console-live-end", "Close early");

  await openPart(phone, "Categories");
  await capture(phone, "categories", "Classic");
  await goBack(phone);
  await openPart(phone, "Tracks and checkpoints");
  await capture(phone, "tracks", "The Staircase");
  await phone.pressButton(/^Ridge Run/);
  await capture(phone, "track", "m radius");
  await phone.pressButton("More actions for CP2");
  await capture(phone, "checkpoint-menu", "Move up");
  await phone.pressDialogButton("Remove");
  await capture(phone, "checkpoint-removal", "Remove CP2?");
  await phone.pressDialogButton("Keep it");
  await goBack(phone);
  await goBack(phone);

  await openPart(phone, "Entrants");
  await capture(phone, "entrants", "Hana Sato");
  await goBack(phone);
  await openPart(phone, "Updates");
  await capture(phone, "updates", "Rider briefing");
  await phone.pressButton("Write an update");
  await phone.fillField("Title", "Storm due at 3 pm");
  await phone.fillField(
    "Message",
    "**The Staircase** closes early.\n\n- Be off the ridge by 2 pm\n- The ford may rise",
  );
  await capture(phone, "update-form", "Formatting");
  await phone.page.getByRole("tab", { name: "Preview" }).click();
  await capture(phone, "update-preview", "As riders see it");
});

test("review and results", async ({ account, openPhone }) => {
  await seedSamples(account);
  const phone = await openPhone({ account });
  await openConsole(phone, "High Country Rally");
  await openPart(phone, "Checkpoint logs");
  await capture(phone, "logs", "Phone reported a simulated location");
  await phone.pressButton("Filter logs");
  await chooseOption(phone, "Rider", "Mia Kowalski");
  await capture(phone, "logs-filter", "No flags");
  await phone.pressButton(/^Show \d+ logs/);
  await capture(phone, "logs-filtered", "Clear");
  await phone.page
    .getByRole("button", { name: /^Reject: / })
    .first()
    .click();
  await phone.page.getByRole("radio", { name: "Simulated location" }).click();
  await capture(phone, "logs-rejection", "The rider sees this.");
  await phone.pressDialogButton("Reject");
  await phone.pressButton("Clear");
  await phone.pressButton(/^Accept \d+ logs$/);
  await capture(phone, "logs-undo", /logs accepted/);
  await phone.page.getByRole("tab", { name: "Accepted" }).click();
  await capture(phone, "logs-accepted", "Recorded by you");
  await phone.page.getByRole("tab", { name: "Rejected" }).click();
  await capture(phone, "logs-rejected", "Rejected logs");
  await phone.pressButton("More log actions");
  await phone.pressButton(/^Record a checkpoint/);
  await capture(phone, "manual-log", "When they passed it");
  await goBack(phone);
  await goBack(phone);

  await phone.setDeviceState({ isOnline: false });
  await openPart(phone, "Results and prizes");
  await capture(phone, "results-offline", "Results need a connection");
  await phone.setDeviceState({ isOnline: true });
  await capture(phone, "results-preview", "still to review");
  await phone.pressButton("Publish results");
  await capture(phone, "results-dialog", "Publish the results?");
  await phone.pressDialogButton("Publish");
  await phone.page
    .getByRole("button", { name: /^Rank 1,/ })
    .first()
    .click();
  await phone.fillField("Prize", "A set of rally tyres");
  await capture(phone, "prize-sheet", "Prize for");
  await phone.pressButton("Save");
  await expect(phone.page.getByRole("dialog")).toBeHidden();
  await capture(phone, "results-published", "Published just now");
  await phone.pressButton("Review");
  await phone.pressButton(/^Accept \d+ flagged logs$/);
  await phone.pressDialogButton("Accept");
  await capture(phone, "logs-done", "All reviewed");
  await phone.pressButton("Preview results");
  await capture(phone, "results-changed", "Changed since you published");
  await phone.setDeviceState({ isOnline: false });
  await capture(phone, "results-published-offline", "Showing the published results");
});

test("a change that the server rejected", async ({ account, openPhone }) => {
  const event = await seedEvent(account.session, { name: "Wombat State Forest Night Navigation Trial 2027" });
  const phone = await openPhone({ account });
  await openConsole(phone, event.record.data.name);
  await openPart(phone, "Checkpoint logs");
  await capture(phone, "logs-empty", "No logs yet");
  await goBack(phone);

  await phone.setDeviceState({ isOnline: false });
  await joinEvent(event, (await createAccount()).session, 1);
  await openPart(phone, "Categories");
  await phone.pressButton("More actions for Enduro");
  await phone.pressDialogButton("Remove");
  await phone.pressDialogButton("Remove");
  await goBack(phone);
  await phone.setDeviceState({ isOnline: true });
  await phone.page.getByRole("button", { name: "Keep it" }).scrollIntoViewIfNeeded();
  await capture(phone, "console-rejected", "Couldn't remove Enduro");
});

for (const { fault, name, text } of [
  { fault: "stall", name: "loading", text: /^Loading$/ },
  { fault: "fail", name: "error", text: "Couldn't open this" },
] as const) {
  test(`the Console's ${name} state`, async ({ account, openPhone }) => {
    const event = await seedEvent(account.session, { name: `Draft with a ${name} state`, publication: "draft" });
    const phone = await openPhone({ account });
    await openEvent(phone, event.record.data.name);
    await injectDatabaseFault(phone.page, "FROM organised_events WHERE id = ?", fault);
    await phone.pressButton("Organiser Console");
    await capture(phone, `console-${name}`, text);
  });
}

test("confirming flagged logs", async ({ account, openPhone }) => {
  const event = await seedEvent(account.session, { name: "Rally with flagged logs" });
  const rider = (await createAccount()).session;
  await joinEvent(event, rider);
  await logCheckpoints(event, rider, event.checkpoints, () => ({ mocked: true }));
  const phone = await openPhone({ account });
  await openConsole(phone, event.record.data.name);
  await openPart(phone, "Checkpoint logs");
  await phone.pressButton(/^Accept .*logs$/);
  await capture(phone, "logs-flagged-dialog", "Accept 2 flagged logs?");
});

test("an event at its limits", async ({ account, openPhone }) => {
  const event = await seedLongEvent(account.session);
  await postUpdate(event, {
    title: buildLongText("Briefing"),
    body: buildLongText("Fuel", 20_000),
    postedAt: Date.now(),
  });
  const rider = (await createAccount(buildLongText("🇦🇺 Alexandra"))).session;
  await joinEvent(event, rider);
  await logCheckpoints(event, rider, event.checkpoints.slice(498, 500));
  const phone = await openPhone({ account });
  await openConsole(phone, event.record.data.name);
  await capture(phone, "long-console", "Review 2 logs");
  await openPart(phone, "Categories");
  await capture(phone, "long-categories", "Limit of 50 reached");
  await goBack(phone);
  await openPart(phone, "Tracks and checkpoints");
  await capture(phone, "long-tracks", "500 checkpoints");
  await phone.pressButton(/^Stage 1 /);
  await capture(phone, "long-track", "Limit of 500 reached");
  await phone.pressButton(/^CP1,/);
  await capture(phone, "long-checkpoint", "Tap to move it");
  await goBack(phone);
  await goBack(phone);
  await goBack(phone);
  await openPart(phone, "Updates");
  await capture(phone, "long-updates", /^Briefing/);
  await goBack(phone);
  await openPart(phone, "Entrants");
  await capture(phone, "long-entrants", "Alexandra");
  await phone.pressButton(/Alexandra/);
  await capture(phone, "long-logs", "CP500");
  await phone.pressButton("Filter logs");
  await capture(phone, "long-logs-filter", "No flags");
});
