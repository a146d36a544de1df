import ListFilter from "lucide-react-native/icons/list-filter";

import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Banner } from "../../common/Banner";
import { formatRiderName } from "../../events/ResultRow";
import { EMPTY_LOG_FILTER } from "./logFilter";
import { LOG_FLAGS } from "./logFlags";
import type { LogReviewState } from "./useLogReview";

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
      message={names.filter(Boolean).join(" · ") || "Filtered"}
      action={{ label: "Clear", onPress: () => setFilter(EMPTY_LOG_FILTER) }}
    />
  );
}
