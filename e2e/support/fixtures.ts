import { randomUUID } from "node:crypto";

import { test as base, expect } from "@playwright/test";

import type { DeviceState } from "../../dev/preview/src/controls";
import { type HttpSession, signUp, TEST_PASSWORD } from "../../test/httpSession";
import { type Credentials, Phone } from "./phone";

export { expect };

export type TestAccount = Credentials & { id: string; session: HttpSession };

export function getApiUrl(): string {
  if (!process.env.API_URL) throw new Error("API_URL is not set; startServers sets it");
  return process.env.API_URL;
}

export async function createAccount(displayName: string | null = "Demo Rider"): Promise<TestAccount> {
  const credentials = { email: `${randomUUID().slice(0, 8)}@example.com`, password: TEST_PASSWORD };
  const session = await signUp(getApiUrl(), { ...credentials, displayName });
  return { ...credentials, id: session.user.id, session };
}

type PhoneOptions = {
  /** Without it, the phone stays on Sign in. */
  account?: Credentials;
  /** Location is allowed unless this says otherwise. */
  device?: Partial<DeviceState>;
  timezoneId?: string;
};

type Fixtures = {
  /** Opens another phone with its own storage. An uncaught error on any phone fails the test. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
  account: TestAccount;
  /** Signed in to `account`, on the Ride tab. */
  phone: Phone;
};

export const test = base.extend<Fixtures>({
  async openPhone({ browser, timezoneId: defaultTimezoneId }, use) {
    const phones: Phone[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async ({ account, device, timezoneId = defaultTimezoneId } = {}) => {
      const context = await browser.newContext({ timezoneId });
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      phone.page.on("pageerror", (error) => uncaughtErrors.push(error));
      await phone.launchApp();
      await phone.setDeviceState({ foreground: "granted", background: "granted", ...device });
      if (account) await phone.signIn(account);
      return phone;
    });
    for (const phone of phones) await phone.page.context().close();
    expect(uncaughtErrors).toEqual([]);
  },
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
  account: async ({}, use) => use(await createAccount()),
  phone: async ({ openPhone, account }, use) => use(await openPhone({ account })),
});
