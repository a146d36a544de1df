import { describe, expect, it } from "vitest";

import { createDraftWriteQueue } from "./draftWriteQueue";

function createRecordingQueue() {
  const writtenNames: string[] = [];
  const createWrite = (name: string) => async () => void writtenNames.push(name);
  return { queue: createDraftWriteQueue(), writtenNames, createWrite };
}

describe("createDraftWriteQueue", () => {
  it("runs only the last write of a burst", async () => {
    const { queue, writtenNames, createWrite } = createRecordingQueue();
    await Promise.all(["G", "Ga", "Gate"].map((name) => queue.scheduleWrite(createWrite(name))));
    expect(writtenNames).toEqual(["Gate"]);
  });

  it("runs a save after the scheduled write", async () => {
    const { queue, writtenNames, createWrite } = createRecordingQueue();
    await Promise.all([queue.scheduleWrite(createWrite("draft")), queue.runAfterWrites(createWrite("save"))]);
    expect(writtenNames).toEqual(["draft", "save"]);
  });

  it("continues after a failed write", async () => {
    const { queue, writtenNames, createWrite } = createRecordingQueue();
    await expect(queue.scheduleWrite(() => Promise.reject(new Error("SQLITE_FULL")))).rejects.toThrow("SQLITE_FULL");
    await queue.scheduleWrite(createWrite("draft"));
    expect(writtenNames).toEqual(["draft"]);
  });
});
