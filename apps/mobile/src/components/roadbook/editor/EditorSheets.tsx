import { titleSchema } from "@gravelnote/domain/limits";
import ArrowDown01 from "lucide-react-native/icons/arrow-down-0-1";
import Pencil from "lucide-react-native/icons/pencil";

import { ActionMenu } from "../../common/ActionMenu";
import { ConfirmDialog } from "../../common/ConfirmDialog";
import { TextEditSheet } from "../../common/TextEditSheet";
import { WaypointSheet } from "../sheet/WaypointSheet";
import { DistanceSheet } from "./DistanceSheet";
import { PassMenu } from "./PassMenu";
import type { DraftEditing } from "./useDraftEditing";
import type { EditorExits } from "./useEditorExits";
import type { EditorView } from "./useEditorView";

export function EditorSheets({
  editing,
  view,
  exits,
}: {
  editing: DraftEditing;
  view: EditorView;
  exits: EditorExits;
}) {
  const { sheet, selectedRow, closeSheet } = view;
  const { track, title, applyEdit } = editing;

  if (exits.isConfirmingLeave) {
    return (
      <ConfirmDialog
        title="Save your changes?"
        message="Your edits aren't in the roadbook yet."
        confirmLabel="Save and leave"
        cancelLabel="Keep editing"
        isLoading={exits.isSaving}
        onConfirm={exits.saveAndLeave}
        onCancel={exits.cancelLeave}
        alternativeAction={{
          label: "Discard changes",
          variant: "danger",
          isDisabled: exits.isSaving,
          onPress: exits.discardAndLeave,
        }}
      />
    );
  }

  switch (sheet?.kind) {
    case "waypoint":
      return (
        selectedRow && (
          <WaypointSheet row={selectedRow} editing={editing} onDelete={view.deleteWaypoint} onClose={closeSheet} />
        )
      );
    case "pass":
      return <PassMenu track={track} distancesM={sheet.distancesM} onChoose={view.addWaypoint} onClose={closeSheet} />;
    case "distance":
      return <DistanceSheet lengthM={track.line.lengthM} onAdd={view.addWaypoint} onClose={closeSheet} />;
    case "rename":
      return (
        <TextEditSheet
          title="Rename roadbook"
          label="Title"
          initialText={title}
          schema={titleSchema}
          onSave={async (text) => applyEdit({ type: "rename", title: text })}
          onClose={closeSheet}
        />
      );
    case "menu":
      return (
        <ActionMenu
          title={title}
          actions={[
            { label: "Rename", icon: Pencil, onPress: () => view.showSheet({ kind: "rename" }) },
            {
              label: "Sort by distance",
              description: "Put the waypoints in the order you rode them",
              icon: ArrowDown01,
              onPress: () => applyEdit({ type: "sort" }),
            },
          ]}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
