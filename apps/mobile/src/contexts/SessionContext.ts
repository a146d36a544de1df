import { createContext } from "react";
import { useStore } from "zustand";

import type { Session } from "../auth/session";
import { selectSessionStatus } from "../auth/sessionState";
import { useRequiredContext } from "./useRequiredContext";

export const SessionContext = createContext<Session | null>(null);

/** Actions reject with errors that `describeError` words for the rider. */
export function useSession() {
  const { store, actions } = useRequiredContext(SessionContext, "useSession must be called below AppProviders");
  const state = useStore(store);
  return {
    status: selectSessionStatus(state),
    /** Set while the session has expired: sign-in then offers `continueOffline`, and Profile `requestSignIn`. */
    expiredEmail: state.current?.status === "expired" ? state.current.account.email : null,
    /** True from a deletion on another phone until the recording here ends and the account's data is erased. */
    isErasurePending: state.current?.status === "deleted",
    wasAccountDeleted: state.wasAccountDeleted,
    ...actions,
  };
}
