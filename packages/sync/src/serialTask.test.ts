import { expect, it, vi } from "vitest";

import { createSerialTask } from "./serialTask";

async function startBlockedTask() {
  const firstRun = Promise.withResolvers<void>();
  const run = vi.fn(async () => {}).mockReturnValueOnce(firstRun.promise);
  const task = createSerialTask(run);
  task.requestRun();
  await vi.waitUntil(() => run.mock.calls.length === 1);
  return { task, run, firstRun };
}

it("starts no run while another is in progress", async () => {
  const { task, run } = await startBlockedTask();
  task.requestRun();
  await new Promise(setImmediate);
  expect(run).toHaveBeenCalledTimes(1);
});

it("answers all requests made during a run with one more run", async () => {
  const { task, run, firstRun } = await startBlockedTask();
  const requests = [task.requestRun(), task.requestRun(), task.requestRun()];
  firstRun.resolve();
  await Promise.all(requests);
  expect(run).toHaveBeenCalledTimes(2);
});

it("runs again after a failure", async () => {
  const { task, firstRun } = await startBlockedTask();
  firstRun.reject(new Error("First run failed"));
  await expect(task.requestRun()).resolves.toBeUndefined();
});
