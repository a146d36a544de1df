import { useStore } from "zustand";

import type { Session } from "../auth/session";
import { selectSessionStatus } from "../auth/sessionState";
import { createRequiredContext } from "./createRequiredContext";

const [SessionContext, useSessionObject] = createRequiredContext<Session>(
  "useSession must be called below AppProviders",
);

export { SessionContext };

/** Actions reject with errors that `describeError` words for the rider. */
export function useSession() {
  const { store, actions } = useSessionObject();
  const state = useStore(store);
  return {
    status: selectSessionStatus(state),
    /** Set while the session has expired: sign-in then offers `continueOffline`, and Profile `requestSignIn`. */
    expiredEmail: state.current?.status === "expired" ? state.current.account.email : null,
    wasAccountDeleted: state.wasAccountDeleted,
    ...actions,
  };
}
