import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useMemo } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useShowToast } from "../common/ToastProvider";
import { announceChanges } from "./announceChanges";
import type { NavigatorSession } from "./openNavigatorSession";
import { createProgressSaver } from "./progressSaver";

const SIGNAL_CHECK_INTERVAL_MS = 1000;
const SAVE_ERROR_MESSAGE = "Couldn't save your place in the roadbook. Navigation continues. Free up some storage.";

/** Connects a session to the GPS, the haptics, the screen lock and the database while the caller is mounted. */
export function useNavigatorSession(session: NavigatorSession) {
  const { location, haptics, keepAwake } = useServices();
  const showToast = useShowToast();
  const { store } = session;
  const saver = useMemo(
    () =>
      createProgressSaver({
        ...session,
        onSaveError: () => showToast({ tone: "danger", message: SAVE_ERROR_MESSAGE }),
      }),
    [session, showToast],
  );

  useEffect(() => saver.startSaving(), [saver]);
  useEffect(() => announceChanges(store, haptics), [store, haptics]);
  useEffect(() => location.watchPosition(store.getState().receiveFix), [store, location]);
  useEffect(() => {
    const timer = setInterval(store.getState().refreshSignalStatus, SIGNAL_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store]);
  useFocusEffect(useCallback(() => keepAwake.acquireLock("navigator"), [keepAwake]));

  return { suspendProgress: saver.suspendProgress, discardProgress: saver.discardProgress };
}
