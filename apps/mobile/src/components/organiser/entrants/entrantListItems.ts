import type { Entrant } from "../../../repositories/organiser/entryRepository";
import type { Category } from "../../../repositories/organiser/organisedEvent";
import { formatRiderName } from "../../events/ResultRow";

export type EntrantListItem =
  | { kind: "category"; key: string; name: string; entrantCount: number }
  | { kind: "entrant"; key: string; entrant: Entrant };

/** Groups entrants by category, keeping their order. Late entrants of a removed category come last. */
export function buildEntrantListItems(
  categories: readonly Category[],
  entrants: readonly Entrant[],
): EntrantListItem[] {
  const groups = new Map(categories.map(({ id, name }) => [id, { name, members: [] as Entrant[] }]));
  for (const entrant of entrants) {
    const group = groups.get(entrant.categoryId) ?? { name: "Removed category", members: [] };
    group.members.push(entrant);
    groups.set(entrant.categoryId, group);
  }
  return [...groups].flatMap(([key, { name, members }]): EntrantListItem[] => {
    if (members.length === 0) return [];
    return [
      { kind: "category", key, name, entrantCount: members.length },
      ...members.map((entrant) => ({ kind: "entrant" as const, key: entrant.riderId, entrant })),
    ];
  });
}

export function sortEntrants(entrants: readonly Entrant[]): Entrant[] {
  const { compare } = new Intl.Collator("en", { numeric: true });
  return [...entrants].sort((first, second) =>
    compare(formatRiderName(first.displayName), formatRiderName(second.displayName)),
  );
}
