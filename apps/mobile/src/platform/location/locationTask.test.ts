import type { Fix } from "@gravelnote/domain/recording";
import { defineTask, type TaskManagerError } from "expo-task-manager";

import { createNativeLocation } from "../../../../../test/mobile/nativeLocations";
import { defineLocationTask, LOCATION_TASK_NAME } from "./locationTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

function setUpTask(storeFixes: (fixes: Fix[]) => Promise<void>) {
  defineLocationTask(storeFixes);
  const executor = jest.mocked(defineTask).mock.lastCall?.[1];
  const executionInfo = { eventId: "1", taskName: LOCATION_TASK_NAME };
  return {
    deliverBatch: async (timestamp: number) =>
      executor?.({ data: { locations: [createNativeLocation(timestamp)] }, error: null, executionInfo }),
    deliverError: async (error: TaskManagerError) => executor?.({ data: null, error, executionInfo }),
  };
}

test("stores the fixes of a batch", async () => {
  const storeFixes = jest.fn().mockResolvedValue(undefined);
  await setUpTask(storeFixes).deliverBatch(1000);
  expect(storeFixes).toHaveBeenCalledWith([expect.objectContaining({ t: 1000 })]);
});

test("stores nothing for an error without data", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const storeFixes = jest.fn();
  await setUpTask(storeFixes).deliverError({ code: 0, message: "kCLErrorLocationUnknown" });
  expect(storeFixes).not.toHaveBeenCalled();
});

test("stores overlapping batches one at a time", async () => {
  const events: string[] = [];
  const { deliverBatch } = setUpTask(async ([fix]) => {
    events.push(`begin ${fix?.t}`);
    await new Promise(setImmediate);
    events.push(`end ${fix?.t}`);
  });
  await Promise.all([deliverBatch(1), deliverBatch(2)]);
  expect(events).toEqual(["begin 1", "end 1", "begin 2", "end 2"]);
});

test("stores the batch after one that failed", async () => {
  const storeFixes = jest.fn().mockRejectedValueOnce(new Error("disk full")).mockResolvedValue(undefined);
  const { deliverBatch } = setUpTask(storeFixes);
  const outcomes = await Promise.allSettled([deliverBatch(1), deliverBatch(2)]);
  expect(outcomes.map((outcome) => outcome.status)).toEqual(["rejected", "fulfilled"]);
});
