import { randomUUID } from "node:crypto";

import { encodeTrack, summarizeTrack, type TrackPoint } from "@gravelnote/domain/recording";

import type { Account } from "../../apps/mobile/src/openAccount";
import { insertRide, type NewRide } from "../../apps/mobile/src/repositories/insertRide";
import { getPhotoPath } from "../../apps/mobile/src/repositories/photoPaths";
import { SAMPLE_JPEG } from "./memoryFiles";
import { INITIAL_TIME, type MemoryServices } from "./memoryServices";

export type TestRideOptions = {
  title?: string;
  startedAt?: number;
  pointCount?: number;
  /** Defaults to `pointCount` points heading north, 11 m and 1 s apart. */
  points?: TrackPoint[];
  notes?: string[];
  photoCount?: number;
};

export function buildTestRide(options: TestRideOptions = {}): NewRide {
  const { title = "Pine Ridge loop", startedAt = INITIAL_TIME, pointCount = 10, notes = [], photoCount = 0 } = options;
  const points = options.points ?? Array.from({ length: pointCount }, (_, index) => buildPoint(startedAt, index));
  const { lat, lon } = points[Math.floor(points.length / 2)] ?? buildPoint(startedAt, 0);
  const contents = [
    ...notes.map((text) => ({ kind: "note", text }) as const),
    ...Array.from({ length: photoCount }, () => ({ kind: "photo", text: null }) as const),
  ];
  const durationS = points.length - 1;
  return {
    id: randomUUID(),
    ride: {
      title,
      startedAt,
      endedAt: startedAt + durationS * 1000,
      durationS,
      eventTrackId: null,
      ...summarizeTrack(points),
    },
    chunks: encodeTrack(points),
    media: contents.map((content, index) => ({ id: randomUUID(), ...content, lat, lon, createdAt: startedAt + index })),
  };
}

/** Saves a ride and its photo files as the recorder does. */
export async function saveTestRide(
  { services, account }: { services: Pick<MemoryServices, "files">; account: Account },
  options?: TestRideOptions,
): Promise<NewRide> {
  const ride = buildTestRide(options);
  for (const { id, kind } of ride.media) {
    if (kind === "photo") services.files.contents.set(getPhotoPath(account.id, id), SAMPLE_JPEG);
  }
  await account.database.runTransaction((transaction) => insertRide(transaction, account.records, ride));
  return ride;
}

function buildPoint(startedAt: number, index: number): TrackPoint {
  const t = startedAt + index * 1000;
  return { lat: -37 + index / 1e4, lon: 145, altM: 400, accuracyM: 5, speedMs: 11, t, isSegmentStart: index === 0 };
}
