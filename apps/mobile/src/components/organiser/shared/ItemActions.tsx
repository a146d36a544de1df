import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import type { MoveOffset } from "../../../repositories/organiser/orderedRecords";
import { ActionMenu } from "../../common/ActionMenu";
import { ConfirmDialog } from "../../common/ConfirmDialog";
import type { IconGlyph } from "../../common/Icon";
import { IconButton } from "../../common/IconButton";
import { useShowToast } from "../../common/ToastProvider";
import { useSaveAction } from "../../common/useSaveAction";

type ItemActionsProps = {
  name: string;
  onEdit(): void;
  /** Omitted for a list that has no manual order. */
  ordering?: { index: number; count: number; onMove(offset: MoveOffset): Promise<unknown> };
  /** What removal does, shown in the question. */
  removalMessage: string;
  /** If set, Remove explains this instead of asking. */
  removalBlocker?: string;
  onRemove(): Promise<unknown>;
};

/** The menu of a list item: edit, reorder and remove. In a recycling list, give it the item's id as `key`. */
export function ItemActions({ name, onEdit, ordering, removalMessage, removalBlocker, onRemove }: ItemActionsProps) {
  const showToast = useShowToast();
  const { runSave, isSaving } = useSaveAction();
  const [overlay, setOverlay] = useState<"menu" | "removal" | null>(null);
  const closeOverlay = () => setOverlay(null);

  function createMoveActions(label: string, icon: IconGlyph, offset: MoveOffset) {
    if (!ordering || ordering.index + offset < 0 || ordering.index + offset >= ordering.count) return [];
    return [{ label, icon, onPress: () => runSave(() => ordering.onMove(offset)) }];
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`More actions for ${name}`}
        color="text-muted"
        onPress={() => setOverlay("menu")}
      />
      {overlay === "menu" && (
        <ActionMenu
          title={name}
          onClose={closeOverlay}
          actions={[
            { label: "Edit", icon: Pencil, onPress: onEdit },
            ...createMoveActions("Move up", ArrowUp, -1),
            ...createMoveActions("Move down", ArrowDown, 1),
            {
              label: "Remove",
              description: removalBlocker,
              icon: Trash2,
              isDestructive: !removalBlocker,
              onPress: () =>
                removalBlocker ? showToast({ tone: "danger", message: removalBlocker }) : setOverlay("removal"),
            },
          ]}
        />
      )}
      {overlay === "removal" && (
        <ConfirmDialog
          title={`Remove ${name}?`}
          message={removalMessage}
          confirmLabel="Remove"
          cancelLabel="Keep it"
          isDestructive
          isLoading={isSaving}
          onConfirm={() => runSave(() => onRemove().then(closeOverlay))}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
