import { type Query, QueryClient } from "@tanstack/react-query";

import type { Account } from "../openAccount";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { tables: readonly string[] };
  }
}

/** SQLite is the cache: a result is fresh until its tables change, and is dropped with its last observer. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Reruns each query after a commit to one of its tables, until the returned function is called. */
export function refetchOnChanges(queryClient: QueryClient, { database, sync }: Account): () => void {
  function refetchQueries(isChanged: (table: string) => boolean): void {
    const filters = { predicate: (query: Query) => query.meta?.tables.some(isChanged) ?? false };
    // Invalidation alone would reuse a first load that is in flight and may predate the commit.
    queryClient.cancelQueries(filters);
    queryClient.invalidateQueries(filters);
  }

  const unsubscribeFromDatabase = database.subscribe((tables) => refetchQueries((table) => tables.has(table)));

  // An unsent record's state is `pending` or `local`, depending on whether sync is enabled.
  let wasEnabled = sync.getStatus().isEnabled;
  const unsubscribeFromSync = sync.subscribe(() => {
    if (sync.getStatus().isEnabled === wasEnabled) return;
    wasEnabled = !wasEnabled;
    refetchQueries((table) => table === "outbox");
  });

  return () => {
    unsubscribeFromDatabase();
    unsubscribeFromSync();
  };
}
