import { randomUUID } from "node:crypto";

import type { Schemas } from "../apps/mobile/src/api/schemas";
import { buildTestRide, type TestRideOptions } from "./memory/testRides";

const UPDATED_AT = 1_800_000_000_000;

type RecordType = Schemas["SyncRecord"]["type"];
type LiveRecord<Type, Data> = { type: Type; id: string; updatedAt: number; deleted: false; data: Data };

export function buildRecord<Type extends RecordType, Data>(
  type: Type,
  data: Data,
  id: string = randomUUID(),
): LiveRecord<Type, Data> {
  return { type, id, updatedAt: UPDATED_AT, deleted: false, data };
}

/** Returns the record's next version. */
export function editRecord<Type, Data>(record: LiveRecord<Type, Data>, fields: Partial<Data>): LiveRecord<Type, Data> {
  return { ...record, updatedAt: record.updatedAt + 1, data: { ...record.data, ...fields } };
}

export function buildTombstone<Type>({ type, id, updatedAt }: LiveRecord<Type, unknown>) {
  return { type, id, updatedAt: updatedAt + 1, deleted: true };
}

/** Returns a ride and its chunks as the app pushes them. */
export function buildRideRecords(options?: TestRideOptions) {
  const { id, ride, chunks } = buildTestRide(options);
  return {
    ride: buildRecord("ride", { ...ride, chunkCount: chunks.length }, id),
    chunks: chunks.map((chunk, chunkIndex) => buildRecord("trackChunk", { rideId: id, chunkIndex, ...chunk })),
  };
}

export function buildPhotoRecord(parent: { type: "ride" | "roadbook"; id: string }) {
  return buildRecord<"media", Schemas["MediaData"]>("media", {
    rideId: parent.type === "ride" ? parent.id : null,
    roadbookId: parent.type === "roadbook" ? parent.id : null,
    kind: "photo",
    text: null,
    lat: -37.123456,
    lon: 145.123456,
    createdAt: UPDATED_AT,
  });
}
