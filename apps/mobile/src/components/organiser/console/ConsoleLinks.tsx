import { useNavigation } from "@react-navigation/native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ListChecks from "lucide-react-native/icons/list-checks";
import Megaphone from "lucide-react-native/icons/megaphone";
import Route from "lucide-react-native/icons/route";
import Tags from "lucide-react-native/icons/tags";
import Trophy from "lucide-react-native/icons/trophy";
import Users from "lucide-react-native/icons/users";
import { Fragment } from "react";

import { formatTimeAgo } from "../../../formatting/dates";
import { formatCount, formatNumber } from "../../../formatting/quantities";
import type { EventTrack, OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { ListRow } from "../../common/ListRow";
import { SectionLabel } from "../../common/SectionLabel";
import { RowGroup } from "../shared/RowGroup";
import type { ConsoleSummary } from "./useConsoleSummary";

type ConsoleLinksProps = { event: OrganisedEvent; summary: ConsoleSummary; now: number };

function describeEntrants(entrantCount: number | undefined): string {
  if (entrantCount === undefined) return "Not loaded yet";
  return entrantCount === 0 ? "None yet" : formatCount(entrantCount, "rider");
}

function describeTracks(tracks: readonly EventTrack[]): string {
  if (tracks.length === 0) return "None yet";
  const checkpointCount = tracks.reduce((sum, track) => sum + track.checkpointCount, 0);
  return `${formatCount(tracks.length, "track")} · ${formatCount(checkpointCount, "checkpoint")}`;
}

export function ConsoleLinks({ event, summary, now }: ConsoleLinksProps) {
  const navigation = useNavigation();
  const { entrantCount, updateCount, resultsPublishedAt } = summary;
  const isDraft = event.publication === "draft";

  const runningLinks = [
    { route: "LogReview", title: "Checkpoint logs", icon: ListChecks, subtitle: "Accept, reject or record one" },
    {
      route: "EventResults",
      title: "Results and prizes",
      icon: Trophy,
      subtitle: resultsPublishedAt === null ? "Not published" : `Published ${formatTimeAgo(resultsPublishedAt, now)}`,
    },
    {
      route: "EventEntrants",
      title: "Entrants",
      icon: Users,
      subtitle: describeEntrants(entrantCount),
    },
  ] as const;
  const updatesLink = {
    route: "EventUpdates",
    title: "Updates",
    icon: Megaphone,
    subtitle: updateCount ? `${formatNumber(updateCount)} posted` : "None yet",
  } as const;
  const setupLinks = [
    {
      route: "EventForm",
      title: "Details, hours and safety",
      icon: CalendarClock,
      subtitle: event.locationText || "No location yet",
    },
    {
      route: "EventCategories",
      title: "Categories",
      icon: Tags,
      subtitle:
        event.categories.length > 0 ? formatCount(event.categories.length, "category", "categories") : "None yet",
    },
    { route: "EventTracks", title: "Tracks and checkpoints", icon: Route, subtitle: describeTracks(event.tracks) },
  ] as const;
  const sections = isDraft
    ? [{ title: "Set up", links: [...setupLinks, updatesLink] }]
    : [
        { title: "Run the event", links: [...runningLinks, updatesLink] },
        { title: "Set up", links: setupLinks },
      ];

  return sections.map(({ title, links }) => (
    <Fragment key={title}>
      <SectionLabel title={title} className="mt-2" />
      <RowGroup>
        {links.map(({ route, ...row }) => (
          <ListRow key={route} {...row} hasChevron onPress={() => navigation.navigate(route, { eventId: event.id })} />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
