import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { UserFacingError } from "../../../api/describeError";
import { PhotoNotDownloadedError } from "../../../repositories/roadbooks/saveRoadbook";
import { useShowToast } from "../../common/ToastProvider";
import { useAsyncAction } from "../../common/useAsyncAction";
import type { DraftEditing } from "./useDraftEditing";

export type EditorExits = ReturnType<typeof useEditorExits>;

function describeSaveError(error: Error): string {
  if (error instanceof PhotoNotDownloadedError) {
    return "A photo hasn't downloaded to this phone yet. Connect to the internet, or remove the photo.";
  }
  return error instanceof UserFacingError ? error.message : "Couldn't save. Your changes are still here, so try again.";
}

/** Saving, starting the Navigator, and the question that guards leaving with unsaved changes. */
export function useEditorExits({ hasChanges, saveDraft, discardDraft }: DraftEditing) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaveAction(data.action));

  const saving = useAsyncAction(
    async (onSaved: (roadbookId: string) => void) => onSaved(await saveDraft()),
    describeSaveError,
  );

  function leaveEditor(): void {
    setLeaveAction(null);
    if (leaveAction) navigation.dispatch(leaveAction);
  }

  const discarding = useAsyncAction(() => discardDraft().then(leaveEditor), "Couldn't discard the changes. Try again.");

  return {
    isSaving: saving.isPending,
    isConfirmingLeave: leaveAction !== null,
    saveRoadbook: () => saving.run(() => showToast({ message: "Roadbook saved" })),
    startNavigator: () => saving.run((roadbookId) => navigation.navigate("RoadbookNavigator", { roadbookId })),
    saveAndLeave: () => saving.run(leaveEditor),
    discardAndLeave: () => discarding.run(),
    cancelLeave: () => setLeaveAction(null),
  };
}
