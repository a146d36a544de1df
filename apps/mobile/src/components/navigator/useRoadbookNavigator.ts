import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import type { NavigatorSession } from "./openNavigatorSession";
import { useNavigatorSession } from "./useNavigatorSession";

/** Runs the session, and routes the close button and Android's back button through one decision. */
export function useRoadbookNavigator(session: NavigatorSession) {
  const navigation = useNavigation();
  const { suspendProgress, discardProgress } = useNavigatorSession(session);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  function leaveScreen(action: NavigationAction, finishProgress: () => Promise<void>) {
    void finishProgress();
    navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data: { action } }) => {
    const { isTouchLocked, navigation: progress } = session.store.getState();
    if (isTouchLocked) return;
    if (progress.phase === "beforeStart" || progress.phase === "finished") leaveScreen(action, discardProgress);
    else setPendingAction(action);
  });

  return {
    requestLeave: () => navigation.goBack(),
    leavePrompt: pendingAction && {
      suspend: () => leaveScreen(pendingAction, suspendProgress),
      end: () => leaveScreen(pendingAction, discardProgress),
      cancel: () => setPendingAction(null),
    },
  };
}
