import type { LatLon } from "@gravelnote/domain/geometry";
import { MAX_RIDE_POINT_COUNT } from "@gravelnote/domain/limits";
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

/** Makes the active recording report the maximum point count, until the next launch. */
export function reachPointLimit(phone: Phone): Promise<void> {
  const fullTrackState = `json_set(track_state, '$.pointCount', ${MAX_RIDE_POINT_COUNT})`;
  return phone.page.evaluate((column) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source === "SELECT * FROM active_recording") {
        message.data.source = `SELECT *, ${column} AS track_state FROM active_recording`;
      }
      postMessage.call(this, message);
    };
  }, fullTrackState);
}
