import type { LatLon } from "@gravelnote/domain/geometry";
import { expect } from "@playwright/test";

import { simulateFixes } from "../../dev/sample-rides";
import type { Phone } from "./phone";

const RIDING_SPEED_MS = 14;

/** Waits for GPS at the start of `route`, then presses Start. */
export async function startRide(phone: Phone, route: readonly LatLon[]): Promise<void> {
  await phone.setPosition(route[0] ?? null);
  await phone.expectText(/GPS ±/);
  await phone.pressButton("Start");
  await phone.expectText(/^Recording$/);
}

/** Rides along `route` with GPS noise, and parks at its end. */
export function rideAlong(phone: Phone, route: readonly LatLon[]): Promise<void> {
  return phone.replayFixes(simulateFixes(route, { speedMs: RIDING_SPEED_MS, startedAt: 0, noiseSigmaM: 3 }));
}

/** Stops and saves the ride, which opens its Ride Detail. */
export async function saveRide(phone: Phone, title: string): Promise<void> {
  await phone.pressButton("Stop");
  await phone.page.getByRole("textbox", { name: "Title" }).fill(title);
  await phone.pressButton("Save ride");
  await expect(phone.page.getByRole("heading", { name: title })).toBeVisible();
}

export async function addPhoto(phone: Phone): Promise<void> {
  await phone.pressButton("Photo");
  await phone.expectText("Photo added");
}

export async function addNote(phone: Phone, text: string): Promise<void> {
  await phone.pressButton("Note");
  await phone.pressButton("Add text");
  await phone.page.getByRole("textbox", { name: "Note text" }).fill(text);
  await phone.pressButton("Save");
  await expect(phone.page.getByRole("dialog")).toHaveCount(0);
}
