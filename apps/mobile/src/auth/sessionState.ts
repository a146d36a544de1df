import type { Account } from "../openAccount";
import type { StoredAccount } from "./sessionStorage";

export type SessionState = {
  isLoaded: boolean;
  current: { account: Account; status: StoredAccount["status"] } | null;
  isRecording: boolean;
  isContinuingOffline: boolean;
  wasAccountDeleted: boolean;
  /** A storage failure in work that no caller awaits. The root error screen shows it. */
  fatalError: unknown;
};

export const INITIAL_SESSION_STATE: SessionState = {
  isLoaded: false,
  current: null,
  isRecording: false,
  isContinuingOffline: false,
  wasAccountDeleted: false,
  fatalError: null,
};

export type SessionStatus = "loading" | "signedOut" | "signedIn";

/** Decides between the app and the sign-in screen. A rejected token never interrupts a recording. */
export function selectSessionStatus({
  isLoaded,
  current,
  isRecording,
  isContinuingOffline,
}: SessionState): SessionStatus {
  if (!isLoaded) return "loading";
  if (!current) return "signedOut";
  if (current.status === "active" || isRecording) return "signedIn";
  return current.status === "expired" && isContinuingOffline ? "signedIn" : "signedOut";
}
