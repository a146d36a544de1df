import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { createMemoryServices } from "../../../../test/memory/memoryServices";
import {
  buildErrorResponse,
  buildJsonResponse,
  CAPTIVE_PORTAL_PAGE,
  createTestNetwork,
  type Interceptor,
} from "../../../../test/sync/testNetwork";
import { createApiClient } from "./apiClient";
import { createAuthApi } from "./authApi";

const REQUEST = { method: "GET", url: "/healthz" } as const;
const CREDENTIALS = { email: "rider@example.com", password: "gravel-road" };

/** `respond` answers every request; none reaches a socket. */
function setUpApiClient(respond: Interceptor) {
  const network = createTestNetwork("https://api.invalid");
  network.intercept("", respond);
  const services = createMemoryServices({ httpClient: network.httpClient });
  const onTokenRejected = vi.fn();
  const api = createApiClient(services, { getToken: async () => "secret", onTokenRejected });
  return { api, network, services, onTokenRejected };
}

const waitForAbort: Interceptor = ({ config }) =>
  new Promise((_resolve, reject) => config.signal?.addEventListener?.("abort", () => reject(new Error("Aborted"))));

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe("requests", () => {
  it("sends the token as a bearer token", async () => {
    const { api, network } = setUpApiClient(async () => buildJsonResponse({}));
    await api.sendRequest(REQUEST);
    expect(network.listRequests()[0].config.headers.Authorization).toBe("Bearer secret");
  });

  it("returns the ETag of a 304", async () => {
    const { api } = setUpApiClient(async () => ({ status: 304, data: "", headers: { etag: '"1"' } }));
    expect(await api.sendRequest(REQUEST)).toMatchObject({ status: 304, etag: '"1"' });
  });

  it.each(["request", "upload", "download"] as const)("ends a %s after 15 s", async (kind) => {
    const { api, services } = setUpApiClient(waitForAbort);
    const file = { url: "/media", path: "photo.jpg" };
    services.files.contents.set(file.path, Buffer.from("JPEG"));
    const senders = {
      request: () => api.sendRequest(REQUEST),
      upload: () => api.uploadPhoto(file),
      download: () => api.downloadPhoto(file),
    };
    const onError = vi.fn();
    senders[kind]().catch(onError);
    await vi.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: "unreachable" }));
  });

  it("reports a 401 with the token that was sent", async () => {
    const { api, onTokenRejected } = setUpApiClient(async () => buildErrorResponse(401, "account_deleted"));
    await expect(api.sendRequest(REQUEST)).rejects.toMatchObject({ kind: "unauthorized" });
    expect(onTokenRejected).toHaveBeenCalledWith("secret", "account_deleted");
  });

  it("does not report a captive portal's 401", async () => {
    const { api, onTokenRejected } = setUpApiClient(async () => ({ ...CAPTIVE_PORTAL_PAGE, status: 401 }));
    await expect(api.sendRequest(REQUEST)).rejects.toMatchObject({ kind: "unreachable" });
    expect(onTokenRejected).not.toHaveBeenCalled();
  });
});

describe("sign-in retries", () => {
  async function listAttemptTimes(code: string): Promise<number[]> {
    const startedAt = Date.now();
    const attemptTimes: number[] = [];
    const { api } = setUpApiClient(async () => {
      attemptTimes.push(Date.now() - startedAt);
      return buildErrorResponse(429, code);
    });
    await Promise.all([
      expect(createAuthApi(api).logIn(CREDENTIALS)).rejects.toMatchObject({ code }),
      vi.runAllTimersAsync(),
    ]);
    return attemptTimes;
  }

  it("retries server_busy three times, with a random delay that doubles", async () => {
    const random = vi.spyOn(Math, "random").mockReturnValue(0.5);
    expect(await listAttemptTimes("server_busy")).toEqual([0, 1_500, 4_500, 10_500]);
    random.mockRestore();
  });

  it("does not retry too_many_attempts", async () => {
    expect(await listAttemptTimes("too_many_attempts")).toEqual([0]);
  });
});
