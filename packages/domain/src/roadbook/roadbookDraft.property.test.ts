import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createTrackPoints } from "../../../../test/roadbookTracks";
import { computeDistanceM, getPositionAtDistance, measurePolyline, slicePolyline } from "../geometry";
import { createDraftHistory, type DraftHistory, recordDraftEdit, undoDraftEdit } from "./draftHistory";
import { buildNavigationRoute } from "./navigationRoute";
import { createDraftFromRide, type DraftEdit, MOVE_STEP_M, rebaseDraft } from "./roadbookDraft";
import { buildRoadbook, MIN_WAYPOINT_COUNT } from "./roadbookRecord";
import { buildRoadbookRows, buildWaypointRows } from "./roadbookRows";
import { buildRideTrack } from "./roadbookTrack";
import { createWaypoint } from "./waypoints";

// The last road repeats the one before it, in reverse.
const track = buildRideTrack(createTrackPoints([0, 600], [70, 400], [160, 500], [340, 500]));
const initialDraft = createDraftFromRide(track, "Ridge", []);

const stepArbitrary = fc.record({
  type: fc.constantFrom("add", "add", "move", "reorder", "delete", "sort", "undo"),
  index: fc.nat(),
  amount: fc.integer({ min: 0, max: 2000 }),
});
type EditStep = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createEdit({ draft }: DraftHistory, { type, index, amount }: EditStep): DraftEdit {
  const waypointId = draft.waypoints[index % draft.waypoints.length]?.id ?? "";
  if (type === "add") return { type, waypoints: [createWaypoint(track, { distanceM: amount })] };
  if (type === "move") return { type, waypointId, offsetM: ((amount % 41) - 20) * MOVE_STEP_M, rebaseDraft };
  if (type === "reorder") return { type, waypointId, toIndex: amount % (draft.waypoints.length + 1) };
  return type === "delete" ? { type, waypointId } : { type: "sort" };
}

function applyStep(history: DraftHistory, step: EditStep): DraftHistory {
  return step.type === "undo" ? undoDraftEdit(history) : recordDraftEdit(track, history, createEdit(history, step));
}

const historyArbitrary = fc
  .array(stepArbitrary, { maxLength: 40, size: "max" })
  .map((steps) => steps.reduce(applyStep, createDraftHistory(initialDraft)));
const rowsArbitrary = historyArbitrary.map(({ draft }) => buildWaypointRows(track, draft.waypoints));
const savedArbitrary = historyArbitrary
  .filter(({ draft }) => draft.waypoints.length >= MIN_WAYPOINT_COUNT)
  .map(({ draft }) => ({ draft, roadbook: buildRoadbook(track, { ...draft, status: "draft", sourceRideId: null }) }));

describe("after any sequence of add, move, reorder, delete, sort and undo", () => {
  it("numbers distinct waypoints contiguously from 1", async () => {
    await fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        expect(rows.map((row) => row.number)).toEqual(rows.map((_, index) => index + 1));
        expect(new Set(rows.map((row) => row.waypoint.id)).size).toBe(rows.length);
      }),
    );
  });

  it("gives each leg the length of the track between its waypoints", async () => {
    await fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        rows.forEach(({ waypoint, legM }, index) => {
          const previous = rows[index - 1]?.waypoint ?? waypoint;
          const leg = measurePolyline(slicePolyline(track.line, previous.routeDistanceM, waypoint.routeDistanceM));
          expect(legM).toBeCloseTo(leg.lengthM, 1);
        });
      }),
    );
  });

  it("gives each total the running sum of the legs", async () => {
    await fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        rows.forEach(({ legM, totalM }, index) => {
          expect(totalM).toBeCloseTo((rows[index - 1]?.totalM ?? 0) + legM, 6);
        });
      }),
    );
  });

  it("restores the draft when the next edit is undone", async () => {
    await fc.assert(
      fc.property(historyArbitrary, stepArbitrary, (history, step) => {
        expect(undoDraftEdit(recordDraftEdit(track, history, createEdit(history, step))).draft).toBe(history.draft);
      }),
    );
  });

  it("keeps the totals when saved", async () => {
    await fc.assert(
      fc.property(savedArbitrary, ({ draft, roadbook }) => {
        const expectedTotalsM = buildWaypointRows(track, draft.waypoints).map((row) => row.totalM);
        expect(buildRoadbookRows(roadbook).map((row) => row.totalM)).toEqual(expectedTotalsM);
      }),
    );
  });

  it("reopens a saved roadbook at the same positions of its ride", async () => {
    await fc.assert(
      fc.property(savedArbitrary, ({ draft, roadbook }) => {
        expect(rebaseDraft({ ...draft, waypoints: roadbook.waypoints }, roadbook.sourceOffsetM, track)).toEqual(draft);
      }),
    );
  });

  it("passes each waypoint at its total along the navigation route", async () => {
    await fc.assert(
      fc.property(savedArbitrary, ({ roadbook }) => {
        const { points, waypointDistancesM } = buildNavigationRoute(roadbook);
        const line = measurePolyline(points);
        roadbook.waypoints.forEach((waypoint, index) => {
          const position = getPositionAtDistance(line, waypointDistancesM[index] ?? Number.NaN);
          expect(computeDistanceM(position, waypoint)).toBeLessThan(1);
        });
      }),
    );
  });
});
