import Route from "lucide-react-native/icons/route";

import { useAccount } from "../../../contexts/AccountContext";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { findRecording } from "../../../recording/recordingRepository";
import { DownloadPanel } from "./DownloadPanel";
import { OwnLogsRow } from "./OwnLogsRow";
import { SupportRow } from "./SupportRow";
import { TabNotice } from "./TabNotice";
import { TrackCard } from "./TrackCard";
import type { EventDetails } from "./useEventDetail";
import { useStartTrack } from "./useStartTrack";

function useRunningTrackId(): string | null {
  const { database } = useAccount();
  const { data } = useDatabaseQuery({
    queryKey: ["runningTrackId"],
    tables: ["active_recording"],
    queryFn: async () => (await findRecording(database))?.eventTrackId ?? null,
  });
  return data ?? null;
}

export function TracksTab({ details, onJoin }: { details: EventDetails; onJoin: (() => void) | null }) {
  const { event, download, completedTrackIds } = details;
  const startTrack = useStartTrack(details, onJoin);
  const runningTrackId = useRunningTrackId();
  // A cancelled event's download still works, so a rider who is out on a track can find the way back.
  const isRideable = event.publication === "published" || download.trackIds.length > 0;
  const readyTrackIds = event.publication === "published" ? download.trackIds : [];
  const suggestedTrackId =
    readyTrackIds.find((id) => id === runningTrackId) ?? readyTrackIds.find((id) => !completedTrackIds.includes(id));

  return (
    <>
      <DownloadPanel details={details} canJoin={onJoin !== null} />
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
