import { isTrackVisibleToRiders } from "@gravelnote/domain/events";

import type { FakeState, OwnedData, RecordType } from "./state";

const DELETED_ORGANISER_ID = "deleted";
const RETAINED_TYPES: RecordType[] = [
  "event",
  "category",
  "eventTrack",
  "checkpoint",
  "eventUpdate",
  "logReview",
  "manualLog",
  "prize",
];

export type FakeEvent = ReturnType<typeof assembleEvent>;

/** Gathers an event's records. The fake keeps no tables of its own, so every request starts here. */
function assembleEvent(state: FakeState, event: OwnedData<"event">) {
  const isInEvent = ({ eventId }: { eventId: string }) => eventId === event.id;
  const compareOrder = (first: { order: number }, second: { order: number }) => first.order - second.order;
  const categories = state.listData("category").filter(isInEvent).sort(compareOrder);
  const tracks = state.listData("eventTrack").filter(isInEvent).sort(compareOrder);
  const checkpoints = tracks.flatMap((track) =>
    state
      .listData("checkpoint")
      .filter(({ trackId }) => trackId === track.id)
      .sort(compareOrder)
      .map((checkpoint) => ({ ...checkpoint, trackName: track.name, archived: checkpoint.archived || track.archived })),
  );
  const visibleTracks = tracks
    .map((track) => ({
      ...track,
      roadbook: state.listData("roadbook").find(({ id }) => id === track.roadbookId),
      checkpoints: checkpoints.filter(({ trackId, archived }) => trackId === track.id && !archived),
    }))
    .filter(({ roadbookId, checkpoints }) =>
      isTrackVisibleToRiders({ roadbookId, checkpointCount: checkpoints.length }),
    );
  const isComplete = categories.length > 0 && checkpoints.length > 0 && tracks.some((track) => track.roadbookId);
  const isListed = event.publication !== "draft" && isComplete;
  const entries = state.listData("participation").filter(isInEvent);
  return { ...event, isListed, categories, checkpoints, visibleTracks, entries };
}

export function listEvents(state: FakeState): FakeEvent[] {
  return state.listData("event").map((event) => assembleEvent(state, event));
}

export function findEvent(state: FakeState, eventId: string): FakeEvent | undefined {
  const event = state.listData("event").find(({ id }) => id === eventId);
  return event && assembleEvent(state, event);
}

export function findEntry(event: FakeEvent | undefined, riderId: string): OwnedData<"participation"> | undefined {
  return event?.entries.find(({ ownerId }) => ownerId === riderId);
}

export function getDisplayName(state: FakeState, userId: string): string | null {
  return state.accountsById.get(userId)?.user.displayName ?? null;
}

/** Closes the events that others joined and takes their records from the organiser, whose deletion then spares them. */
export function releaseOrganisedEvents(state: FakeState, organiserId: string): void {
  const closedAt = Date.now() - 1;
  const joinedEvents = listEvents(state).filter(({ entries }) =>
    entries.some(({ ownerId }) => ownerId !== organiserId),
  );
  for (const stored of state.listRecords()) {
    const { record } = stored;
    if (stored.ownerId !== organiserId || !RETAINED_TYPES.includes(record.type)) continue;
    if (record.type === "event" && record.data) {
      if (!joinedEvents.some(({ id }) => id === record.id)) continue;
      record.data.startsAt = Math.min(record.data.startsAt ?? closedAt, closedAt);
      record.data.endsAt = Math.min(record.data.endsAt ?? closedAt, closedAt);
    }
    stored.ownerId = DELETED_ORGANISER_ID;
  }
}
