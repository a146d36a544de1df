import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useRef, useState } from "react";

import { Button } from "../../common/Button";
import { DiscardChangesDialog } from "../../common/DiscardChangesDialog";
import { StackScreen } from "../../common/StackScreen";
import { useSaveAction } from "../../common/useSaveAction";

type FormScreenProps = {
  title: string;
  submitLabel: string;
  hasChanges: boolean;
  /** Validates the form and saves it. It calls `allowLeaving` before it navigates away. */
  onSubmit(allowLeaving: () => void): Promise<unknown>;
  children: ReactNode;
};

/** A screen with a pinned submit button, which asks before unsaved changes are left. */
export function FormScreen({ title, submitLabel, hasChanges, onSubmit, children }: FormScreenProps) {
  const navigation = useNavigation();
  const { runSave, isSaving } = useSaveAction();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);
  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setLeaveAction(data.action);
  });

  function allowLeaving(): void {
    isSavedRef.current = true;
  }

  function submitForm(): void {
    // A second press during the closing transition would save a duplicate.
    if (!isSavedRef.current) runSave(() => onSubmit(allowLeaving));
  }

  return (
    <StackScreen
      title={title}
      footer={<Button label={submitLabel} isLoading={isSaving} onPress={submitForm} className="flex-1" />}
    >
      {children}
      {leaveAction && (
        <DiscardChangesDialog
          onDiscard={() => navigation.dispatch(leaveAction)}
          onCancel={() => setLeaveAction(null)}
        />
      )}
    </StackScreen>
  );
}
