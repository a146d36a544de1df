import { titleSchema } from "@gravelnote/domain/limits";
import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import { useAccount } from "../../contexts/AccountContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import type { Ride } from "../../repositories/rideRepository";
import { ActionMenu } from "../common/ActionMenu";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { IconButton } from "../common/IconButton";
import { TextEditSheet } from "../common/TextEditSheet";
import { useAsyncAction } from "../common/useAsyncAction";

const DELETION_MESSAGE = "Its track, photos and notes are removed from all your phones. This can't be undone.";
const ROADBOOK_DRAFT_MESSAGE = "The roadbook you started from it isn't saved yet. Save it first to keep it.";
const EVENT_RIDE_MESSAGE = "You rode it in an event. Your checkpoints and completed tracks still count.";

export function RideMenu({ ride }: { ride: Ride }) {
  const navigation = useNavigation();
  const { rides, roadbookDrafts } = useAccount();
  const { data: hasRoadbookDraft } = useDatabaseQuery({
    queryKey: ["hasRoadbookDraft", ride.id],
    tables: ["roadbook_drafts"],
    queryFn: () => roadbookDrafts.hasDraft(ride.id),
  });
  const deletionMessages = [
    DELETION_MESSAGE,
    hasRoadbookDraft && ROADBOOK_DRAFT_MESSAGE,
    ride.eventTrackId && EVENT_RIDE_MESSAGE,
  ];
  const [overlay, setOverlay] = useState<"menu" | "rename" | "delete" | null>(null);
  const closeOverlay = () => setOverlay(null);
  const deletion = useAsyncAction(async () => {
    await rides.deleteRide(ride.id);
    closeOverlay();
    navigation.goBack();
  }, "Couldn't delete the ride. Try again.");

  return (
    <>
      <IconButton icon={Ellipsis} label="Ride options" variant="floating" onPress={() => setOverlay("menu")} />
      {overlay === "menu" && (
        <ActionMenu
          title={ride.title}
          actions={[
            { label: "Rename", icon: Pencil, onPress: () => setOverlay("rename") },
            { label: "Delete ride", icon: Trash, isDestructive: true, onPress: () => setOverlay("delete") },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === "rename" && (
        <TextEditSheet
          title="Rename ride"
          label="Title"
          initialText={ride.title}
          schema={titleSchema}
          onSave={(title) => rides.renameRide(ride.id, title)}
          onClose={closeOverlay}
        />
      )}
      {overlay === "delete" && (
        <ConfirmDialog
          title="Delete this ride?"
          message={deletionMessages.filter(Boolean).join("\n\n")}
          confirmLabel="Delete ride"
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={deletion.run}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
