import ListFilter from "lucide-react-native/icons/list-filter";

import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Banner } from "../../common/Banner";
import { formatRiderName } from "../../events/ResultRow";
import { EMPTY_LOG_FILTER } from "./logFilter";
import { LOG_FLAGS } from "./logFlags";
import type { LogReviewState } from "./useLogReview";

const MAX_NAME_LENGTH = 24;

/** The banner does not scroll, so three names at their limit would leave no room for the list. */
function truncateName(name: string): string {
  const characters = Array.from(name);
  return characters.length > MAX_NAME_LENGTH ? `${characters.slice(0, MAX_NAME_LENGTH).join("").trim()}…` : name;
}

export function ActiveFilterBanner({
  event,
  state: { filter, setFilter, lookups },
}: {
  event: OrganisedEvent;
  state: LogReviewState;
}) {
  const rider = lookups.entrantsById.get(filter.riderId ?? "");
  const names = [
    rider && formatRiderName(rider.displayName),
    event.categories.find(({ id }) => id === filter.categoryId)?.name,
    event.tracks.find(({ id }) => id === filter.trackId)?.name,
    lookups.checkpointsById.get(filter.checkpointId ?? "")?.code,
    filter.flag === "none" ? "No flags" : LOG_FLAGS.find(({ flag }) => flag === filter.flag)?.name,
  ];
  return (
    <Banner
      tone="accent"
      icon={ListFilter}
      message={
        names
          .filter((name) => name !== undefined)
          .map(truncateName)
          .join(" · ") || "Filtered"
      }
      action={{ label: "Clear", onPress: () => setFilter(EMPTY_LOG_FILTER) }}
    />
  );
}
