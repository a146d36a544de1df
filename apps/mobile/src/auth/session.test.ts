import { describe, expect, it, vi } from "vitest";

import { saveTestRide } from "../../../../test/memory/testRides";
import { getSyncState } from "../../../../test/sync/phoneSnapshot";
import { setUpSyncSuite } from "../../../../test/sync/syncSuite";
import { CAPTIVE_PORTAL_PAGE } from "../../../../test/sync/testNetwork";
import { createCredentials, type TestPhone } from "../../../../test/sync/testPhone";
import { createRecorder } from "../recording/recorder";

const { signUpPhone, launchSignedOutPhone } = setUpSyncSuite();

function failAllRequests(phone: TestPhone): () => void {
  return phone.network.intercept("", () => Promise.reject(new Error("Network Error")));
}

describe("launch", () => {
  it("is signed out at first", async () => {
    expect((await launchSignedOutPhone()).getStatus()).toBe("signedOut");
  });

  it("opens a stored session offline", async () => {
    const { phone } = await signUpPhone();
    failAllRequests(phone);
    await phone.relaunch();
    expect(phone.getStatus()).toBe("signedIn");
  });

  it("stays signed in while the secure store is unreadable", async () => {
    const { phone } = await signUpPhone();
    vi.spyOn(phone.services.secureStorage, "getItem").mockRejectedValue(new Error("Keychain is locked"));
    await phone.relaunch();
    expect(phone.getStatus()).toBe("signedIn");
  });

  it("asks for sign-in when the token is gone", async () => {
    const { phone } = await signUpPhone();
    phone.services.secureStorage.secrets.clear();
    await phone.relaunch();
    expect(phone.session.store.getState().current?.status).toBe("expired");
  });

  it("deletes a token that outlived a reinstall", async () => {
    const phone = await launchSignedOutPhone();
    phone.services.secureStorage.secrets.set("session-token", "from the previous install");
    await phone.relaunch();
    expect(phone.services.secureStorage.secrets.size).toBe(0);
  });
});

describe("sign-in", () => {
  it("rejects a wrong password with its code", async () => {
    const { credentials } = await signUpPhone();
    const phone = await launchSignedOutPhone();
    const signIn = phone.session.actions.signIn({ ...credentials, password: "wrong-password" });
    await expect(signIn).rejects.toMatchObject({ code: "invalid_credentials" });
  });

  it("has the display name before the first pull", async () => {
    const phone = await launchSignedOutPhone();
    phone.network.intercept("GET /sync/pull", async () => CAPTIVE_PORTAL_PAGE);
    await phone.session.actions.signUp({ ...createCredentials(), displayName: "Mia" });
    expect(await phone.account.profile.getDisplayName()).toBe("Mia");
  });

  it("neither shows nor sends another account's unsent ride", async () => {
    const { phone } = await signUpPhone();
    const { id } = await saveTestRide(phone);
    await phone.session.actions.signOut();
    await phone.session.actions.signUp(createCredentials());
    await phone.waitUntilIdle();
    expect([await phone.account.rides.getRide(id), phone.network.listRequests("POST /sync/push")]).toEqual([null, []]);
  });
});

describe("sign-out", () => {
  it("works offline and lasts across a launch", async () => {
    const { phone } = await signUpPhone();
    failAllRequests(phone);
    await phone.session.actions.signOut();
    await phone.relaunch();
    expect(phone.getStatus()).toBe("signedOut");
  });

  it("deletes the token", async () => {
    const { phone } = await signUpPhone();
    await phone.session.actions.signOut();
    await phone.waitUntilIdle();
    expect(phone.services.secureStorage.secrets.size).toBe(0);
  });

  it("keeps unsent data and syncs it after the next sign-in", async () => {
    const { phone, credentials } = await signUpPhone();
    const { id } = await saveTestRide(phone, { photoCount: 1 });
    await phone.session.actions.signOut();
    await phone.session.actions.signIn(credentials);
    await phone.waitUntilIdle();
    expect(await getSyncState(phone, id)).toBe("synced");
  });

  it("is refused while recording", async () => {
    const { phone } = await signUpPhone();
    await createRecorder(phone).start();
    await expect(phone.session.actions.signOut()).rejects.toThrow("Finish your ride before you sign out.");
  });

  it.each(["POST /sync/push", "GET /sync/pull", "POST /media"])("lets no late response to %s write", async (route) => {
    const { phone } = await signUpPhone();
    const { database, sync } = phone.account;
    await saveTestRide(phone, { photoCount: 1 });
    const response = phone.network.holdResponse(route);
    sync.syncNow();
    await response.waitUntilHeld();
    const onChange = vi.fn();
    database.subscribe(onChange);
    const signOut = phone.session.actions.signOut();
    await vi.waitUntil(() => !sync.getStatus().isEnabled);
    response.release();
    await signOut;
    expect(onChange).not.toHaveBeenCalled();
  });
});
