import { readFileSync } from "node:fs";
import path from "node:path";

import { recordLog, type TrackPoint } from "@gravelnote/domain/recording";

import { buildRecord, buildRideRecords } from "../../test/apiRecords";
import type { HttpSession } from "../../test/httpSession";
import { generateSampleRoute, simulateFixes } from "../sample-rides";

export const SAMPLE_PHOTO = new Uint8Array(readFileSync(path.join(__dirname, "samplePhoto.jpg")));

const SPEED_BY_ROAD_KIND_MS = { highway: 24, gravel: 13, mountain: 10, trail: 6 };

export type SampleRide = {
  title: string;
  startedAt: number;
  route: Parameters<typeof generateSampleRoute>[0];
  /** Spread evenly along the ride, in order. */
  media?: { kind: "photo" | "note"; text: string | null }[];
};

/** Stores a ride as a phone would after recording it. */
export async function seedRide(
  session: HttpSession,
  { title, startedAt, route, media = [] }: SampleRide,
): Promise<{ id: string; points: TrackPoint[] }> {
  const speedMs = SPEED_BY_ROAD_KIND_MS[route.roadKind ?? "gravel"];
  const points = recordLog(simulateFixes(generateSampleRoute(route), { speedMs, startedAt, noiseSigmaM: 2 }));
  const { ride, chunks } = buildRideRecords({ title, startedAt, points });
  const endedAt = points.at(-1)?.t ?? startedAt;
  await session.storeRecords([{ ...ride, data: { ...ride.data, endedAt, durationS: (endedAt - startedAt) / 1000 } }]);
  for (const chunk of chunks) await session.storeRecords([chunk]);

  for (const [index, content] of media.entries()) {
    const point = points[Math.floor((points.length * (index + 1)) / (media.length + 1))];
    if (!point) throw new Error(`ride ${title} has no point for media index ${index}`);
    const { lat, lon, t: createdAt } = point;
    const record = buildRecord("media", { ...content, rideId: ride.id, roadbookId: null, lat, lon, createdAt });
    await session.storeRecords([record]);
    if (content.kind === "photo") await session.uploadPhoto(record.id, SAMPLE_PHOTO);
  }
  return { id: ride.id, points };
}
