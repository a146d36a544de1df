import { describe, expect, test } from "vitest";

import { canRemoveCheckpoint, type EventDraft, listMissingRequirements } from "./publishing";

const visibleTrack = { roadbookId: "roadbook", checkpointCount: 1 };
const completeDraft: EventDraft = { startsAt: 1000, endsAt: 2000, categoryCount: 1, tracks: [visibleTrack] };

describe("listMissingRequirements", () => {
  test("lists nothing for a complete draft", () => {
    expect(listMissingRequirements(completeDraft)).toEqual([]);
  });

  test("lists every requirement for an empty draft", () => {
    const missing = listMissingRequirements({ startsAt: null, endsAt: null, categoryCount: 0, tracks: [] });

    expect(missing).toEqual(["hours", "category", "track", "roadbook", "checkpoint"]);
  });

  test("lists the roadbook for a track that has only a checkpoint", () => {
    const tracks = [{ ...visibleTrack, roadbookId: null }];

    expect(listMissingRequirements({ ...completeDraft, tracks })).toEqual(["roadbook"]);
  });

  test("requires the roadbook and the checkpoint on the same track", () => {
    const tracks = [
      { ...visibleTrack, roadbookId: null },
      { ...visibleTrack, checkpointCount: 0 },
    ];

    expect(listMissingRequirements({ ...completeDraft, tracks })).toEqual(["checkpoint"]);
  });
});

describe("canRemoveCheckpoint", () => {
  test("refuses the last checkpoint of a track that riders see", () => {
    expect(canRemoveCheckpoint("published", visibleTrack)).toBe(false);
  });

  test("allows one of two checkpoints", () => {
    expect(canRemoveCheckpoint("published", { ...visibleTrack, checkpointCount: 2 })).toBe(true);
  });

  test("allows the last checkpoint in a draft", () => {
    expect(canRemoveCheckpoint("draft", visibleTrack)).toBe(true);
  });

  test("allows the last checkpoint of a track without a roadbook", () => {
    expect(canRemoveCheckpoint("published", { ...visibleTrack, roadbookId: null })).toBe(true);
  });
});
