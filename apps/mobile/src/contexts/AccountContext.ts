import type { Account } from "../openAccount";
import { createRequiredContext } from "./createRequiredContext";

export const [AccountContext, useAccount] = createRequiredContext<Account>(
  'useAccount must be called while the session status is "signedIn"',
);
