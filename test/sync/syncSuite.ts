import { afterAll, afterEach, beforeAll, beforeEach, vi } from "vitest";

import { type GoServer, startGoServer } from "../goServer";
import { createCredentials, launchPhone, type TestPhone } from "./testPhone";

/** Runs a Go server for the calling test file. Timers are fake, so a cycle starts only when a test causes one. */
export function setUpSyncSuite() {
  const phones: TestPhone[] = [];
  let server: GoServer;

  beforeAll(async () => {
    server = await startGoServer();
  });
  afterAll(() => server.stop());

  beforeEach(() => {
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "setInterval", "clearInterval"] });
  });
  afterEach(async () => {
    await Promise.all(phones.splice(0).map((phone) => phone.kill()));
    vi.useRealTimers();
  });

  async function launchSignedOutPhone(): Promise<TestPhone> {
    const phone = await launchPhone(server.url);
    phones.push(phone);
    return phone;
  }

  async function launchAuthenticatedPhone(action: "signUp" | "signIn", credentials = createCredentials()) {
    const phone = await launchSignedOutPhone();
    await phone.session.actions[action](credentials);
    await phone.waitUntilIdle();
    phone.network.clearRequests();
    return phone;
  }

  return {
    getServer: () => server,
    launchSignedOutPhone,
    /** Returns a phone with a new account, after its first cycle. `addPhone` signs another in to that account. */
    async signUpPhone() {
      const credentials = createCredentials();
      const phone = await launchAuthenticatedPhone("signUp", credentials);
      return { phone, credentials, addPhone: () => launchAuthenticatedPhone("signIn", credentials) };
    },
  };
}
