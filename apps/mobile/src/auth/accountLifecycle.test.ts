import { describe, expect, it, vi } from "vitest";

import { saveTestRide } from "../../../../test/memory/testRides";
import { getSyncState } from "../../../../test/sync/phoneSnapshot";
import { setUpSyncSuite } from "../../../../test/sync/syncSuite";
import { buildErrorResponse, CAPTIVE_PORTAL_PAGE } from "../../../../test/sync/testNetwork";
import type { TestPhone } from "../../../../test/sync/testPhone";
import { createRecorder } from "../recording/recorder";

const { signUpPhone } = setUpSyncSuite();

async function expireSession(phone: TestPhone): Promise<void> {
  phone.network.interceptOnce("", async () => buildErrorResponse(401, "unauthorized"));
  await phone.sync();
}

async function countStoredItems({ services }: TestPhone, accountId: string) {
  const database = await services.databases.openAccountDatabase(accountId);
  return {
    rideCount: await database.runStatement("UPDATE rides SET data = data"),
    fileCount: services.files.contents.size,
    secretCount: services.secureStorage.secrets.size,
  };
}

const ERASED = { rideCount: 0, fileCount: 0, secretCount: 0 };

describe("a 401", () => {
  it("asks for sign-in", async () => {
    const { phone } = await signUpPhone();
    await expireSession(phone);
    expect(phone.getStatus()).toBe("signedOut");
  });

  it("keeps unsent data, which syncs after the next sign-in", async () => {
    const { phone, credentials } = await signUpPhone();
    const { id } = await saveTestRide(phone, { photoCount: 1 });
    await expireSession(phone);
    await phone.session.actions.signIn(credentials);
    await phone.waitUntilIdle();
    expect(await getSyncState(phone, id)).toBe("synced");
  });

  it("is ignored for a token that is no longer current", async () => {
    const { phone, credentials } = await signUpPhone();
    const lateResponse = Promise.withResolvers<ReturnType<typeof buildErrorResponse>>();
    phone.network.interceptOnce("GET /healthz", () => lateResponse.promise);
    const request = phone.account.api.sendRequest({ method: "GET", url: "/healthz" });
    await phone.session.actions.signOut();
    await phone.session.actions.signIn(credentials);
    lateResponse.resolve(buildErrorResponse(401, "unauthorized"));
    await expect(request).rejects.toMatchObject({ kind: "unauthorized" });
    await phone.waitUntilIdle();
    expect(phone.getStatus()).toBe("signedIn");
  });

  it("asks for sign-in only when the recording has ended", async () => {
    const { phone } = await signUpPhone();
    const recorder = createRecorder(phone);
    await recorder.start();
    await expireSession(phone);
    expect(phone.getStatus()).toBe("signedIn");
    await recorder.discard();
    await phone.waitUntilIdle();
    expect(phone.getStatus()).toBe("signedOut");
  });

  it("returns to the recording after a kill", async () => {
    const { phone } = await signUpPhone();
    await createRecorder(phone).start();
    await expireSession(phone);
    await phone.relaunch();
    expect(phone.getStatus()).toBe("signedIn");
  });
});

describe("Continue offline", () => {
  async function continueOffline(): Promise<TestPhone> {
    const { phone } = await signUpPhone();
    await expireSession(phone);
    phone.session.actions.continueOffline();
    phone.network.clearRequests();
    return phone;
  }

  it("opens the app", async () => {
    expect((await continueOffline()).getStatus()).toBe("signedIn");
  });

  it("keeps a new ride on this phone", async () => {
    const phone = await continueOffline();
    const { id } = await saveTestRide(phone);
    await phone.sync();
    expect([await getSyncState(phone, id), phone.network.listRequests()]).toEqual(["local", []]);
  });

  it("returns to sign-in on request", async () => {
    const phone = await continueOffline();
    await phone.session.actions.requestSignIn();
    expect(phone.getStatus()).toBe("signedOut");
  });
});

describe("account deletion", () => {
  async function setUpAccount() {
    const { phone, credentials, addPhone } = await signUpPhone();
    await saveTestRide(phone, { photoCount: 1 });
    await phone.sync();
    const deleteAccount = () => phone.session.actions.deleteAccount(credentials.password);
    return { phone, addPhone, deleteAccount, accountId: phone.account.id };
  }

  it("erases the account on this phone", async () => {
    const { phone, deleteAccount, accountId } = await setUpAccount();
    await deleteAccount();
    expect(phone.getStatus()).toBe("signedOut");
    expect(await countStoredItems(phone, accountId)).toEqual(ERASED);
  });

  it("erases nothing after a wrong password", async () => {
    const { phone, accountId } = await setUpAccount();
    await expect(phone.session.actions.deleteAccount("wrong-password")).rejects.toMatchObject({
      code: "wrong_password",
    });
    await phone.waitUntilIdle();
    expect(await countStoredItems(phone, accountId)).toEqual({ rideCount: 1, fileCount: 1, secretCount: 1 });
  });

  it("is refused while recording", async () => {
    const { phone, deleteAccount } = await setUpAccount();
    await createRecorder(phone).start();
    await expect(deleteAccount()).rejects.toThrow("Finish your ride");
  });

  it("completes on a second attempt after a lost response", async () => {
    const { phone, deleteAccount, accountId } = await setUpAccount();
    phone.network.interceptOnce("DELETE /account", (_request, forward) => forward().then(() => CAPTIVE_PORTAL_PAGE));
    await expect(deleteAccount()).rejects.toMatchObject({ kind: "unreachable" });
    await deleteAccount();
    expect(await countStoredItems(phone, accountId)).toEqual(ERASED);
  });

  it("erases the account on another phone at its next sync", async () => {
    const { addPhone, deleteAccount, accountId } = await setUpAccount();
    const other = await addPhone();
    await deleteAccount();
    await other.sync();
    expect(await countStoredItems(other, accountId)).toEqual(ERASED);
  });

  it("still reports the erasure after a relaunch", async () => {
    const { phone, deleteAccount } = await setUpAccount();
    await deleteAccount();
    await phone.relaunch();
    expect(phone.session.store.getState().wasAccountDeleted).toBe(true);
  });

  it("stops reporting the erasure once another account has signed in", async () => {
    const { phone, deleteAccount } = await setUpAccount();
    await deleteAccount();
    await phone.session.actions.signIn((await signUpPhone()).credentials);
    await phone.session.actions.signOut();
    await phone.relaunch();
    expect(phone.session.store.getState().wasAccountDeleted).toBe(false);
  });

  it("waits for a recording on another phone to end", async () => {
    const { addPhone, deleteAccount, accountId } = await setUpAccount();
    const other = await addPhone();
    const recorder = createRecorder(other);
    await recorder.start();
    await deleteAccount();
    await other.sync();
    expect(other.getStatus()).toBe("signedIn");
    await recorder.discard();
    await other.waitUntilIdle();
    expect(await countStoredItems(other, accountId)).toEqual(ERASED);
  });

  it("finishes an interrupted erasure at the next launch", async () => {
    const { phone, deleteAccount, accountId } = await setUpAccount();
    vi.spyOn(phone.services.files, "deleteDirectory").mockRejectedValueOnce(new Error("Process was killed"));
    await expect(deleteAccount()).rejects.toThrow("Process was killed");
    await phone.relaunch();
    expect(await countStoredItems(phone, accountId)).toEqual(ERASED);
  });
});
