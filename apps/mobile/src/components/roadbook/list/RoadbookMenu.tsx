import { titleSchema } from "@gravelnote/domain/limits";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { View } from "react-native";

import { useAccount } from "../../../contexts/AccountContext";
import type { RoadbookSummary } from "../../../repositories/roadbooks/listRoadbooks";
import { Banner } from "../../common/Banner";
import { BottomSheet } from "../../common/BottomSheet";
import { ConfirmDialog } from "../../common/ConfirmDialog";
import { ListRow } from "../../common/ListRow";
import { TextEditSheet } from "../../common/TextEditSheet";
import { useAsyncAction } from "../../common/useAsyncAction";

/** Open while it is mounted. It lives outside the list, whose cards are recycled. */
export function RoadbookMenu({ roadbook, onClose }: { roadbook: RoadbookSummary; onClose(): void }) {
  const { id, title, attachment } = roadbook;
  const { roadbooks } = useAccount();
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");
  const deletion = useAsyncAction(
    () => roadbooks.deleteRoadbook(id).then(onClose),
    "Couldn't delete the roadbook. Try again.",
  );

  if (step === "rename") {
    return (
      <TextEditSheet
        title="Rename roadbook"
        label="Title"
        initialText={title}
        schema={titleSchema}
        onSave={(text) => roadbooks.renameRoadbook(id, text)}
        onClose={onClose}
      />
    );
  }
  if (step === "delete") {
    return (
      <ConfirmDialog
        title="Delete this roadbook?"
        message="Its waypoints and photos are removed from all your phones. The ride it was made from stays."
        confirmLabel="Delete roadbook"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={deletion.run}
        onCancel={onClose}
      />
    );
  }
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View className="-mx-4">
        <ListRow title="Rename" icon={Pencil} onPress={() => setStep("rename")} />
        {!attachment && (
          <ListRow title="Delete roadbook" icon={Trash2} isDestructive onPress={() => setStep("delete")} />
        )}
      </View>
      {attachment && (
        <Banner
          tone="info"
          message={`To delete this roadbook, first remove it from its track in ${attachment.eventName}.`}
        />
      )}
    </BottomSheet>
  );
}
