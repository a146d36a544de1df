import { expect, it } from "vitest";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { seedEvent } from "../../dev/seed/seedEvent";
import { type HttpSession, signUp } from "../httpSession";
import { SAMPLE_JPEG } from "../memory/memoryFiles";
import { setUpFaultSuite } from "./faultSuite";
import { startLoad } from "./loadGenerator";

const RIDER_COUNT = 8;
// Each rider uploads one ride for each checkpoint, which bounds the load.
const CHECKPOINT_COUNT = 90;
const ACKNOWLEDGEMENTS_PER_PHASE = 100;

const getSuite = setUpFaultSuite();

async function pullUploadedRecords(rider: HttpSession): Promise<Schemas["SyncRecord"][]> {
  const pages = [await rider.pullPage()];
  while (pages.at(-1)?.hasMore) pages.push(await rider.pullPage(pages.at(-1)?.cursor));
  return pages.flatMap(({ records }) => records).filter(({ type }) => type !== "profile" && type !== "participation");
}

it("loses and duplicates nothing acknowledged when one of two processes and then MySQL are killed", async () => {
  const { mysql, installation } = getSuite();
  const startProcess = (port?: number) => installation.startProcess({ port, printsErrors: false });
  const [survivor, killed] = await Promise.all([startProcess(), startProcess()]);
  const checkpointPoints = Array.from({ length: CHECKPOINT_COUNT }, () => 10);
  const event = await seedEvent(await signUp(survivor.url), {
    tracks: [{ name: "Ridge Run", difficulty: "advanced", route: { seed: 1, lengthM: 3_000 }, checkpointPoints }],
  });
  const riders = await Promise.all(Array.from({ length: RIDER_COUNT }, () => signUp(survivor.url)));
  const load = startLoad([survivor.url, killed.url], event, riders);

  await load.waitForAcknowledgements(killed.url, ACKNOWLEDGEMENTS_PER_PHASE);
  await killed.stop("SIGKILL");
  await load.waitForAcknowledgements(survivor.url, ACKNOWLEDGEMENTS_PER_PHASE);
  await startProcess(killed.port);
  await load.waitForAcknowledgements(killed.url, ACKNOWLEDGEMENTS_PER_PHASE);
  await mysql.killAndRestart();
  await load.waitForAcknowledgements(survivor.url, ACKNOWLEDGEMENTS_PER_PHASE / 2);
  await load.waitForAcknowledgements(killed.url, ACKNOWLEDGEMENTS_PER_PHASE / 2);
  const outcomes = await load.stop();

  expect(load.failureStatuses).toEqual(new Set(["noResponse", 500]));
  for (const { rider, uploads } of outcomes) {
    expect(await pullUploadedRecords(rider)).toEqual(uploads.flatMap(({ log, ride, photo }) => [log, ride, photo]));
    const logs = await rider.requestJson<Schemas["RiderLogPage"]>("GET", `/events/${event.id}/my-logs`);
    expect(logs.items).toHaveLength(uploads.length);
    for (const { ride, chunks, photo } of uploads) {
      expect(await rider.requestJson("GET", `/rides/${ride.id}/track`)).toEqual({ chunks, nextChunkIndex: null });
      expect(Buffer.from(await (await rider.sendRequest(`/media/${photo.id}`)).arrayBuffer())).toEqual(SAMPLE_JPEG);
    }
  }
});
