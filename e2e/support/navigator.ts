import {
  getPositionAtDistance,
  type LatLon,
  measurePolyline,
  offsetPosition,
  slicePolyline,
} from "@gravelnote/domain/geometry";
import { buildNavigationRoute, type Roadbook, type WaypointDetails } from "@gravelnote/domain/roadbook";
import { expect, type Locator } from "@playwright/test";

import { convertToTrackPoints, generateSampleRoute, simulateFixes } from "../../dev/sample-rides";
import { buildRoadbookFromTrack } from "../../dev/sample-rides/roadbookFromTrack";
import { SAMPLE_PHOTO } from "../../dev/seed/seedRide";
import { buildPhotoRecord, buildRecord } from "../../test/apiRecords";
import type { TestAccount } from "./fixtures";
import type { Phone } from "./phone";

const HOLD_DURATION_MS = 1500;
const SPEED_MS = 15;

/** 120 characters, which is the limit. */
export const LONGEST_HAZARD_TEXT =
  "Bridge deck missing on the left side. Walk the bike across one at a time, and keep well clear of the soft downhill edge.";

/** Builds a roadbook of every turn on a generated road. `detailsByIndex` overrides fields of single waypoints. */
export function buildSampleRoadbook(
  title: string,
  lengthM: number,
  detailsByIndex: Record<number, Partial<WaypointDetails>> = {},
): Roadbook {
  const road = generateSampleRoute({ seed: 7, lengthM, roadKind: "gravel" });
  const points = convertToTrackPoints(simulateFixes(road, { speedMs: 10, startedAt: 0, noiseSigmaM: 2 }));
  const roadbook = buildRoadbookFromTrack({ title, sourceRideId: null, points });
  return {
    ...roadbook,
    waypoints: roadbook.waypoints.map((waypoint, index) => ({ ...waypoint, ...detailsByIndex[index] })),
  };
}

/** Stores `roadbook` on the server, with the sample photo for each waypoint that has a `photoId`. */
export async function uploadRoadbook({ session }: TestAccount, roadbook: Roadbook): Promise<void> {
  const record = buildRecord("roadbook", roadbook);
  const photos = roadbook.waypoints.flatMap(({ photoId }) =>
    photoId ? { ...buildPhotoRecord(record), id: photoId } : [],
  );
  await session.storeRecords([record, ...photos]);
  for (const { id } of photos) expect(await session.uploadPhoto(id, SAMPLE_PHOTO)).toMatchObject({ status: 204 });
}

export async function openNavigator(phone: Phone, title: string): Promise<void> {
  await phone.openTab("History");
  await phone.page.getByRole("tab", { name: "Roadbooks" }).click();
  await phone.pressButton(`Navigate ${title}`);
  // A replay takes milliseconds, so it would otherwise end before the screen subscribes to the GPS.
  await expect.poll(async () => (await phone.getActivity()).keepAwakeTags).toContain("navigator");
}

export function getCurrentTile(phone: Phone, waypointNumber: number): Locator {
  return phone.page.getByRole("button", { name: new RegExp(`^Current: Waypoint ${waypointNumber},`) });
}

export function holdButton(phone: Phone, name: string | RegExp): Promise<void> {
  return phone.page.getByRole("button", { name }).click({ delay: HOLD_DURATION_MS });
}

/** Moves `phone` along the route of `roadbook`, and away from it. */
export function createRider(phone: Phone, roadbook: Roadbook) {
  const { points, waypointDistancesM } = buildNavigationRoute(roadbook);
  const line = measurePolyline(points);
  const ridePath = (positions: LatLon[]) =>
    phone.replayFixes(simulateFixes(positions, { speedMs: SPEED_MS, startedAt: 0 }));
  const getSidePosition = (distanceM: number, offsetM: number) =>
    offsetPosition(getPositionAtDistance(line, distanceM), 0, offsetM);

  return {
    lengthM: line.lengthM,
    getSidePosition,
    getWaypointM: (waypointNumber: number) => waypointDistancesM[waypointNumber - 1] ?? Number.NaN,
    rideRoute: (fromM: number, toM: number) => ridePath(slicePolyline(line, fromM, toM)),
    /** Leaves the route at `distanceM` and rides `offsetM` north. */
    leaveRoute: (distanceM: number, offsetM: number) =>
      ridePath([getSidePosition(distanceM, 0), getSidePosition(distanceM, offsetM)]),
  };
}
