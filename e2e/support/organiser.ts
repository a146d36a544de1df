import type { WallClock } from "@gravelnote/domain/organiser";
import { expect } from "@playwright/test";

import { openEvent } from "./events";
import type { Phone } from "./phone";

type NewEvent = {
  name: string;
  start: WallClock;
  end: WallClock;
  /** The default is the phone's own zone. */
  timeZoneCity?: string;
};

type NewTrack = { name: string; roadbookTitle: string; checkpoints: { waypointNumber: number; points: number }[] };

export function goBack({ page }: Phone): Promise<void> {
  return page
    .getByLabel(/(^Go|,) back$/)
    .filter({ visible: true })
    .click();
}

/** Opens the sheet of the select field `label`, searches it, and chooses the first match. */
export async function chooseOption(phone: Phone, label: string, search: string): Promise<void> {
  await phone.pressButton(new RegExp(`^${label}:`));
  const sheet = phone.page.getByRole("dialog", { name: label, exact: true });
  await sheet.getByRole("textbox").fill(search);
  await sheet.getByRole("button", { name: search }).first().click();
}

/** Starts on any tab, and ends on the Console. */
export async function createEvent(phone: Phone, { name, start, end, timeZoneCity }: NewEvent): Promise<void> {
  await phone.openTab("Events");
  await phone.page.getByRole("button", { name: "Create event" }).first().click();
  await phone.fillField("Event name", name);
  await phone.fillField("Start date", start.date);
  await phone.fillField("Start time", start.time);
  await phone.fillField("End date", end.date);
  await phone.fillField("End time", end.time);
  if (timeZoneCity) await chooseOption(phone, "Time zone", timeZoneCity);
  await phone.pressButton("Create draft");
  await phone.expectText("Before you publish");
}

/** Starts on any tab, and ends on the Console. */
export async function openConsole(phone: Phone, eventName: string): Promise<void> {
  await openEvent(phone, eventName);
  await phone.pressButton("Organiser Console");
}

// Each of the following starts on the Console and, except for openPart, ends there.

export function openPart(phone: Phone, title: string): Promise<void> {
  return phone.pressButton(new RegExp(`^${title}`));
}

export async function addCategory(phone: Phone, name: string): Promise<void> {
  await openPart(phone, "Categories");
  await phone.pressButton("Add category");
  await phone.fillField("Category name", name);
  await phone.pressButton("Save");
  await expect(phone.page.getByRole("button", { name: `More actions for ${name}` })).toBeVisible();
  await goBack(phone);
}

export async function addTrack(phone: Phone, { name, roadbookTitle, checkpoints }: NewTrack): Promise<void> {
  await openPart(phone, "Tracks and checkpoints");
  await phone.pressButton("Add track");
  await phone.fillField("Track name", name);
  await phone.pressButton("Continue");
  await phone.pressButton("Choose a roadbook");
  await phone.page.getByRole("button", { name: roadbookTitle }).click();
  await phone.pressButton("Attach roadbook");
  for (const { waypointNumber, points } of checkpoints) {
    await phone.pressButton("Add checkpoint");
    await phone.pressButton("Place at a waypoint");
    await phone.fillField("Search by number or note", `Waypoint ${waypointNumber}`);
    await phone.pressButton(new RegExp(`^Waypoint ${waypointNumber} `));
    await phone.fillField("Points", String(points));
    await phone.pressButton("Save checkpoint");
  }
  await expect(phone.page.getByRole("button", { name: /m radius/ })).toHaveCount(checkpoints.length);
  await goBack(phone);
  await goBack(phone);
}

export async function publishEvent(phone: Phone): Promise<void> {
  await phone.pressButton("Publish event");
  await phone.pressDialogButton("Publish");
  await phone.expectText("Run the event");
}

/** Accepts every pending log, flagged or not. There must be at least one. */
export async function acceptAllLogs(phone: Phone): Promise<void> {
  await openPart(phone, "Checkpoint logs");
  await phone.expectText("Need a look");
  await phone.pressButton("More log actions");
  await phone.pressButton(/^Accept [\d,]+ listed logs?$/);
  await phone.expectText("All reviewed");
  await goBack(phone);
}

export async function publishResults(phone: Phone): Promise<void> {
  await openPart(phone, "Results and prizes");
  await phone.pressButton(/^Publish (results|again)$/);
  await phone.pressDialogButton("Publish");
  await phone.expectText("Results published");
  await goBack(phone);
}
