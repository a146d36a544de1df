import type { Schemas } from "../../../api/schemas";
import type { RiderEvent } from "../../../repositories/events/riderEvent";
import { buildResultListItems, type ResultListItem } from "../resultListItems";
import type { EventDetails } from "./useEventDetail";

export const DETAIL_TABS = [
  { value: "tracks", label: "Tracks" },
  { value: "about", label: "About" },
  { value: "updates", label: "Updates" },
  { value: "results", label: "Results" },
] as const;

export type DetailTab = (typeof DETAIL_TABS)[number]["value"];

export type DetailListItem =
  | { kind: "update"; key: string; update: Pick<Schemas["Update"], "title" | "body" | "postedAt"> }
  | ResultListItem<Schemas["Result"]>;

export function getInitialTab(event: RiderEvent): DetailTab {
  return event.resultsPublishedAt === null ? "tracks" : "results";
}

/** Updates and results can be long, so they are rows of the list. The other tabs are part of its header. */
export function buildDetailListItems(tab: DetailTab, { event, updates, results }: EventDetails): DetailListItem[] {
  if (tab === "updates") return (updates ?? []).map((update) => ({ kind: "update", key: update.id, update }));
  if (tab !== "results") return [];
  const ownCategories = event.categories.filter(({ id }) => id === event.categoryId);
  return buildResultListItems([...ownCategories, ...event.categories], results ?? []);
}
