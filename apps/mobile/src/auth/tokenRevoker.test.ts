import { expect, it } from "vitest";

import { setUpSyncSuite } from "../../../../test/sync/syncSuite";
import { buildErrorResponse, CAPTIVE_PORTAL_PAGE } from "../../../../test/sync/testNetwork";

const { signUpPhone } = setUpSyncSuite();

async function signUpWithToken() {
  const { phone, credentials } = await signUpPhone();
  await phone.sync();
  const { Authorization } = phone.network.listRequests()[0].config.headers;

  async function isTokenValid(): Promise<boolean> {
    await phone.waitUntilIdle();
    const options = { headers: { Authorization }, validateStatus: null };
    return (await phone.network.httpClient.get("/sync/pull", options)).status === 200;
  }
  return { phone, credentials, Authorization, isTokenValid };
}

async function signOutOffline() {
  const context = await signUpWithToken();
  context.phone.services.network.setOnline(false);
  await context.phone.session.actions.signOut();
  await context.phone.waitUntilIdle();
  context.phone.network.clearRequests();
  return context;
}

it("revokes the token at an online sign-out", async () => {
  const { phone, isTokenValid } = await signUpWithToken();
  await phone.session.actions.signOut();
  expect(await isTokenValid()).toBe(false);
});

it("revokes the token of an offline sign-out on reconnection, also after a kill", async () => {
  const { phone, isTokenValid } = await signOutOffline();
  await phone.relaunch();
  phone.services.network.setOnline(true);
  expect(await isTokenValid()).toBe(false);
});

it.each([
  ["a captive portal's page", CAPTIVE_PORTAL_PAGE],
  ["a 503", buildErrorResponse(503, "unavailable")],
])("tries again on foreground after %s", async (_name, response) => {
  const { phone, isTokenValid } = await signUpWithToken();
  phone.network.interceptOnce("POST /auth/logout", async () => response);
  await phone.session.actions.signOut();
  await phone.waitUntilIdle();
  phone.services.appState.setActive(false);
  phone.services.appState.setActive(true);
  expect(await isTokenValid()).toBe(false);
});

it("deletes a token that the server has already revoked", async () => {
  const { phone } = await signUpWithToken();
  phone.network.interceptOnce("POST /auth/logout", (_request, forward) => forward().then(forward));
  await phone.session.actions.signOut();
  await phone.waitUntilIdle();
  expect(phone.services.secureStorage.secrets.size).toBe(0);
});

it("sends a queued token only to /auth/logout, even once its account signs in again", async () => {
  const { phone, credentials, Authorization } = await signOutOffline();
  await phone.session.actions.signIn(credentials);
  phone.services.network.setOnline(true);
  await phone.sync();
  const requests = phone.network.listRequests().filter(({ config }) => config.headers.Authorization === Authorization);
  expect(requests.map(({ route }) => route)).toEqual(["POST /auth/logout"]);
});

it("keeps the token valid exactly if a kill leaves the phone signed in", async () => {
  for (let stepCount = 0, wasKilled = true; wasKilled; stepCount++) {
    const { phone, isTokenValid } = await signUpWithToken();
    phone.killAfterSteps(stepCount);
    await phone.session.actions.signOut().catch(() => undefined);
    await phone.waitUntilIdle();
    wasKilled = phone.isKilled();
    await phone.relaunch();
    expect(await isTokenValid()).toBe(phone.getStatus() === "signedIn");
  }
});
