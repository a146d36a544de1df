import { Hono } from "hono";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { authenticateRequest } from "./accountRoutes";
import { createInvalidFieldError } from "./errors";
import { MAX_BATCH_RECORD_COUNT, pushRecords, SYNC_PUSH_ROUTE } from "./pushRecords";
import type { FakeState, SyncRecord } from "./state";
import { readJson } from "./validation";

const MAX_PAGE_BYTES = 64_000;

export function createSyncRoutes(state: FakeState): Hono {
  return new Hono()
    .post(SYNC_PUSH_ROUTE, async (context) => {
      const userId = authenticateRequest(state, context).user.id;
      return context.json(pushRecords({ state, userId, route: SYNC_PUSH_ROUTE }, await readJson(context)));
    })
    .get("/sync/pull", (context) => {
      const userId = authenticateRequest(state, context).user.id;
      return context.json(pullPage(state, userId, context.req.query("since") ?? ""));
    })
    .get("/rides/:id/track", (context) => {
      const rideId = context.req.param("id");
      state.getOwnedRecord(authenticateRequest(state, context).user.id, { type: "ride", id: rideId });
      return context.json(getTrackPage(state, rideId, Number(context.req.query("fromChunkIndex") ?? 0)));
    });
}

function pullPage(state: FakeState, userId: string, since: string): Schemas["PullResponse"] {
  const [epoch, revision] = since.split(".");
  if (since && !/^\d+$/.test(revision ?? "")) throw createInvalidFieldError("since", "must be a cursor");
  const startRevision = epoch === state.epoch ? Number(revision) : 0;
  const changes = state
    .listRecords()
    .filter(
      ({ ownerId, revision, record }) => ownerId === userId && revision > startRevision && record.type !== "trackChunk",
    );
  const records = sliceToPageLimits(changes.map(({ record }) => record));
  const endRevision = changes[records.length - 1]?.revision ?? startRevision;
  return {
    epoch: state.epoch,
    records,
    cursor: `${state.epoch}.${endRevision}`,
    hasMore: records.length < changes.length,
  };
}

function getTrackPage(state: FakeState, rideId: string, fromChunkIndex: number): Schemas["TrackPage"] {
  const getIndex = (chunk: Schemas["TrackChunkRecord"]) => chunk.data?.chunkIndex ?? 0;
  const remaining = state
    .listRecords()
    .map(({ record }) => record)
    .filter((record) => record.type === "trackChunk")
    .filter((chunk) => chunk.data?.rideId === rideId && getIndex(chunk) >= fromChunkIndex)
    .sort((first, second) => getIndex(first) - getIndex(second));
  const chunks = sliceToPageLimits(remaining);
  return { chunks, nextChunkIndex: remaining[chunks.length]?.data?.chunkIndex ?? null };
}

function sliceToPageLimits<Item extends SyncRecord>(records: Item[]): Item[] {
  let pageBytes = 0;
  return records.slice(0, MAX_BATCH_RECORD_COUNT).filter((record, index) => {
    pageBytes += Buffer.byteLength(JSON.stringify(record));
    return index === 0 || pageBytes <= MAX_PAGE_BYTES;
  });
}
