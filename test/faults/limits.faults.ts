import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";

import { beforeAll, expect, it } from "vitest";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { type SeededEvent, seedEvent } from "../../dev/seed/seedEvent";
import { buildPhotoRecord, buildRecord, buildRideRecords, editRecord } from "../apiRecords";
import { createTestEmail, type HttpSession, readJsonResponse, signUp } from "../httpSession";
import { setUpFaultSuite } from "./faultSuite";

const MEMORY_LIMIT_MB = 256;
// More than the server has slots for large bodies.
const CONCURRENT_REQUEST_COUNT = 10;
// The app's timeout: a slower refusal would reach the rider as a network failure.
const REQUEST_TIMEOUT_MS = 15_000;
const MB = 2 ** 20;

type RequestBody = string | Uint8Array<ArrayBuffer>;
type Records = ReturnType<typeof listRecords>;

const getSuite = setUpFaultSuite();
const { ride } = buildRideRecords();
const photo = buildPhotoRecord(ride);
let session: HttpSession;
let records: Records;

beforeAll(async () => {
  session = await signUp((await getSuite().installation.startProcess({ memoryLimitMb: MEMORY_LIMIT_MB })).url);
  records = listRecords(await seedEvent(session));
  await session.storeRecords([ride, photo]);
});

function listRecords({
  record: event,
  categories: [category],
  tracks: [track],
  checkpoints: [checkpoint],
}: SeededEvent) {
  if (!category || !track || !checkpoint) throw new Error("the event must have a category, a track and a checkpoint");
  return { event, category, track, checkpoint, roadbook: track.roadbook };
}

function createText(length: number): string {
  return "🏍".repeat(length);
}

function replaceWaypoints({ roadbook }: Records, count: number, fields: Partial<Schemas["Waypoint"]> = {}) {
  const waypoints = Array.from({ length: count }, () => ({
    ...roadbook.data.waypoints[0],
    id: randomUUID(),
    ...fields,
  }));
  return { ...roadbook, data: { ...roadbook.data, waypoints } };
}

/** Sends the request many times at once, and returns each response. */
function sendConcurrently<Response>(path: string, body: RequestBody, headers: Record<string, string> = {}) {
  const init = { method: "POST", body, headers: { "Content-Type": "application/json", ...headers } };
  return Promise.all(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, async () =>
      readJsonResponse<Response>(
        await session.sendRequest(path, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }),
      ),
    ),
  );
}

const buildPassword = (length: number) => JSON.stringify({ email: createTestEmail(), password: "a".repeat(length) });
const buildPush = (record: string, count: number) => `{"records":[${Array(count).fill(record).join()}]}`;
// A gzip stream can have many members, so 1 GB never has to exist in this process.
const GZIP_BOMB = Buffer.concat(Array(1024).fill(gzipSync(" ".repeat(MB))));

it.each<[string, number, string, string, RequestBody, Record<string, string>?]>([
  ["a password of 7 characters", 400, "8", "/auth/signup", buildPassword(7)],
  ["a password of 73 bytes", 400, "72 bytes", "/auth/signup", buildPassword(73)],
  ["a sign-up over 4 kB", 413, "4096 bytes", "/auth/signup", buildPassword(4096)],
  ["a sign-in over 4 kB", 413, "4096 bytes", "/auth/login", buildPassword(4096)],
  ["a body over 4 MB", 413, "4194304 bytes", "/sync/push", " ".repeat(4 * MB + 1)],
  ["4 MB of empty objects", 413, "100000 JSON values", "/sync/push", buildPush("{}", 1_300_000)],
  ["a push of 99,000 records", 400, "100 items", "/sync/push", buildPush("{}", 99_000)],
  ["a gzip bomb of 1 GB", 413, "4194304 bytes", "/sync/push", GZIP_BOMB, { "Content-Encoding": "gzip" }],
  [
    "a gzip bomb without a token",
    413,
    "4096 bytes",
    "/auth/login",
    gzipSync(" ".repeat(3 * MB)),
    { "Content-Encoding": "gzip" },
  ],
  ["a photo over 10 MB", 413, "10485760 bytes", `/media?id=${photo.id}`, new Uint8Array(10 * MB + 1)],
  ["10 MB that are not a JPEG image", 415, "JPEG", `/media?id=${photo.id}`, new Uint8Array(10 * MB)],
])("refuses %s with status %i, naming %s", async (_name, status, limit, path, body, headers) => {
  for (const response of await sendConcurrently(path, body, headers)) {
    expect(response).toMatchObject({ status, body: { message: expect.stringContaining(limit) } });
  }
});

it.each<[string, number, (stored: Records) => unknown]>([
  ["data.title", 120, () => editRecord(ride, { title: createText(121) })],
  ["data.pointCount", 500_000, () => editRecord(ride, { pointCount: 500_001 })],
  ["data.text", 2_000, () => editRecord(photo, { text: createText(2_001) })],
  ["data.name", 120, ({ event }) => editRecord(event, { name: createText(121) })],
  ["data.description", 20_000, ({ event }) => editRecord(event, { description: createText(1_000_000) })],
  ["data.safetyInfo", 20_000, ({ event }) => editRecord(event, { safetyInfo: createText(20_001) })],
  [
    "data.body",
    20_000,
    ({ event }) =>
      buildRecord("eventUpdate", { eventId: event.id, title: "Fuel", body: createText(20_001), postedAt: 0 }),
  ],
  ["data.route", 100_000, ({ roadbook }) => editRecord(roadbook, { route: "??".repeat(100_001) })],
  ["data.waypoints", 1_000, (stored) => replaceWaypoints(stored, 7_000)],
  ["data.waypoints.0.hazardText", 120, (stored) => replaceWaypoints(stored, 2, { hazardText: createText(121) })],
  ["data", MB, (stored) => replaceWaypoints(stored, 1_000, { note: createText(900) })],
])("rejects a record whose %s exceeds %i", async (field, limit, buildOversizedRecord) => {
  const body = JSON.stringify({ records: [buildOversizedRecord(records)] });

  for (const response of await sendConcurrently<Schemas["PushResponse"]>("/sync/push", body)) {
    expect(response.body.results).toMatchObject([
      { error: { field, message: expect.stringContaining(String(limit)) } },
    ]);
  }
});

it.each([
  ["category", 50],
  ["track", 50],
  ["checkpoint", 500],
] as const)("rejects one %s more than %i", async (name, limit) => {
  const { type, data } = records[name];
  const results = [];
  while (results.length < limit) {
    results.push(...(await session.pushRecords(Array.from({ length: 50 }, () => buildRecord(type, data)))));
  }

  expect(results.at(-1)?.error).toEqual({ code: "limit_exceeded", message: expect.stringContaining(String(limit)) });
});

it("bounds the response to 100 stale edits of a 1 MB roadbook", async () => {
  const stale = { ...records.roadbook, id: randomUUID() };
  const large = {
    ...replaceWaypoints(records, 1_000, { note: createText(180) }),
    id: stale.id,
    updatedAt: stale.updatedAt + 1,
  };
  await session.pushRecords([large]);

  const results = await session.pushRecords(Array(100).fill(stale));

  expect(results.filter(({ status }) => status === "superseded")).toHaveLength(2);
});
