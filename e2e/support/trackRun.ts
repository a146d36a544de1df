import { expect } from "@playwright/test";

import { type EventOptions, type SeededEvent, type SeededTrack, seedEvent } from "../../dev/seed/seedEvent";
import { downloadEvent, joinOnPhone, openEvent, startTrack } from "./events";
import { createAccount } from "./fixtures";
import { createRider } from "./navigator";
import type { Phone } from "./phone";

/** Seeds an event of another account, then opens, joins and downloads it on `phone`. */
export async function enterEvent(phone: Phone, options: EventOptions & { name: string }): Promise<SeededEvent> {
  const event = await seedEvent((await createAccount("Organiser")).session, options);
  await phone.launchApp();
  await openEvent(phone, options.name);
  await joinOnPhone(phone);
  await downloadEvent(phone);
  return event;
}

export function getTrack(event: SeededEvent, trackIndex = 0): SeededTrack {
  const track = event.tracks[trackIndex];
  if (!track) throw new RangeError(`trackIndex must be less than ${event.tracks.length}, got ${trackIndex}`);
  return track;
}

/** Starts `track` from Event Detail, and returns the means to ride it. */
export async function startRun(phone: Phone, track: SeededTrack) {
  await startTrack(phone, track.data.name);
  await phone.expectText(/^\d+ of \d+ checkpoints?$/);
  const rider = createRider(phone, track.roadbook.data);
  return {
    ...rider,
    /** seedEvent spreads the checkpoints evenly. */
    getCheckpointM: (checkpointNumber: number) => (rider.lengthM * checkpointNumber) / (track.checkpoints.length + 1),
  };
}

export async function chooseRunAction(phone: Phone, label: "Checkpoints" | "Finish" | "Leave"): Promise<void> {
  await phone.pressButton("Close");
  await phone.page
    .getByRole("dialog")
    .getByRole("button", { name: new RegExp(`^${label}`) })
    .click();
}

/** Presses the large button, which is shown in range. */
export async function logCheckpoint(phone: Phone, code: string): Promise<void> {
  await phone.pressButton(`Log Checkpoint · ${code}`);
  await expect(phone.page.getByRole("button", { name: `${code} logged` })).toBeVisible();
}

/** Finishes with a completion, and returns to Event Detail. */
export async function completeRun(phone: Phone): Promise<void> {
  await chooseRunAction(phone, "Finish");
  await phone.pressButton("Finish track");
  await phone.expectText("Track completed");
  await phone.pressButton("Done");
}
