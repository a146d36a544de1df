import type { Review } from "@gravelnote/domain/events";

import type { EventLog, ManualLog } from "../../../repositories/organiser/entryRepository";

export type LogListItem =
  | { kind: "section"; key: string; title: string; count: number }
  | { kind: "log"; key: string; log: EventLog }
  | { kind: "manual"; key: string; log: ManualLog };

function buildSection(title: string, items: LogListItem[]): LogListItem[] {
  return items.length === 0 ? [] : [{ kind: "section", key: title, title, count: items.length }, ...items];
}

function toItems(logs: readonly EventLog[]): LogListItem[] {
  return logs.map((log) => ({ kind: "log", key: log.id, log }));
}

/** `logs` all have `review`. Flagged logs lead the pending ones; the latest decisions lead the others. */
export function buildLogListItems(
  review: Review,
  logs: readonly EventLog[],
  manualLogs: readonly ManualLog[],
): LogListItem[] {
  if (review === "pending") {
    return [
      ...buildSection("Need a look", toItems(logs.filter(({ flags }) => flags.length > 0))),
      ...buildSection("In range and on time", toItems(logs.filter(({ flags }) => flags.length === 0))),
    ];
  }
  const decidedItems = toItems([...logs].sort((first, second) => (second.decidedAt ?? 0) - (first.decidedAt ?? 0)));
  if (review === "rejected") return buildSection("Rejected logs", decidedItems);
  return [
    ...buildSection(
      "Recorded by you",
      manualLogs.map((log) => ({ kind: "manual", key: log.id, log })),
    ),
    ...buildSection("Accepted logs", decidedItems),
  ];
}
