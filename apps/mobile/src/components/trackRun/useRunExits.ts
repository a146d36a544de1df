import {
  CommonActions,
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useEffect, useState } from "react";

import type { RunSummary } from "../../recording/trackRunner";
import type { NavigatorSession } from "../navigator/openNavigatorSession";
import { useNavigatorSession } from "../navigator/useNavigatorSession";

/** Runs the session, and returns the only two ways off its screen. Android's back button calls `onBackPress`. */
export function useRunExits(session: NavigatorSession, onBackPress: () => void) {
  const navigation = useNavigation();
  const { suspendProgress, discardProgress } = useNavigatorSession(session);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  usePreventRemove(exitAction === null, () => {
    if (!session.store.getState().isTouchLocked) onBackPress();
  });

  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [navigation, exitAction]);

  return {
    leaveRun() {
      void suspendProgress();
      setExitAction(CommonActions.goBack());
    },
    showSummary(summary: RunSummary) {
      void discardProgress();
      setExitAction(StackActions.replace("RunSummary", summary));
    },
  };
}
