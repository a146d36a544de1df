import type { AxiosRequestConfig, InternalAxiosRequestConfig } from "axios";

import { createHttpClient } from "./httpClient";

/** Returns the request as the transport receives it. */
async function captureRequest(request: AxiosRequestConfig): Promise<InternalAxiosRequestConfig> {
  const response = await createHttpClient("https://api.invalid").request({
    ...request,
    adapter: async (config) => ({ config, data: "", headers: {}, status: 200, statusText: "OK" }),
  });
  return response.config;
}

test("sends JSON as a string with the header that makes native code compress it", async () => {
  const { data, headers } = await captureRequest({ method: "POST", url: "/sync/push", data: { records: [] } });
  expect(data).toBe('{"records":[]}');
  expect(headers.toJSON()).toMatchObject({ "Content-Encoding": "gzip", "Content-Type": "application/json" });
});

test.each(["GET", "POST"])("sends no Content-Encoding with a %s that has no body", async (method) => {
  const { headers } = await captureRequest({ method, url: "/auth/logout" });
  expect(headers.has("Content-Encoding")).toBe(false);
});

test("sends no Content-Encoding with a binary body, which native code does not compress", async () => {
  const { headers } = await captureRequest({ method: "POST", url: "/media", data: new ArrayBuffer(4) });
  expect(headers.has("Content-Encoding")).toBe(false);
});
