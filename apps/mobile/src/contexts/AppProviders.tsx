import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";

import { createSession } from "../auth/session";
import type { Services } from "../platform/services";
import { AccountContext } from "./AccountContext";
import { createQueryClient, refetchOnChanges } from "./queryClient";
import { ServicesContext } from "./ServicesContext";
import { SessionContext } from "./SessionContext";

/** Restores the stored session and provides it. A storage failure is thrown to the nearest error boundary. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const session = useMemo(() => createSession(services), [services]);
  const [queryClient] = useState(createQueryClient);
  const account = useStore(session.store, ({ current }) => current?.account ?? null);
  const fatalError = useStore(session.store, (state) => state.fatalError);

  useEffect(() => {
    session.start();
    return session.stop;
  }, [session]);

  useEffect(() => (account ? refetchOnChanges(queryClient, account) : undefined), [queryClient, account]);

  if (fatalError) throw fatalError;

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <AccountContext value={account}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </AccountContext>
      </SessionContext>
    </ServicesContext>
  );
}
