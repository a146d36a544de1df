import { gzipSync } from "node:zlib";

import axios from "axios";
import { expect, it } from "vitest";

import { createApiClient } from "../../apps/mobile/src/api/apiClient";
import { createAuthApi } from "../../apps/mobile/src/api/authApi";
import { createSyncApi } from "../../apps/mobile/src/api/syncApi";
import { createHttpClient } from "../../apps/mobile/src/platform/httpClient";
import { buildRideRecords } from "../apiRecords";
import { createMemoryServices } from "../memory/memoryServices";
import { setUpSyncSuite } from "./syncSuite";
import { createCredentials } from "./testPhone";

const { getServer } = setUpSyncSuite();

/** Signs up through the phone's HTTP client, over a transport that gzips a body as React Native's does. */
async function signUpWithDeviceClient() {
  const compressedUrls: (string | undefined)[] = [];
  const httpClient = createHttpClient(getServer().url);
  httpClient.defaults.adapter = (config) => {
    const isCompressed = typeof config.data === "string" && config.headers.get("Content-Encoding") === "gzip";
    if (isCompressed) compressedUrls.push(config.url);
    return axios.getAdapter("http")({
      ...config,
      proxy: false,
      data: isCompressed ? gzipSync(config.data) : config.data,
    });
  };
  const services = createMemoryServices({ httpClient });
  const { email, password } = createCredentials();
  const { token } = await createAuthApi(createApiClient(services)).signUp({ email, password, displayName: null });
  const api = createApiClient(services, { getToken: async () => token, onTokenRejected: () => {} });
  return { api, password, compressedUrls };
}

it("applies a push that the phone compressed", async () => {
  const { api, compressedUrls } = await signUpWithDeviceClient();
  const { ride } = buildRideRecords({ title: "林道 🏍" });
  const { results } = await createSyncApi(api).pushRecords([ride], new AbortController().signal);
  expect(results).toMatchObject([{ status: "applied" }]);
  expect(compressedUrls).toContain("/sync/push");
});

it("deletes an account with a compressed DELETE body", async () => {
  const { api, password, compressedUrls } = await signUpWithDeviceClient();
  await createAuthApi(api).deleteAccount({ password });
  expect(compressedUrls).toContain("/account");
});
