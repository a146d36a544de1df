import type { Schemas } from "../../../api/schemas";
import type { CheckpointLabel, Entrant } from "../../../repositories/organiser/entryRepository";

export type LogFlag = Schemas["LogFlag"];

/** A null field matches every log. */
export type LogFilter = {
  flag: LogFlag | "none" | null;
  riderId: string | null;
  categoryId: string | null;
  trackId: string | null;
  checkpointId: string | null;
};

export const EMPTY_LOG_FILTER: LogFilter = {
  flag: null,
  riderId: null,
  categoryId: null,
  trackId: null,
  checkpointId: null,
};

export type LogLookups = {
  entrantsById: ReadonlyMap<string, Entrant>;
  checkpointsById: ReadonlyMap<string, CheckpointLabel>;
};

type FilterableLog = { riderId: string; checkpointId: string; flags?: readonly LogFlag[] };

export function filterLogs<Log extends FilterableLog>(
  logs: readonly Log[],
  filter: LogFilter,
  lookups: LogLookups,
): Log[] {
  const { flag, riderId, categoryId, trackId, checkpointId } = filter;
  return logs.filter(
    (log) =>
      (flag === null || (flag === "none" ? !log.flags?.length : log.flags?.includes(flag))) &&
      (riderId === null || log.riderId === riderId) &&
      (checkpointId === null || log.checkpointId === checkpointId) &&
      (categoryId === null || lookups.entrantsById.get(log.riderId)?.categoryId === categoryId) &&
      (trackId === null || lookups.checkpointsById.get(log.checkpointId)?.trackId === trackId),
  );
}

export function hasActiveFilter(filter: LogFilter): boolean {
  return Object.values(filter).some((value) => value !== null);
}
