import { createContext } from "react";

import type { Account } from "../openAccount";
import { useRequiredContext } from "./useRequiredContext";

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'useAccount must be called while the session status is "signedIn"');
}
