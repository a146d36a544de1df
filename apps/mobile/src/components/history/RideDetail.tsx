import { useNavigation } from "@react-navigation/native";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useMemo, useState } from "react";
import { View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { formatLongDateTime } from "../../formatting/dates";
import { useRideTrack } from "../../hooks/useRideTrack";
import type { Media } from "../../repositories/mediaRepository";
import type { Ride } from "../../repositories/rideRepository";
import { Button } from "../common/Button";
import { ContentTitle } from "../common/ContentTitle";
import { MapHeaderBar } from "../common/MapHeaderBar";
import { ScrollContent } from "../common/ScrollContent";
import { StackScreen } from "../common/StackScreen";
import { SyncBadge } from "../common/SyncBadge";
import { Text } from "../common/Text";
import { MediaStrip } from "./MediaStrip";
import { NoteSheet } from "./NoteSheet";
import { RideFigures } from "./RideFigures";
import { RideMap } from "./RideMap";
import { RideMenu } from "./RideMenu";
import { RidePhotoViewer } from "./RidePhotoViewer";
import { locateMedia } from "./rideMedia";
import { SyncErrorBanner } from "./SyncErrorBanner";
import { TrackStatusBanner } from "./TrackStatusBanner";

export function RideDetail({ ride, media }: { ride: Ride; media: Media[] }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const track = useRideTrack(ride.id);
  const locatedMedia = useMemo(() => locateMedia(media, track.points), [media, track.points]);
  const [openMediaId, setOpenMediaId] = useState<string | null>(null);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const openMedia = locatedMedia.find(({ id }) => id === openMediaId);
  const closeMedia = () => setOpenMediaId(null);

  return (
    <StackScreen
      footer={
        <Button
          label="Make a roadbook"
          icon={ScrollText}
          isDisabled={track.status !== "ready"}
          onPress={() => navigation.navigate("RoadbookEditor", { rideId: ride.id })}
          className="flex-1"
        />
      }
    >
      <RideMap
        previewLines={ride.previewLines}
        points={track.points}
        media={locatedMedia}
        isExpanded={isMapExpanded}
        onExpandedChange={setIsMapExpanded}
        onMediaPress={setOpenMediaId}
      />
      {!isMapExpanded && (
        <ScrollContent>
          <View className="pt-1.5">
            <ContentTitle title={ride.title} />
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
              <Text variant="caption" color="text-muted">
                {formatLongDateTime(ride.startedAt, clock.now())}
              </Text>
              <SyncBadge state={ride.syncState} />
            </View>
          </View>
          {ride.syncState === "error" && <SyncErrorBanner subject="This ride" />}
          <TrackStatusBanner status={track.status} onRetry={track.retry} />
          <RideFigures ride={ride} points={track.points} />
          <MediaStrip media={locatedMedia} onPress={setOpenMediaId} />
        </ScrollContent>
      )}
      <MapHeaderBar>
        <RideMenu ride={ride} />
      </MapHeaderBar>
      {openMedia?.kind === "note" && <NoteSheet note={openMedia} onClose={closeMedia} />}
      {openMedia?.kind === "photo" && (
        <RidePhotoViewer media={locatedMedia} initialId={openMedia.id} onClose={closeMedia} />
      )}
    </StackScreen>
  );
}
