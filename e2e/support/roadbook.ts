import type { TrackPoint } from "@gravelnote/domain/recording";
import { expect, type Locator } from "@playwright/test";

import { buildRideRecords } from "../../test/apiRecords";
import type { TestAccount } from "./fixtures";
import { openRide } from "./history";
import type { Phone } from "./phone";

/** Stores a ride with exactly these points on the server. */
export async function uploadRide({ session }: TestAccount, title: string, points: TrackPoint[]): Promise<void> {
  const { ride, chunks } = buildRideRecords({ title, points });
  await session.storeRecords([ride]);
  for (const chunk of chunks) await session.storeRecords([chunk]);
}

export async function openEditorOnRide(phone: Phone, title: string): Promise<void> {
  await openRide(phone, title);
  await phone.pressButton("Make a roadbook");
  await expect(getWaypointRow(phone, 1)).toBeVisible();
}

export async function openRoadbookList(phone: Phone): Promise<void> {
  await phone.openTab("History");
  await phone.page.getByRole("tab", { name: "Roadbooks" }).click();
}

export function getWaypointRow(phone: Phone, waypointNumber: number): Locator {
  return phone.page.getByRole("button", { name: new RegExp(`^Waypoint ${waypointNumber},`) });
}

export async function acceptAllSuggestions(phone: Phone): Promise<void> {
  await phone.pressButton("Review");
  await phone.pressButton("Accept all");
}

/** Sets the hazard and the surface in the open waypoint sheet. */
export async function enterConditions(
  phone: Phone,
  hazardLevel: number,
  hazardText: string,
  surface: string,
): Promise<void> {
  await phone.page.getByRole("tab", { name: `Hazard level ${hazardLevel}` }).click();
  await phone.page.getByRole("textbox", { name: "Hazard text" }).fill(hazardText);
  await phone.page.getByRole("radio", { name: surface }).click();
}

export async function saveRoadbook(phone: Phone): Promise<void> {
  await phone.pressButton("Save");
  await phone.expectText("Roadbook saved");
}

/** Presses the native header's back button, which the web renders as a link. */
export function pressHeaderBack(phone: Phone): Promise<void> {
  return phone.page.getByLabel(/back$/i).filter({ visible: true }).last().click();
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number; width: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2, width: box.width };
}

/** Taps the map on the straight line between two waypoints' markers. */
export async function tapBetweenMarkers(
  phone: Phone,
  fromNumber: number,
  toNumber: number,
  fraction = 0.5,
): Promise<void> {
  const from = await getCenter(phone.page.getByRole("button", { name: `Marker ${fromNumber}`, exact: true }));
  const to = await getCenter(phone.page.getByRole("button", { name: `Marker ${toNumber}`, exact: true }));
  await phone.page.mouse.click(from.x + (to.x - from.x) * fraction, from.y + (to.y - from.y) * fraction);
}

/** Drags a row by its handle to the height `toY`, and keeps the pointer down. */
export async function dragRow(phone: Phone, waypointNumber: number, toY: number): Promise<void> {
  const row = await getCenter(getWaypointRow(phone, waypointNumber));
  const handleX = row.x + row.width / 2 - 24;
  await phone.page.mouse.move(handleX, row.y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(handleX, toY, { steps: 10 });
}
