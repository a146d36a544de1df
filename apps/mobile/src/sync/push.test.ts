import { describe, expect, it } from "vitest";

import { saveTestRide } from "../../../../test/memory/testRides";
import { getSyncState, getTitle, takeSnapshot } from "../../../../test/sync/phoneSnapshot";
import { setUpSyncSuite } from "../../../../test/sync/syncSuite";
import { buildErrorResponse, buildJsonResponse, CAPTIVE_PORTAL_PAGE } from "../../../../test/sync/testNetwork";

const { signUpPhone } = setUpSyncSuite();
const PUSH = "POST /sync/push";

describe("batches", () => {
  it("sends a parent before its children", async () => {
    const { phone } = await signUpPhone();
    const { id } = await saveTestRide(phone, { notes: ["Gate"] });
    await phone.account.rides.renameRide(id, "Edited after its children were written");
    await phone.sync();
    const types = phone.network.listRequests(PUSH).flatMap(({ records }) => records.map(({ type }) => type));
    expect(types).toEqual(["ride", "media", "trackChunk"]);
  });

  it("sends deletions after edits", async () => {
    const { phone } = await signUpPhone();
    await phone.account.rides.deleteRide((await saveTestRide(phone)).id);
    await saveTestRide(phone);
    await phone.sync();
    expect(phone.network.listRequests(PUSH)[0].records.map(({ deleted }) => deleted)).toEqual([false, false, true]);
  });

  it("keeps each request body of a long ride within 64 kB", async () => {
    const { phone } = await signUpPhone();
    const { id } = await saveTestRide(phone, { pointCount: 20_000 });
    await phone.sync();
    const byteCounts = phone.network.listRequests(PUSH).map(({ config }) => Buffer.byteLength(config.data));
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(64_000);
    expect(await getSyncState(phone, id)).toBe("synced");
  });

  it("sends nothing again once it is acknowledged", async () => {
    const { phone } = await signUpPhone();
    await saveTestRide(phone, { photoCount: 1 });
    await phone.sync();
    phone.network.clearRequests();
    await phone.sync();
    expect(phone.network.listRequests("POST")).toEqual([]);
  });

  it("sends later batches while an earlier one keeps failing", async () => {
    const { phone } = await signUpPhone();
    const failing = await saveTestRide(phone);
    await phone.sync();
    await phone.account.rides.renameRide(failing.id, "Fills the first batch".repeat(4_000));
    const other = await saveTestRide(phone);
    phone.network.intercept(PUSH, async ({ records }, forward) =>
      records.some(({ id }) => id === failing.id) ? buildErrorResponse(500, "internal") : forward(),
    );
    await phone.sync();
    expect([await getSyncState(phone, failing.id), await getSyncState(phone, other.id)]).toEqual(["pending", "synced"]);
  });

  it("pulls even if the push fails", async () => {
    const { phone } = await signUpPhone();
    await saveTestRide(phone);
    phone.network.intercept(PUSH, async () => buildErrorResponse(500, "internal"));
    await phone.sync();
    expect(phone.network.listRequests("GET /sync/pull")).toHaveLength(1);
  });
});

describe("failures", () => {
  it.each([
    ["a 408", async () => buildErrorResponse(408, "request_timeout")],
    ["a 429", async () => buildErrorResponse(429, "server_busy")],
    ["a 503", async () => buildErrorResponse(503, "unavailable")],
    ["a captive portal's page", async () => CAPTIVE_PORTAL_PAGE],
    ["a captive portal's 403", async () => ({ ...CAPTIVE_PORTAL_PAGE, status: 403 })],
    ["another server's JSON", async () => buildJsonResponse({ ok: true })],
    ["no response", () => Promise.reject(new Error("Network Error"))],
  ])("leaves records pending after %s", async (_name, respond) => {
    const { phone } = await signUpPhone();
    const { id } = await saveTestRide(phone);
    phone.network.intercept(PUSH, respond);
    await phone.sync();
    expect(await getSyncState(phone, id)).toBe("pending");
  });

  it("stores nothing twice when a response is lost", async () => {
    const { phone, addPhone } = await signUpPhone();
    await saveTestRide(phone, { notes: ["Gate"] });
    const saved = await takeSnapshot(phone);
    phone.network.interceptOnce(PUSH, (_request, forward) => forward().then(() => CAPTIVE_PORTAL_PAGE));
    await phone.sync();
    await phone.sync();
    expect(await takeSnapshot(await addPhone())).toEqual(saved);
  });

  it("clears the reported error after a successful cycle", async () => {
    const { phone } = await signUpPhone();
    phone.network.interceptOnce("GET /sync/pull", async () => buildErrorResponse(500, "internal"));
    await phone.sync();
    expect(phone.account.sync.getStatus().error).toMatchObject({ kind: "unavailable" });
    await phone.sync();
    expect(phone.account.sync.getStatus().error).toBeNull();
  });
});

describe("results", () => {
  const INVALID_TITLE = "a".repeat(121);

  it("marks a rejected record as an error and applies the rest of its batch", async () => {
    const { phone } = await signUpPhone();
    const invalid = await saveTestRide(phone, { title: INVALID_TITLE });
    const valid = await saveTestRide(phone);
    await phone.sync();
    expect([await getSyncState(phone, invalid.id), await getSyncState(phone, valid.id)]).toEqual(["error", "synced"]);
  });

  it("finds the record at fault when the server refuses a whole request", async () => {
    const { phone } = await signUpPhone();
    const refused = await saveTestRide(phone);
    const other = await saveTestRide(phone);
    phone.network.intercept(PUSH, async ({ records }, forward) =>
      records.some(({ id }) => id === refused.id) ? buildErrorResponse(413, "body_too_large") : forward(),
    );
    await phone.sync();
    expect([await getSyncState(phone, refused.id), await getSyncState(phone, other.id)]).toEqual(["error", "synced"]);
  });

  it("sends a rejected record again only after Retry", async () => {
    const { phone } = await signUpPhone();
    const { id } = await saveTestRide(phone);
    const stopRefusing = phone.network.intercept(PUSH, async () => buildErrorResponse(400, "invalid_request"));
    await phone.sync();
    stopRefusing();
    await phone.sync();
    expect(await getSyncState(phone, id)).toBe("error");
    await phone.account.retrySync();
    expect(await getSyncState(phone, id)).toBe("synced");
  });

  it("sends deferred children once their rejected parent is corrected", async () => {
    const { phone } = await signUpPhone();
    const { id } = await saveTestRide(phone, { title: INVALID_TITLE, notes: ["Gate"], photoCount: 1 });
    await phone.sync();
    await phone.account.rides.renameRide(id, "Valid");
    await phone.sync();
    expect(await getSyncState(phone, id)).toBe("synced");
  });

  it("keeps an edit pending that was made while the previous version was in flight", async () => {
    const { phone } = await signUpPhone();
    const { id } = await saveTestRide(phone);
    phone.network.interceptOnce(PUSH, async (_request, forward) => {
      await phone.account.rides.renameRide(id, "Edited in flight");
      return forward();
    });
    await phone.sync();
    expect(await phone.account.rides.getRide(id)).toMatchObject({ title: "Edited in flight", syncState: "pending" });
  });
});

describe("flushOutbox", () => {
  it("resolves without waiting for the cycle's pull", async () => {
    const { phone } = await signUpPhone();
    await phone.sync();
    const pull = phone.network.holdResponse("GET /sync/pull");
    await saveTestRide(phone);
    await expect(phone.account.sync.flushOutbox(["ride"])).resolves.toBeUndefined();
    pull.release();
  });

  it("resolves once the server has the records", async () => {
    const { phone, addPhone } = await signUpPhone();
    const { id } = await saveTestRide(phone, { title: "Flushed" });
    await phone.account.sync.flushOutbox(["ride"]);
    expect(await getTitle(await addPhone(), id)).toBe("Flushed");
  });

  it("rejects with the cause if a record stays pending", async () => {
    const { phone } = await signUpPhone();
    await saveTestRide(phone);
    phone.network.intercept(PUSH, async () => buildErrorResponse(503, "unavailable"));
    await expect(phone.account.sync.flushOutbox(["ride"])).rejects.toMatchObject({ code: "unavailable" });
  });

  it("rejects while offline", async () => {
    const { phone } = await signUpPhone();
    await saveTestRide(phone);
    phone.services.network.setOnline(false);
    await expect(phone.account.sync.flushOutbox(["ride"])).rejects.toMatchObject({ kind: "unreachable" });
  });
});
