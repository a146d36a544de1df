import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Navigation from "lucide-react-native/icons/navigation";
import Ruler from "lucide-react-native/icons/ruler";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useLayoutEffect } from "react";
import { useWindowDimensions, View } from "react-native";

import type { EditorSession } from "../../../repositories/roadbooks/openEditorSession";
import { Button } from "../../common/Button";
import { IconButton } from "../../common/IconButton";
import { StackScreen } from "../../common/StackScreen";
import { Text } from "../../common/Text";
import { EditorMap } from "./EditorMap";
import { EditorSheets } from "./EditorSheets";
import { EditorSummary } from "./EditorSummary";
import { SuggestionReview } from "./SuggestionReview";
import { type DraftEditing, useDraftEditing } from "./useDraftEditing";
import { type EditorExits, useEditorExits } from "./useEditorExits";
import { type EditorView, useEditorView } from "./useEditorView";
import { useHardwareBack } from "./useHardwareBack";
import { WaypointList } from "./WaypointList";

const MAP_HEIGHT_RATIO = 0.27;
/** Back, Undo and Save, which a long title must not cover. */
const HEADER_CONTROLS_WIDTH = 200;

export function RoadbookEditor({ session }: { session: EditorSession }) {
  const editing = useDraftEditing(session);
  const view = useEditorView(editing);
  const exits = useEditorExits(editing);
  useHardwareBack(view.mode !== "list", () => view.showMode("list"));
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: ({ children }: { children: string }) => (
        <Text
          role="heading"
          variant="heavy"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="text-[18px]"
          style={{ maxWidth: width - HEADER_CONTROLS_WIDTH }}
        >
          {children}
        </Text>
      ),
    });
  }, [navigation, width]);
  const isSaved = !editing.hasChanges && !editing.isNew;

  const headerActions = (
    <View className="flex-row items-center">
      <IconButton
        icon={Undo2}
        label="Undo"
        isDisabled={!editing.canUndo || exits.isSaving}
        onPress={editing.undoEdit}
      />
      <Button
        label={isSaved ? "Saved" : "Save"}
        variant="plain"
        size="small"
        isDisabled={isSaved || !editing.hasEnoughWaypoints || exits.isSaving}
        onPress={exits.saveRoadbook}
      />
    </View>
  );

  return (
    <StackScreen
      title={editing.title}
      headerRight={headerActions}
      footer={<EditorFooter editing={editing} view={view} exits={exits} />}
    >
      {/* An edit made during a save would be replaced by the saved draft. */}
      <View collapsable={false} className="flex-1" style={{ pointerEvents: exits.isSaving ? "none" : "auto" }}>
        <View style={view.mode === "add" ? { flex: 1 } : { height: height * MAP_HEIGHT_RATIO }}>
          <EditorMap editing={editing} view={view} />
        </View>
        {view.mode === "review" && <SuggestionReview editing={editing} view={view} />}
        {view.mode === "list" && (
          <WaypointList
            rows={editing.rows}
            selectedId={view.selectedId}
            header={<EditorSummary editing={editing} view={view} />}
            onOpen={view.openWaypoint}
            onReorder={editing.reorderWaypoint}
          />
        )}
      </View>
      <EditorSheets editing={editing} view={view} exits={exits} />
    </StackScreen>
  );
}

function EditorFooter({ editing, view, exits }: { editing: DraftEditing; view: EditorView; exits: EditorExits }) {
  if (view.mode === "add") {
    return (
      <>
        <Button label="Cancel" variant="secondary" onPress={() => view.showMode("list")} />
        <Button
          label="Enter a distance"
          icon={Ruler}
          variant="strong"
          onPress={() => view.showSheet({ kind: "distance" })}
          className="flex-1"
        />
      </>
    );
  }
  if (view.mode === "review") {
    return (
      <>
        <Button label="Done" variant="secondary" onPress={() => view.showMode("list")} className="min-w-24" />
        <Button
          label="Accept all"
          icon={Check}
          onPress={() => view.acceptSuggestions(editing.suggestions)}
          className="flex-1"
        />
      </>
    );
  }
  return (
    <>
      <Button
        label="Add"
        accessibilityLabel="Add waypoint"
        icon={MapPinPlus}
        variant="secondary"
        isDisabled={exits.isSaving}
        onPress={() => view.showMode("add")}
      />
      <Button
        label="Navigate"
        icon={Navigation}
        isDisabled={!editing.hasEnoughWaypoints}
        isLoading={exits.isSaving}
        onPress={exits.startNavigator}
        className="flex-1"
      />
    </>
  );
}
