import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { type FakeApi, startFakeApi } from "./startFakeApi";

const wait = vi.fn(async () => {});
let api: FakeApi;

beforeEach(async () => {
  api = await startFakeApi({ wait });
});
afterEach(() => api.stop());

function putConditions(conditions: unknown): Promise<Response> {
  return fetch(`${api.url}/_conditions`, { method: "PUT", body: JSON.stringify(conditions) });
}

it("gives no response while offline", async () => {
  api.setConditions({ isOffline: true });

  await expect(fetch(`${api.url}/healthz`)).rejects.toThrow("fetch failed");
});

it("refuses with the injected status in the API's error shape", async () => {
  api.setConditions({ refusalStatus: 503 });

  const response = await fetch(`${api.url}/healthz`);

  expect([response.status, await response.json()]).toEqual([503, expect.objectContaining({ code: "unavailable" })]);
});

it("waits for the injected delay before answering", async () => {
  api.setConditions({ delayMs: 20_000 });

  await fetch(`${api.url}/healthz`);

  expect(wait).toHaveBeenCalledExactlyOnceWith(20_000);
});

it("comes back online through PUT /_conditions", async () => {
  api.setConditions({ isOffline: true });

  await putConditions({});

  expect((await fetch(`${api.url}/healthz`)).status).toBe(200);
});

it("refuses an unknown condition", async () => {
  expect((await putConditions({ offline: true })).status).toBe(400);
});
