import { describe, expect, it } from "vitest";

import { createTrackPoints, TRACK_START, TRACK_STARTED_AT } from "../../../../test/roadbookTracks";
import { offsetPosition } from "../geometry";
import { countUtf8Bytes, MAX_NOTE_LENGTH, MAX_ROADBOOK_BYTES, MAX_WAYPOINT_COUNT } from "../limits";
import { createDraftHistory, recordDraftEdit, undoDraftEdit } from "./draftHistory";
import { countTrackBytes, findExceededLimit } from "./draftLimits";
import { applyDraftEdit, createDraftFromRide, listOpenSuggestions, type RoadbookDraft } from "./roadbookDraft";
import { buildRoadbook } from "./roadbookRecord";
import { buildRideTrack } from "./roadbookTrack";
import { suggestTurns } from "./turnSuggestions";
import { createWaypoint } from "./waypoints";

const track = buildRideTrack(createTrackPoints([0, 1000], [90, 1000], [0, 1000]));

function createDraftAt(distancesM: number[], note: string | null = null): RoadbookDraft {
  const waypoints = distancesM.map((distanceM, index) => ({
    ...createWaypoint(track, { distanceM, note }),
    id: `${index}`,
  }));
  return { title: "Ridge", waypoints, dismissedSuggestionDistancesM: [] };
}

function listDistancesM({ waypoints }: RoadbookDraft): number[] {
  return waypoints.map((waypoint) => Math.round(waypoint.routeDistanceM));
}

describe("createDraftFromRide", () => {
  it("holds a start, the ride's photos and notes in ride order, and a finish", () => {
    const { waypoints } = createDraftFromRide(track, "Ridge", [
      { ...offsetPosition(TRACK_START, 0, 700), createdAt: TRACK_STARTED_AT + 70_000, note: "Gate", photoId: null },
      { ...offsetPosition(TRACK_START, 0, 300), createdAt: TRACK_STARTED_AT + 30_000, note: null, photoId: "photo" },
    ]);
    expect(waypoints).toMatchObject([
      { routeDistanceM: 0, note: "Start" },
      { routeDistanceM: expect.closeTo(300, 0), photoId: "photo" },
      { routeDistanceM: expect.closeTo(700, 0), note: "Gate" },
      { routeDistanceM: expect.closeTo(3000, 0), note: "Finish", instruction: "stop" },
    ]);
  });
});

describe("createWaypoint", () => {
  it.each([
    { distanceM: 500, instruction: "straight" },
    { distanceM: 1000, instruction: "right" },
    { distanceM: 2000, instruction: "left" },
  ])("prefills $instruction at $distanceM m", ({ distanceM, instruction }) => {
    expect(createWaypoint(track, { distanceM }).instruction).toBe(instruction);
  });
});

describe("applyDraftEdit", () => {
  it.each([
    { order: [500, 900], distanceM: 700, expected: [500, 700, 900] },
    { order: [500, 900], distanceM: 100, expected: [100, 500, 900] },
    { order: [500, 900], distanceM: 1200, expected: [500, 900, 1200] },
    { order: [900, 500], distanceM: 100, expected: [900, 500, 100] },
    { order: [500], distanceM: 100, expected: [100, 500] },
    { order: [], distanceM: 100, expected: [100] },
  ])("adds $distanceM m to $order where the legs pass it", ({ order, distanceM, expected }) => {
    const waypoints = [createWaypoint(track, { distanceM })];
    expect(listDistancesM(applyDraftEdit(track, createDraftAt(order), { type: "add", waypoints }))).toEqual(expected);
  });

  it("stops a move at the end of the track", () => {
    const draft = applyDraftEdit(track, createDraftAt([4, 900]), { type: "move", waypointId: "0", offsetM: -10 });
    expect(listDistancesM(draft)).toEqual([0, 900]);
  });

  it("reorders without moving a waypoint along the track", () => {
    const draft = applyDraftEdit(track, createDraftAt([0, 500, 900]), { type: "reorder", waypointId: "0", toIndex: 1 });
    expect(listDistancesM(draft)).toEqual([500, 0, 900]);
  });

  it("sorts into ride order", () => {
    expect(listDistancesM(applyDraftEdit(track, createDraftAt([900, 0, 500]), { type: "sort" }))).toEqual([
      0, 500, 900,
    ]);
  });
});

describe("listOpenSuggestions", () => {
  const suggestions = suggestTurns(track);

  it("omits a suggestion that a waypoint covers", () => {
    expect(listOpenSuggestions(suggestions, createDraftAt([0, 1020]))).toEqual(suggestions.slice(1));
  });

  it("keeps a turn that lies 28 m after a waypoint, whose instruction is straight", () => {
    expect(listOpenSuggestions(suggestions, createDraftAt([0, 972]))).toEqual(suggestions);
  });

  it("omits a dismissed suggestion", () => {
    const draft = applyDraftEdit(track, createDraftAt([0]), { type: "dismiss", suggestions: suggestions.slice(1) });
    expect(listOpenSuggestions(suggestions, draft)).toEqual(suggestions.slice(0, 1));
  });
});

describe("undoDraftEdit", () => {
  it("undoes consecutive keystrokes in one field together", () => {
    const draft = createDraftAt([0, 900]);
    const history = ["G", "Ga", "Gate"].reduce(
      (current, note) => recordDraftEdit(track, current, { type: "update", waypointId: "0", details: { note } }),
      createDraftHistory(draft),
    );
    expect(undoDraftEdit(history).draft).toBe(draft);
  });
});

describe("findExceededLimit", () => {
  const trackBytes = countTrackBytes(track);

  it.each([
    { waypointCount: MAX_WAYPOINT_COUNT, expected: null },
    { waypointCount: MAX_WAYPOINT_COUNT + 1, expected: "waypointCount" },
  ])("returns $expected for $waypointCount waypoints", ({ waypointCount, expected }) => {
    const draft = createDraftAt(Array.from({ length: waypointCount }, (_, index) => index));
    expect(findExceededLimit(draft, trackBytes)).toBe(expected);
  });

  it("accepts only drafts whose record fits MAX_ROADBOOK_BYTES", () => {
    const fullDraft = createDraftAt(
      Array.from({ length: 130 }, (_, index) => index * 20),
      "🏍".repeat(MAX_NOTE_LENGTH),
    );
    const waypoints = [...fullDraft.waypoints];
    while (findExceededLimit({ ...fullDraft, waypoints }, trackBytes) === "byteCount") waypoints.pop();
    const roadbook = buildRoadbook(track, { title: "Ridge", status: "draft", sourceRideId: null, waypoints });
    expect(waypoints.length).toBeLessThan(130);
    expect(countUtf8Bytes(JSON.stringify(roadbook))).toBeLessThanOrEqual(MAX_ROADBOOK_BYTES);
  });
});
