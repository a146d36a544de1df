import type { PushRoute, SyncStep } from "@gravelnote/sync";
import { describe, expect, it, vi } from "vitest";

import { saveTestRide } from "../../../../test/memory/testRides";
import { setUpSyncSuite } from "../../../../test/sync/syncSuite";
import { createAccountSync } from "./accountSync";

const { signUpPhone } = setUpSyncSuite();
const PULL = "GET /sync/pull";

describe("triggers", () => {
  type Phone = Awaited<ReturnType<typeof signUpPhone>>["phone"];

  async function countCycles(trigger: (phone: Phone) => unknown): Promise<number> {
    const { phone } = await signUpPhone();
    await trigger(phone);
    await phone.waitUntilIdle();
    return phone.network.listRequests(PULL).length;
  }

  it("runs a cycle at app start", async () => {
    expect(await countCycles((phone) => phone.relaunch())).toBe(1);
  });

  it("runs a cycle after 2 minutes", async () => {
    expect(await countCycles(() => vi.advanceTimersByTime(120_000))).toBe(1);
  });

  it("runs no cycle before 2 minutes", async () => {
    expect(await countCycles(() => vi.advanceTimersByTime(119_999))).toBe(0);
  });

  it("runs a cycle on reconnection", async () => {
    expect(await countCycles((phone) => phone.services.network.setOnline(true))).toBe(1);
  });

  it("runs a cycle on foreground", async () => {
    expect(await countCycles((phone) => phone.services.appState.setActive(true))).toBe(1);
  });

  it("runs one cycle for a burst of writes, and none for their acknowledgements", async () => {
    const cycleCount = await countCycles(async (phone) => {
      await saveTestRide(phone);
      await saveTestRide(phone);
      await vi.advanceTimersByTimeAsync(1_000);
      await phone.waitUntilIdle();
      await vi.advanceTimersByTimeAsync(1_000);
    });
    expect(cycleCount).toBe(1);
  });

  it("sends nothing while offline", async () => {
    const cycleCount = await countCycles((phone) => {
      phone.services.network.setOnline(false);
      return phone.sync();
    });
    expect(cycleCount).toBe(0);
  });

  it("runs one more cycle for requests made during a cycle", async () => {
    const cycleCount = await countCycles(async ({ account, network }) => {
      const pull = network.holdResponse(PULL);
      account.sync.syncNow();
      await pull.waitUntilHeld();
      account.sync.syncNow();
      account.sync.syncNow();
      pull.release();
    });
    expect(cycleCount).toBe(2);
  });

  it("leaves no timer after sign-out", async () => {
    const { phone } = await signUpPhone();
    await saveTestRide(phone);
    phone.network.intercept("POST /auth/logout", async () => ({ status: 204, data: "" }));
    await phone.session.actions.signOut();
    await new Promise(setImmediate);
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe("extension points", () => {
  async function runCycleWith(
    extensions: (log: string[]) => { priorityRoutes: PushRoute[]; refreshSteps: SyncStep[] },
  ) {
    const { phone } = await signUpPhone();
    const { id: accountId, database, api, profile } = phone.account;
    await phone.account.sync.stop();
    await saveTestRide(phone);
    await profile.setDisplayName("Written after the ride");
    const log: string[] = [];
    phone.network.intercept("", ({ route, records }, forward) => {
      log.push([route, ...records.map(({ type }) => type)].join(" "));
      return forward();
    });
    const sync = createAccountSync({ services: phone.services, accountId, database, api, ...extensions(log) });
    sync.start();
    await sync.waitUntilIdle();
    await sync.close();
    return log;
  }

  it("sends a priority route's types first, and not to /sync/push", async () => {
    const log = await runCycleWith((log) => {
      const sendRecords: PushRoute["sendRecords"] = async (records) => {
        log.push(`priority ${records[0].type}`);
        return { results: [] };
      };
      return { priorityRoutes: [{ types: ["profile"], sendRecords }], refreshSteps: [] };
    });
    expect(log).toEqual(["priority profile", "POST /sync/push ride trackChunk", PULL]);
  });

  it("runs each refresh step after the pull, even if another fails", async () => {
    const log = await runCycleWith((log) => ({
      priorityRoutes: [],
      refreshSteps: [() => Promise.reject(new Error("Refresh failed")), async () => void log.push("refresh")],
    }));
    expect(log.slice(-2)).toEqual([PULL, "refresh"]);
  });
});
