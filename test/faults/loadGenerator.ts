import { setTimeout as delay } from "node:timers/promises";

import { buildLog, buildParticipation } from "../../dev/seed/seedEntry";
import type { SeededEvent } from "../../dev/seed/seedEvent";
import { buildPhotoRecord, buildRideRecords } from "../apiRecords";
import { createHttpCaller, type HttpSession } from "../httpSession";
import { SAMPLE_JPEG } from "../memory/memoryFiles";

const RETRY_DELAY_MS = 100;

type WriteRequest = { path: string; contentType: string; body: string | Uint8Array<ArrayBuffer> };

function buildPush(path: string, records: unknown[]): WriteRequest {
  return { path, contentType: "application/json", body: JSON.stringify({ records }) };
}

/**
 * Each rider joins the event, then uploads rides, photos and logs one request at a time. A request goes to the servers
 * in rotation until one acknowledges it, and is never sent again after that.
 */
export function startLoad(serverUrls: string[], event: SeededEvent, riders: HttpSession[]) {
  const acknowledgementCounts = new Map(serverUrls.map((url) => [url, 0]));
  const failureStatuses = new Set<number | "noResponse">();
  let requestCount = 0;
  let isStopping = false;

  async function sendWrite(url: string, { token }: HttpSession, { path, contentType, body }: WriteRequest) {
    try {
      const init = { method: "POST", headers: { "Content-Type": contentType }, body };
      const response = await createHttpCaller(url, token).sendRequest(path, init);
      return { status: response.status, text: await response.text() };
    } catch {
      return { status: "noResponse", text: "" } as const;
    }
  }

  async function sendUntilAcknowledged(rider: HttpSession, write: WriteRequest): Promise<void> {
    for (;;) {
      const url = serverUrls[requestCount++ % serverUrls.length] ?? "";
      const { status, text } = await sendWrite(url, rider, write);
      if (status === 200 || status === 204) {
        if (/"(rejected|deferred|superseded)"/.test(text)) throw new Error(`expected applied records, got ${text}`);
        acknowledgementCounts.set(url, (acknowledgementCounts.get(url) ?? 0) + 1);
        return;
      }
      if (status !== "noResponse" && status < 500) throw new Error(`expected a 5xx, got ${status}: ${text}`);
      failureStatuses.add(status);
      await delay(RETRY_DELAY_MS);
    }
  }

  async function runRider(rider: HttpSession) {
    const uploads = [];
    await sendUntilAcknowledged(rider, buildPush(`/events/${event.id}/join`, [buildParticipation(event, rider)]));
    for (const checkpoint of event.checkpoints) {
      if (isStopping) break;
      const { ride, chunks } = buildRideRecords({ pointCount: 1_500 });
      const photo = buildPhotoRecord(ride);
      const log = buildLog(event, rider, checkpoint);
      await sendUntilAcknowledged(rider, buildPush("/checkpoint-logs", [log]));
      await sendUntilAcknowledged(rider, buildPush("/sync/push", [ride, photo, ...chunks]));
      await sendUntilAcknowledged(rider, {
        path: `/media?id=${photo.id}`,
        contentType: "image/jpeg",
        body: SAMPLE_JPEG,
      });
      uploads.push({ ride, chunks, photo, log });
    }
    return { rider, uploads };
  }

  const completion = Promise.all(riders.map(runRider));

  return {
    failureStatuses,
    /** Resolves once the server at `url` has acknowledged `count` more requests. */
    async waitForAcknowledgements(url: string, count: number): Promise<void> {
      const getCount = () => acknowledgementCounts.get(url) ?? 0;
      const expectedCount = getCount() + count;
      while (getCount() < expectedCount) {
        const isComplete = await Promise.race([completion.then(() => true), delay(10, false)]);
        if (isComplete) throw new Error(`the load ended before ${url} acknowledged ${count} more requests`);
      }
    },
    /** Lets each rider finish its upload, and returns everything that was acknowledged. */
    stop() {
      isStopping = true;
      return completion;
    },
  };
}
