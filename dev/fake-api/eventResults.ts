import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { createConflictError } from "./errors";
import { countPendingLogs, listRiderLogs } from "./eventLogs";
import { type FakeEvent, findEntry, getDisplayName } from "./eventModel";
import type { FakeState, OwnedData } from "./state";

type RiderResult = Required<Schemas["RiderResult"]>;

function getRiderFields(state: FakeState, event: FakeEvent, riderId: string) {
  const prize = state.listData("prize").find((prize) => prize.eventId === event.id && prize.riderId === riderId);
  return { riderId, displayName: getDisplayName(state, riderId), prize: prize?.name ?? null };
}

function scoreEntry(
  state: FakeState,
  event: FakeEvent,
  { ownerId, categoryId }: OwnedData<"participation">,
): RiderResult {
  const checkpoints = listRiderLogs(state, event, ownerId)
    .flatMap(({ checkpointId, review, loggedAt, isManual }) =>
      event.checkpoints
        .filter(({ id, archived }) => id === checkpointId && !archived && review === "accepted")
        .map(({ code, trackId, trackName, points }) => ({
          checkpointId,
          code,
          trackId,
          trackName,
          points,
          loggedAt,
          isManual,
        })),
    )
    .sort((first, second) => first.loggedAt - second.loggedAt);
  const completions = state
    .listData("trackCompletion")
    .filter((item) => item.eventId === event.id && item.ownerId === ownerId);
  const result = {
    ...getRiderFields(state, event, ownerId),
    categoryId,
    rank: 0,
    points: checkpoints.reduce((sum, { points }) => sum + points, 0),
    checkpointCount: checkpoints.length,
    tracksCompleted: completions.length,
    lastLoggedAt: checkpoints.at(-1)?.loggedAt ?? null,
  };
  return { result, checkpoints };
}

function compareScores({ result: first }: RiderResult, { result: second }: RiderResult): number {
  const getTieBreakTime = ({ lastLoggedAt }: Schemas["Result"]) => lastLoggedAt ?? Number.MAX_SAFE_INTEGER;
  return second.points - first.points || getTieBreakTime(first) - getTieBreakTime(second);
}

function computeResults(state: FakeState, event: FakeEvent): RiderResult[] {
  if (!event.isListed) throw createConflictError("event_not_published");
  if (event.publication === "cancelled") throw createConflictError("event_cancelled");
  return event.categories.flatMap((category) => {
    const entries = event.entries.filter(({ categoryId }) => categoryId === category.id);
    const scored = entries.map((entry) => scoreEntry(state, event, entry)).sort(compareScores);
    for (const rider of scored) rider.result.rank = scored.findIndex((other) => compareScores(other, rider) === 0) + 1;
    return scored;
  });
}

/** Returns the published results of the riders who still have an account, with their current names and prizes. */
export function listPublishedResults(state: FakeState, event: FakeEvent): RiderResult[] {
  return (state.resultsByEventId.get(event.id)?.riderResults ?? [])
    .filter(({ result }) => findEntry(event, result.riderId))
    .map(({ result, checkpoints }) => ({
      result: { ...result, ...getRiderFields(state, event, result.riderId) },
      checkpoints,
    }));
}

export function previewResults(state: FakeState, event: FakeEvent): Schemas["ResultPreviewPage"] {
  const published = listPublishedResults(state, event);
  const items = computeResults(state, event).map(({ result }) => {
    const publishedRank = published.find((other) => other.result.riderId === result.riderId)?.result.rank ?? null;
    const isRankChanged = publishedRank !== null && publishedRank !== result.rank;
    return { result, publishedRank, isPrizeRankChanged: result.prize !== null && isRankChanged };
  });
  return { items, pendingLogCount: countPendingLogs(state, event), nextCursor: null };
}

export function publishResults(state: FakeState, event: FakeEvent): Schemas["ResultPublication"] {
  const [publishedAt, riderResults] = [Date.now(), computeResults(state, event)];
  state.resultsByEventId.set(event.id, { publishedAt, riderResults });
  return { publishedAt, resultCount: riderResults.length, pendingLogCount: countPendingLogs(state, event) };
}
