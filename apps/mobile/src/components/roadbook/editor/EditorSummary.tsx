import Ellipsis from "lucide-react-native/icons/ellipsis";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Route from "lucide-react-native/icons/route";
import Undo2 from "lucide-react-native/icons/undo-2";
import { View } from "react-native";

import { useAccount } from "../../../contexts/AccountContext";
import { formatCount, formatQuantity, getDistanceQuantity } from "../../../formatting/quantities";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { ROADBOOK_ATTACHMENT_TABLES } from "../../../repositories/roadbooks/roadbookRepository";
import { Badge } from "../../common/Badge";
import { Banner } from "../../common/Banner";
import { IconButton } from "../../common/IconButton";
import { SectionLabel } from "../../common/SectionLabel";
import type { DraftEditing } from "./useDraftEditing";
import type { EditorView } from "./useEditorView";

/** The totals, the status, and whatever needs the author's attention. */
export function EditorSummary({ editing, view }: { editing: DraftEditing; view: EditorView }) {
  const { rows, suggestions, draftId } = editing;
  const { roadbooks } = useAccount();
  const { data: attachment } = useDatabaseQuery({
    queryKey: ["roadbookAttachment", draftId],
    tables: ROADBOOK_ATTACHMENT_TABLES,
    queryFn: () => roadbooks.getAttachment(draftId),
  });
  const distance = formatQuantity(getDistanceQuantity(rows.at(-1)?.totalM ?? 0));
  const isUnsaved = editing.hasChanges || editing.isNew;

  return (
    <View>
      <View className="-mr-2 flex-row items-center gap-1">
        <SectionLabel title={`${formatCount(rows.length, "waypoint")} · ${distance}`} className="flex-1" />
        {isUnsaved && <Badge label="Unsaved" tone="warning" />}
        {!isUnsaved && (attachment?.isPublished ? <Badge label="Published" tone="success" /> : <Badge label="Draft" />)}
        <IconButton icon={Ellipsis} label="More actions" onPress={() => view.showSheet({ kind: "menu" })} />
      </View>
      {!editing.hasEnoughWaypoints && (
        <Banner
          icon={MapPinPlus}
          title="A roadbook needs two waypoints"
          message={
            rows.length > 1 ? "These are all at one spot. Tap the track to add another." : "Tap the track to add one."
          }
          className="mb-2"
        />
      )}
      {attachment?.isPublished && editing.hasChanges && (
        <Banner
          tone="info"
          message={`Riders in ${attachment.eventName} get your changes as an update.`}
          className="mb-2"
        />
      )}
      {rows.some((row) => row.isDoublingBack) && (
        <Banner
          icon={Undo2}
          message="The route doubles back."
          action={{ label: "Sort by distance", onPress: () => editing.applyEdit({ type: "sort" }) }}
          className="mb-2"
        />
      )}
      {suggestions.length > 0 && (
        <Banner
          tone="accent"
          icon={Route}
          title={`${formatCount(suggestions.length, "more turn")} found`}
          message="From the line you rode"
          action={{ label: "Review", onPress: () => view.showMode("review") }}
          className="mb-2"
        />
      )}
    </View>
  );
}
