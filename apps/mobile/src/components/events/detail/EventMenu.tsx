import { canChangeCategory } from "@gravelnote/domain/events";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Trash from "lucide-react-native/icons/trash-2";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";

import { describeError } from "../../../api/describeError";
import { useAccount } from "../../../contexts/AccountContext";
import { ActionMenu } from "../../common/ActionMenu";
import { ConfirmDialog } from "../../common/ConfirmDialog";
import { IconButton } from "../../common/IconButton";
import { useAsyncAction } from "../../common/useAsyncAction";
import type { EventDetails } from "./useEventDetail";

type EventMenuProps = { details: EventDetails; onChangeCategory(): void };

export function EventMenu({ details: { event, download }, onChangeCategory }: EventMenuProps) {
  const { downloader } = useAccount();
  const [overlay, setOverlay] = useState<"menu" | "remove" | null>(null);
  const closeOverlay = () => setOverlay(null);
  const removal = useAsyncAction(() => downloader.removeDownload(event.id).finally(closeOverlay), describeError);

  const actions = [];
  if (event.categoryId !== null && canChangeCategory(event)) {
    actions.push({ label: "Change category", icon: Users, onPress: onChangeCategory });
  }
  if (download.state !== "none") {
    actions.push({ label: "Remove download", icon: Trash, isDestructive: true, onPress: () => setOverlay("remove") });
  }
  if (actions.length === 0) return null;

  return (
    <>
      <IconButton icon={Ellipsis} label="Event options" variant="floating" onPress={() => setOverlay("menu")} />
      {overlay === "menu" && <ActionMenu title={event.name} actions={actions} onClose={closeOverlay} />}
      {overlay === "remove" && (
        <ConfirmDialog
          title="Remove the download?"
          message="The roadbooks, photos and map leave this phone, and you'll need a connection to get them back. Your entry, checkpoints and rides stay."
          confirmLabel="Remove"
          isDestructive
          isLoading={removal.isPending}
          onConfirm={removal.run}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
