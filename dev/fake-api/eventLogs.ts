import { findCheckpointInRange } from "@gravelnote/domain/checkpoints";
import { HOUR_MS } from "@gravelnote/domain/durations";
import { applyLogReviews } from "@gravelnote/domain/events";
import { computeDistanceM } from "@gravelnote/domain/geometry";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { type FakeEvent, getDisplayName } from "./eventModel";
import type { FakeState, OwnedData } from "./state";

const MAX_UNFLAGGED_ACCURACY_M = 30;
const MAX_UNFLAGGED_DELAY_MS = 24 * HOUR_MS;

function toPendingLog(state: FakeState, event: FakeEvent, log: OwnedData<"checkpointLog">): Schemas["EventLog"][] {
  const { eventId: _eventId, ownerId, mocked, ...fields } = log;
  const checkpoint = event.checkpoints.find(({ id }) => id === log.checkpointId);
  if (!checkpoint || event.startsAt === null || event.endsAt === null) return [];
  const receivedAt = state.receiveTimesById.get(log.id) ?? 0;
  const checks: [Schemas["LogFlag"], boolean][] = [
    ["mocked_location", mocked],
    ["out_of_range", findCheckpointInRange([checkpoint], { ...log, t: log.loggedAt }) === null],
    ["outside_hours", log.loggedAt < event.startsAt || log.loggedAt > event.endsAt],
    ["archived_checkpoint", checkpoint.archived],
    ["logged_in_future", log.loggedAt > receivedAt],
    ["received_late", receivedAt - event.endsAt > MAX_UNFLAGGED_DELAY_MS],
    ["low_accuracy", log.accuracyM > MAX_UNFLAGGED_ACCURACY_M],
  ];
  const flags = checks.filter(([, isRaised]) => isRaised).map(([flag]) => flag);
  const rider = { riderId: ownerId, displayName: getDisplayName(state, ownerId) };
  const distanceM = computeDistanceM(log, checkpoint);
  return [{ ...fields, ...rider, receivedAt, distanceM, flags, review: "pending", reason: null, decidedAt: null }];
}

export function listEventLogs(state: FakeState, event: FakeEvent): Schemas["EventLog"][] {
  const logs = state.listData("checkpointLog").flatMap((log) => toPendingLog(state, event, log));
  return applyLogReviews(
    logs,
    state.listData("logReview").filter(({ eventId }) => eventId === event.id),
  );
}

export function countPendingLogs(state: FakeState, event: FakeEvent): number {
  return listEventLogs(state, event).filter(({ review }) => review === "pending").length;
}

/** Returns one log for each checkpoint: the manual log if there is one, or else the rider's own. */
export function listRiderLogs(state: FakeState, event: FakeEvent, riderId: string): Schemas["RiderLog"][] {
  const ownLogs = listEventLogs(state, event).filter((log) => log.riderId === riderId);
  const manualLogs = state.listData("manualLog").filter((log) => log.riderId === riderId && !log.withdrawn);
  return event.checkpoints.flatMap(({ id: checkpointId, code, trackName }): Schemas["RiderLog"][] => {
    const checkpoint = { checkpointId, code, trackName };
    const manual = manualLogs.find((log) => log.checkpointId === checkpointId);
    if (manual)
      return [{ ...checkpoint, loggedAt: manual.loggedAt, review: "accepted", reason: manual.reason, isManual: true }];
    const own = ownLogs.find((log) => log.checkpointId === checkpointId);
    return own
      ? [{ ...checkpoint, loggedAt: own.loggedAt, review: own.review, reason: own.reason, isManual: false }]
      : [];
  });
}
