import { CHECKPOINT_REFUSAL_MESSAGES } from "@gravelnote/domain/checkpoints";
import { useNavigation } from "@react-navigation/native";

import { useAccount } from "../../../contexts/AccountContext";
import { useServices } from "../../../contexts/ServicesContext";
import { useShowToast } from "../../common/ToastProvider";
import { DOWNLOAD_NEEDED_MESSAGE } from "../eventMessages";
import type { EventDetails } from "./useEventDetail";

/** Opens Track Run at any hour, or says what the rider must do first. `onJoin` is null once Join has closed. */
export function useStartTrack({ event, download }: EventDetails, onJoin: (() => void) | null) {
  const navigation = useNavigation();
  const { downloader } = useAccount();
  const { network } = useServices();
  const showToast = useShowToast();

  return function startTrack(trackId: string): void {
    if (event.categoryId === null) {
      const action = onJoin ? { label: "Join", onPress: onJoin } : undefined;
      showToast({ message: CHECKPOINT_REFUSAL_MESSAGES.notJoined, action });
    } else if (download.trackIds.includes(trackId)) {
      navigation.navigate("TrackRun", { eventId: event.id, trackId });
    } else if (network.isOnline()) {
      downloader.downloadEvent(event.id);
      showToast({ message: "Downloading first, so this track works with no signal." });
    } else {
      showToast({ message: DOWNLOAD_NEEDED_MESSAGE });
    }
  };
}
