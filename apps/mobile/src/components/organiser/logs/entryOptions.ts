import { formatCount } from "../../../formatting/quantities";
import type { CheckpointLabel, Entrant } from "../../../repositories/organiser/entryRepository";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { formatRiderName } from "../../events/ResultRow";
import { sortEntrants } from "../entrants/entrantListItems";
import type { Option } from "../shared/OptionSheet";

export function listRiderOptions({ categories }: OrganisedEvent, entrants: readonly Entrant[]): Option[] {
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  return sortEntrants(entrants).map(({ riderId, displayName, categoryId }) => ({
    id: riderId,
    title: formatRiderName(displayName),
    subtitle: categoryNames.get(categoryId),
  }));
}

export function listCheckpointOptions(checkpoints: readonly CheckpointLabel[]): Option[] {
  return checkpoints.map(({ id, code, trackName, points, isArchived }) => ({
    id,
    title: code,
    subtitle: `${trackName} · ${isArchived ? "Removed" : formatCount(points, "point")}`,
  }));
}
