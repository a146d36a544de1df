import { describe, expect, it } from "vitest";

import { getNextUpdatedAt, shouldAcceptRemote } from "./versionRules";

describe("getNextUpdatedAt", () => {
  it("uses the clock when it is ahead of the previous version", () => {
    expect(getNextUpdatedAt(500, { updatedAt: 100, deleted: false })).toBe(500);
  });

  it("adds 1 ms to a previous version that is ahead of the clock", () => {
    expect(getNextUpdatedAt(100, { updatedAt: 500, deleted: false })).toBe(501);
  });
});

describe("shouldAcceptRemote", () => {
  const synced = { updatedAt: 100, deleted: false, isUnsent: false };
  const unsent = { ...synced, isUnsent: true };

  it.each([
    ["accepts an unknown record", undefined, 1, false, true],
    ["accepts a newer version over an unsent edit", unsent, 101, false, true],
    ["keeps a newer unsent edit", unsent, 99, false, false],
    ["leaves a tie with an unsent edit to the server", unsent, 100, false, false],
    ["accepts the server's winner of a tie", synced, 100, false, true],
    ["keeps a synced version over an older one", synced, 99, false, false],
    ["accepts an older tombstone over an unsent edit", unsent, 1, true, true],
    ["keeps a tombstone over a newer edit", { ...unsent, deleted: true }, 999, false, false],
  ])("%s", (_name, local, updatedAt, deleted, expected) => {
    expect(shouldAcceptRemote(local, { updatedAt, deleted })).toBe(expected);
  });
});
