import Route from "lucide-react-native/icons/route";

import { useActiveRun } from "../../../hooks/useActiveRun";
import { DownloadPanel } from "./DownloadPanel";
import { OwnLogsRow } from "./OwnLogsRow";
import { SupportRow } from "./SupportRow";
import { TabNotice } from "./TabNotice";
import { TrackCard } from "./TrackCard";
import type { EventDetails } from "./useEventDetail";
import { useStartTrack } from "./useStartTrack";

export function TracksTab({ details, onJoin }: { details: EventDetails; onJoin: (() => void) | null }) {
  const { event, download, completedTrackIds } = details;
  const startTrack = useStartTrack(details, onJoin);
  const run = useActiveRun().data;
  const runningTrackId = run?.trackId;
  // A cancelled event's download still works, so a rider who is out on a track can find the way back.
  const isRideable = event.publication === "published" || download.trackIds.length > 0;
  const readyTrackIds = event.publication === "published" ? download.trackIds : [];
  const suggestedTrackId =
    readyTrackIds.find((id) => id === runningTrackId) ?? readyTrackIds.find((id) => !completedTrackIds.includes(id));

  return (
    <>
      <DownloadPanel details={details} canJoin={onJoin !== null} isRiding={run?.eventId === event.id} />
      {event.tracks.length === 0 && (
        <TabNotice
          icon={Route}
          title="No tracks yet"
          message="A track shows here once it has a roadbook and a checkpoint."
        />
      )}
      {event.tracks.map((track) => (
        <TrackCard
          key={track.id}
          track={track}
          isCompleted={completedTrackIds.includes(track.id)}
          isRunning={track.id === runningTrackId}
          isSuggested={track.id === suggestedTrackId}
          onStart={track.hasRoadbook && isRideable ? () => startTrack(track.id) : null}
        />
      ))}
      <OwnLogsRow details={details} />
      <SupportRow event={event} />
    </>
  );
}
